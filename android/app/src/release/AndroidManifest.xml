<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Only a debug build needs the network, for Metro. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
    <!-- react-native-fs asks to write, which implies reading. The app uses only its own folders. -->
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
</manifest>
