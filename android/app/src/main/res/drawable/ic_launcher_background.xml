<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:endColor="@color/icon_background" android:startColor="#2B4232" />
</shape>
