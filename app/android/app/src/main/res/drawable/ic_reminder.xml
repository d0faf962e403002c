<!-- The status bar uses only the shape of a notification's icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="-6" android:translateY="-6">
        <path android:fillColor="#ffffff" android:pathData="@string/glove_path" />
    </group>
</vector>
