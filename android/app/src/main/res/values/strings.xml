<resources>
    <string name="app_name">Quipu</string>
</resources>
