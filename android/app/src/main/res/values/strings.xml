<resources>
    <string name="app_name">StumpUp</string>
</resources>
