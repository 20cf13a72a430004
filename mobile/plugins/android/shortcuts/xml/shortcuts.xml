<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- The assistant sets "feature" to the shortcutId whose phrases match the request. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="spoorbook://{feature}" />
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>

  <shortcut
    android:shortcutId="identify"
    android:icon="@drawable/shortcut_identify"
    android:shortcutShortLabel="@string/shortcut_identify_short_label"
    android:shortcutLongLabel="@string/shortcut_identify_long_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="spoorbook://identify"
      android:targetPackage="${applicationId}"
      android:targetClass="${applicationId}.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_identify_phrases" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="dex"
    android:icon="@drawable/shortcut_dex"
    android:shortcutShortLabel="@string/shortcut_dex_short_label"
    android:shortcutLongLabel="@string/shortcut_dex_long_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="spoorbook://dex"
      android:targetPackage="${applicationId}"
      android:targetClass="${applicationId}.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_dex_phrases" />
    </capability-binding>
  </shortcut>
</shortcuts>
