<resources>
    <color name="ground">#0A1116</color>
    <color name="accent">#7CC7F2</color>
</resources>
