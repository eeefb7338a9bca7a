<resources>
    <string name="app_name">Sunny Route</string>
</resources>
