<resources>
  <string name="app_name">Squelch</string>
  <string name="service_channel_name">Running in the background</string>
  <string name="control_talk">Talk</string>
  <string name="control_stop">Stop</string>
  <string name="control_leave">Leave</string>
</resources>
