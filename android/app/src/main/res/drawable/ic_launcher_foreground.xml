<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg, scaled into the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.62" android:scaleY="0.62" android:translateX="21" android:translateY="22.5">
        <path android:fillColor="#F6E9E1" android:pathData="M14 29C30 48 64 50 85 30C68 58 28 57 14 29Z" />
        <path android:fillColor="#F6E9E1" android:pathData="M25.0 40.8Q23.1 48.4 15.9 52.8Q20.3 46.8 22.2 39.1ZM30.9 44.2Q28.6 53.5 22.7 61.4Q25.6 52.3 27.9 43.1ZM37.4 46.5Q34.7 57.2 32.0 67.9Q31.6 56.6 34.2 45.9ZM44.4 47.7Q41.2 60.2 42.9 72.7Q38.0 60.3 41.2 47.7ZM51.6 47.8Q48.2 62.2 55.1 74.7Q45.1 62.8 48.4 48.4ZM58.8 46.8Q57.6 62.3 67.5 73.5Q54.7 63.5 55.8 48.0ZM65.9 44.7Q67.5 60.1 79.2 69.3Q64.8 61.8 63.1 46.4ZM72.5 41.4Q76.5 54.7 88.1 61.0Q74.1 56.8 70.2 43.5ZM78.6 36.9Q83.9 47.3 94.3 50.9Q82.0 49.8 76.7 39.5Z" />
    </group>
</vector>
