<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_radius" />
    <gradient
        android:centerX="1"
        android:centerY="0"
        android:endColor="#00FFFFFF"
        android:gradientRadius="170dp"
        android:startColor="#33FFFFFF"
        android:type="radial" />
</shape>
