<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp" android:viewportWidth="216" android:viewportHeight="216">
    <group android:translateX="108" android:translateY="108">
        <path android:pathData="M-36,0 A36,36 0 0 1 36,0 A36,36 0 0 1 -36,0 Z" android:fillColor="#1344FF" />
        <path android:pathData="M14,-19.5 H-7.5 A9.75,9.75 0 0 0 -7.5,0" android:strokeColor="#FFFFFF" android:strokeWidth="6.5" android:strokeLineCap="round" />
        <path android:pathData="M-14,19.5 H7.5 A9.75,9.75 0 0 0 7.5,0" android:strokeColor="#A9BDFF" android:strokeWidth="6.5" android:strokeLineCap="round" />
        <path android:pathData="M-6.25,0 A6.25,6.25 0 0 1 6.25,0 A6.25,6.25 0 0 1 -6.25,0 Z" android:strokeColor="#FFFFFF" android:strokeWidth="4.5" android:strokeLineCap="round" />
    </group>
</vector>
