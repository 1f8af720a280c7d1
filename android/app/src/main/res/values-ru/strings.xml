<resources>
    <string name="app_name">Карточки Туки</string>
</resources>
