<resources>
    <string name="app_name">房颤医生</string>
</resources>
