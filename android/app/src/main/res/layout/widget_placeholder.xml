<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="16dp">

    <ImageView
        android:layout_width="28dp"
        android:layout_height="28dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_notification"
        android:tint="@color/action" />

    <TextView
        android:id="@+id/widget_message"
        style="@style/WidgetText"
        android:layout_marginTop="8dp"
        android:gravity="center"
        android:maxLines="4"
        android:text="@string/widget_unavailable" />
</LinearLayout>
