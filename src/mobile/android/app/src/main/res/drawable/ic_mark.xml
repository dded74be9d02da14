<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="1.4" android:scaleY="1.4">
    <path
      android:pathData="M79 43V57M68 29V71M57 37V63M45 37H21M45 50H21M45 63H32"
      android:strokeWidth="6.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round" />
  </group>
</vector>
