<resources>
    <string name="app_name">FreteFirme</string>
</resources>
