<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <group android:translateX="-6" android:translateY="-6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12,27.5a14,14 0,0 1,28 0zM12,31.5h7.5l-4,6.5h-7.5zM24.25,31.5h7.5l-4,6.5h-7.5zM36.5,31.5h7.5l-4,6.5h-7.5z" />
    </group>
</vector>
