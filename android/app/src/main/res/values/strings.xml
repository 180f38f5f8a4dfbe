<resources>
  <string name="app_name">Squelch</string>
  <string name="service_channel_name">Running in the background</string>
  <string name="reminder_channel_name">Listening stopped</string>
  <string name="reminder_text">Tap to resume listening</string>
  <string name="control_talk">Talk</string>
  <string name="control_stop">Stop</string>
  <string name="control_leave">Leave</string>
</resources>
