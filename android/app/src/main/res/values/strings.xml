<resources>
    <string name="app_name">Topoff</string>
</resources>
