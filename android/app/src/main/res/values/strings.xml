<resources>
    <string name="app_name">Stump Up</string>
    <string name="notification_channel_name">Fixtures and reminders</string>
</resources>
