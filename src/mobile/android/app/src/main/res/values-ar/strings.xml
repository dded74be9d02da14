<resources>
  <string name="app_name">تدوين</string>
  <string name="record_meeting">تسجيل اجتماع</string>
  <string name="record_widget_description">ابدأ التسجيل بلمسة واحدة.</string>
</resources>
