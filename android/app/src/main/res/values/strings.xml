<resources>
    <string name="app_name">Lapel</string>
</resources>
