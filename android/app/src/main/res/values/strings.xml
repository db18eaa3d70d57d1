<resources>
    <string name="app_name">Tonecase</string>
</resources>
