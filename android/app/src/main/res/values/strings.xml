<resources>
    <string name="app_name">Homestretch</string>
</resources>
