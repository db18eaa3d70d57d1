<resources>
    <color name="accent">#955000</color>
    <color name="background">#FAF6F0</color>
    <color name="ic_launcher_background">#14110F</color>
</resources>
