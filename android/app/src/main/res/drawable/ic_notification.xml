<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <path
        android:pathData="M26,9 a17,17 0 1,0 0,34 a17,17 0 1,0 0,-34 Z M26,2 V9 M26,43 V50"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4" />
    <path
        android:pathData="M18.5,26.5 l5.5,5.5 l10,-11"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.5" />
</vector>
