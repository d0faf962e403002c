<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <!-- Launchers show only the middle two thirds. -->
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="@color/glove" android:pathData="@string/glove_path" />
    </group>
</vector>
