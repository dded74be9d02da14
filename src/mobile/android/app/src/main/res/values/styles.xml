<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:windowBackground">@color/window_background</item>
    <item name="colorAccent">@color/brand</item>
  </style>
  <style name="SplashTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splash</item>
  </style>
</resources>
