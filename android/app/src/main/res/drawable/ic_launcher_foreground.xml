<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="84"
    android:viewportHeight="84">
    <!-- Centres the 52-unit mark inside the adaptive icon's safe zone. -->
    <group android:translateX="16" android:translateY="16">
        <path
            android:fillColor="#FFB03B"
            android:pathData="M12,27.5a14,14 0,0 1,28 0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12,31.5h7.5l-4,6.5h-7.5zM24.25,31.5h7.5l-4,6.5h-7.5zM36.5,31.5h7.5l-4,6.5h-7.5z" />
    </group>
</vector>
