<resources>
    <string name="app_name">Salonside</string>
</resources>
