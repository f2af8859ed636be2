<?xml version="1.0" encoding="utf-8"?>
<!-- The size and circular mask of the Android 12 splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <clip-path android:pathData="M18 54a36 36 0 1 0 72 0a36 36 0 1 0 -72 0Z" />
    <path
        android:fillColor="@color/app_text"
        android:pathData="@string/icon_strings_path" />
    <path
        android:fillColor="@color/app_accent"
        android:pathData="@string/icon_leaf_path" />
</vector>
