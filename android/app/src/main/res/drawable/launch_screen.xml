<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="72dp" android:height="72dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="16dp" />
        </shape>
    </item>
    <item android:width="72dp" android:height="72dp" android:drawable="@drawable/doorway" android:gravity="center" />
</layer-list>
