<resources>
    <string name="app_name">Frete Firme</string>
</resources>
