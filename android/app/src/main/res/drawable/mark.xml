<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M6 9Q24 15 42 9M14 11.5V34M24 12V42M34 11.5V33"
            android:strokeColor="@color/launch_accent"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="@color/launch_accent"
            android:pathData="M10.2 25a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0 -7.6 0M20.2 21a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0 -7.6 0M20.2 33a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0 -7.6 0M30.2 26a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0 -7.6 0" />
    </group>
</vector>
