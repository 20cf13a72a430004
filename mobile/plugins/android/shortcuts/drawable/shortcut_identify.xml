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
    android:pathData="M21,14h6l2,3h4q2,0 2,2v12q0,2 -2,2h-18q-2,0 -2,-2v-12q0,-2 2,-2h4zM24,20a5,5 0 1 0 0,10a5,5 0 1 0 0,-10zM24,22a3,3 0 1 0 0,6a3,3 0 1 0 0,-6z" />
</vector>
