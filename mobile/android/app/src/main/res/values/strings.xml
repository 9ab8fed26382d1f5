<resources>
    <string name="app_name">AF Doctor</string>
</resources>
