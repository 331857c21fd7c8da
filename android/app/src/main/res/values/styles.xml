<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/launch</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_page</item>
        <item name="colorAccent">@color/launch_accent</item>
    </style>
</resources>
