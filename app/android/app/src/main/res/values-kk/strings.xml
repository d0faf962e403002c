<resources>
    <string name="app_name">Бокс клубы</string>
</resources>
