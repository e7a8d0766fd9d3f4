<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.58" android:scaleY="0.58">
        <path android:fillColor="#ffffff" android:pathData="M18,22h64v14h-64z M26,41h13v37h-13z M61,41h13v37h-13z" />
    </group>
</vector>
