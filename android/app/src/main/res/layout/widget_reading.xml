<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:gravity="bottom"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content">

        <TextView
            android:id="@+id/widget_value"
            style="@style/WidgetText"
            android:includeFontPadding="false"
            android:maxLines="2"
            android:textColor="@color/text_strong"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/widget_unit"
            style="@style/WidgetText"
            android:layout_width="0dp"
            android:layout_marginStart="4dp"
            android:layout_weight="1" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_caption"
        style="@style/WidgetText" />

    <TextView
        android:id="@+id/widget_stale_note"
        style="@style/WidgetText"
        android:layout_marginTop="8dp"
        android:maxLines="2"
        android:textSize="11dp" />
</LinearLayout>
