<resources>
    <string name="app_name">Lashfolio</string>
</resources>
