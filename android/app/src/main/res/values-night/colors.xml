<resources>
    <color name="accent">#F0A441</color>
    <color name="background">#14110F</color>
</resources>
