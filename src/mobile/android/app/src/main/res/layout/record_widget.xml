<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/record_widget"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:gravity="center"
  android:orientation="horizontal"
  android:padding="8dp">

  <ImageView
    android:layout_width="32dp"
    android:layout_height="32dp"
    android:importantForAccessibility="no"
    android:src="@drawable/ic_mark" />

  <TextView
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:layout_marginStart="8dp"
    android:maxLines="2"
    android:text="@string/record_meeting"
    android:textColor="@android:color/white"
    android:textSize="15sp"
    android:textStyle="bold" />
</LinearLayout>
