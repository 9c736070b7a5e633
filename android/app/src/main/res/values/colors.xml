<resources>
    <color name="ground">#E9EEF1</color>
    <color name="accent">#075985</color>
    <color name="brand">#075985</color>
</resources>
