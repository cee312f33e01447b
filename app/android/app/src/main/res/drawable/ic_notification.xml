<!-- Drawn by scripts/drawIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M12,2 C14.3,3.7 17.2,4.6 20.3,4.7 V12 C20.3,16.6 17.1,20.2 12,22 C6.9,20.2 3.7,16.6 3.7,12 V4.7 C6.8,4.6 9.7,3.7 12,2 Z" android:fillColor="#00000000" android:strokeColor="#FFFFFF" android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M10.6,11.6 a1.4,1.4 0 1 0 2.8,0 a1.4,1.4 0 1 0 -2.8,0 Z" android:fillColor="#FFFFFF" android:strokeColor="#00000000" android:strokeWidth="0" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M8.61,8.78 a4.4,4.4 0 0 0 0,5.63 M15.39,8.78 a4.4,4.4 0 0 1 0,5.63" android:fillColor="#00000000" android:strokeColor="#FFFFFF" android:strokeWidth="1.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
