<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_vertical">

    <ImageView
        android:id="@+id/widget_dot"
        android:layout_width="8dp"
        android:layout_height="8dp"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_dot" />

    <TextView
        android:id="@+id/widget_name"
        style="@style/WidgetText"
        android:layout_marginStart="8dp"
        android:letterSpacing="0.1"
        android:textAllCaps="true"
        android:textSize="11dp"
        android:textStyle="bold" />
</LinearLayout>
