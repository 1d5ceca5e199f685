<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group android:translateX="11" android:translateY="11">
        <path
            android:pathData="M13,12 h9 a10,10 0 0 1 0,20 h-9 z M21.5,17.5 v9 M17,22 h9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
