<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#C7FF70" android:pathData="M36 30H47V48.6A18.5 18.5 0 0 1 73 65.5V78H62V65.5A7.5 7.5 0 0 0 47 65.5V78H36Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M49 30h4v4h-4ZM57 30h4v4h-4ZM65 30h4v4h-4ZM53 34h4v4h-4ZM61 34h4v4h-4ZM69 34h4v4h-4ZM49 38h4v4h-4ZM57 38h4v4h-4ZM65 38h4v4h-4Z" />
</vector>
