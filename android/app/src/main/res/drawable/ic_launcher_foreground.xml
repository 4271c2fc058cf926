<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <!-- The launcher shows the central 64 units, which match the viewBox of assets/logo.svg. -->
    <path
        android:pathData="M48,31 a17,17 0 1,0 0,34 a17,17 0 1,0 0,-34 Z M48,0 V31 M48,65 V96"
        android:strokeColor="#6EE7B7"
        android:strokeWidth="3.5" />
    <path
        android:pathData="M40.5,48.5 l5.5,5.5 l10,-11"
        android:strokeColor="#6EE7B7"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.5" />
</vector>
