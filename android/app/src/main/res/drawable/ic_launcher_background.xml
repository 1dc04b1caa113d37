<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="54" android:translateY="54">
        <path android:pathData="M-54,-54 h108 v108 h-108 Z" android:fillColor="#1344FF" />
    </group>
</vector>
