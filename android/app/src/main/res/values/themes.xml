<resources>
    <style name="Theme.Sambung" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Shows from the end of the launch screen until the first screen is drawn. -->
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/page_is_light</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Fields draw their own border, and AppCompat's underline can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Sambung.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowLightStatusBar">@bool/page_is_light</item>
        <item name="postSplashScreenTheme">@style/Theme.Sambung</item>
    </style>
</resources>
