<resources>
  <string name="app_name">Tadween</string>
  <string name="record_meeting">Record meeting</string>
  <string name="record_widget_description">Start recording with one tap.</string>
</resources>
