<resources>
    <string name="app_name">StrokeScale</string>
</resources>
