<resources>
    <string name="app_name">Dayward</string>
</resources>
