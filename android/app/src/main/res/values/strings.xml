<resources>
    <string name="app_name">Tuki Cards</string>
</resources>
