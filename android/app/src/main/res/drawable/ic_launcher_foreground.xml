<?xml version="1.0" encoding="utf-8"?>
<!-- Launchers cache the icon, so its colors do not follow the theme. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/light_text"
        android:pathData="@string/icon_strings_path" />
    <path
        android:fillColor="@color/light_accent"
        android:pathData="@string/icon_leaf_path" />
</vector>
