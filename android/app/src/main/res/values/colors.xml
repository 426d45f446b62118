<resources>
    <color name="background">#E9DFD1</color>
    <color name="accent">#8C4720</color>
</resources>
