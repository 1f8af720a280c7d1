<resources>
    <string name="app_name">TukiCards</string>
</resources>
