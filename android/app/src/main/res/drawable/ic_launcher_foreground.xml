<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="54" android:translateY="54">
        <path android:pathData="M14,-19.5 H-7.5 A9.75,9.75 0 0 0 -7.5,0" android:strokeColor="#FFFFFF" android:strokeWidth="6.5" android:strokeLineCap="round" />
        <path android:pathData="M-14,19.5 H7.5 A9.75,9.75 0 0 0 7.5,0" android:strokeColor="#A9BDFF" android:strokeWidth="6.5" android:strokeLineCap="round" />
        <path android:pathData="M-6.25,0 A6.25,6.25 0 0 1 6.25,0 A6.25,6.25 0 0 1 -6.25,0 Z" android:strokeColor="#FFFFFF" android:strokeWidth="4.5" android:strokeLineCap="round" />
    </group>
</vector>
