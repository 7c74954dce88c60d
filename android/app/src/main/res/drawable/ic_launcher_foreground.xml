<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="512"
    android:viewportHeight="512">
    <group android:pivotX="256" android:pivotY="256" android:scaleX="0.68" android:scaleY="0.68">
        <path android:fillColor="#8DC28A" android:pathData="@string/mark_notches_path" />
        <path android:fillColor="#DDEEDB" android:pathData="@string/mark_stroke_path" />
    </group>
</vector>
