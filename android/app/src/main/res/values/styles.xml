<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Evenfall" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/gold</item>
        <item name="colorPrimary">@color/midnight</item>
        <!-- The app switcher shows this colour in place of a screenshot. -->
        <item name="android:colorBackground">@color/midnight</item>
        <!-- Inputs draw their own frame. The default drawable can crash a React Native TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@color/midnight</item>
    </style>

    <style name="Theme.Evenfall.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_emblem</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/midnight</item>
    </style>
</resources>
