<resources>
    <string name="app_name">Remote Alarm</string>
    <string name="alarm_channel_name">Alarms</string>
    <string name="alarm_channel_description">Alarms and tampers. They sound at the alarm volume, also on a silenced phone.</string>
</resources>
