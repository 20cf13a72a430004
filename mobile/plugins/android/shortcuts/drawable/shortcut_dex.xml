<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#F3F4F6" android:pathData="M24,2a22,22 0 1 0 0,44a22,22 0 1 0 0,-44z" />
  <path
    android:fillColor="#008284"
    android:fillType="evenOdd"
    android:pathData="M21,13a2.5,3.5 0 1 0 0,7a2.5,3.5 0 1 0 0,-7zM27,13a2.5,3.5 0 1 0 0,7a2.5,3.5 0 1 0 0,-7zM16,19a2.5,3.5 0 1 0 0,7a2.5,3.5 0 1 0 0,-7zM32,19a2.5,3.5 0 1 0 0,7a2.5,3.5 0 1 0 0,-7zM24,23c3,0 7,6 7,9c0,4 -5,2 -7,2s-7,2 -7,-2c0,-3 4,-9 7,-9z" />
</vector>
