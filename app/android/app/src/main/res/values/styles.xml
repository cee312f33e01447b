<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The launch screen. From Android 12 the system draws the icon on it. -->
        <item name="android:windowBackground">@color/navy</item>
        <item name="colorAccent">@color/periwinkle</item>
    </style>
</resources>
