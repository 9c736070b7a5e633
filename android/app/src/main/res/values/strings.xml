<resources>
    <string name="app_name">Stroke Scale</string>
</resources>
