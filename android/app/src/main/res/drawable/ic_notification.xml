<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="512"
    android:viewportHeight="512">
    <group android:pivotX="256" android:pivotY="256" android:scaleX="1.44" android:scaleY="1.44">
        <path android:fillColor="#FFFFFF" android:pathData="@string/mark_notches_path" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/mark_stroke_path" />
    </group>
</vector>
