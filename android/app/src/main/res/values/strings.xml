<resources>
    <string name="app_name">Sambung</string>
</resources>
