<!-- Drawn by scripts/drawIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="50" android:viewportHeight="50">
    <group android:translateX="13" android:translateY="13">
        <path android:pathData="M12,2 C14.3,3.7 17.2,4.6 20.3,4.7 V12 C20.3,16.6 17.1,20.2 12,22 C6.9,20.2 3.7,16.6 3.7,12 V4.7 C6.8,4.6 9.7,3.7 12,2 Z" android:fillColor="#4C6DE8" android:strokeColor="#4C6DE8" android:strokeWidth="1.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M10.6,11.6 a1.4,1.4 0 1 0 2.8,0 a1.4,1.4 0 1 0 -2.8,0 Z" android:fillColor="#FFFFFF" android:strokeColor="#00000000" android:strokeWidth="0" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M9.30,9.36 a3.5,3.5 0 0 0 0,4.48 M14.70,9.36 a3.5,3.5 0 0 1 0,4.48 M7.46,7.82 a5.9,5.9 0 0 0 0,7.55 M16.54,7.82 a5.9,5.9 0 0 1 0,7.55" android:fillColor="#00000000" android:strokeColor="#FFFFFF" android:strokeWidth="1.15" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
