<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_identify_short_label">Identify</string>
  <string name="shortcut_identify_long_label">Identify a photo</string>
  <string-array name="shortcut_identify_phrases">
    <item>identify</item>
    <item>identify a photo</item>
    <item>identify an animal</item>
  </string-array>

  <string name="shortcut_dex_short_label">Dex</string>
  <string name="shortcut_dex_long_label">Show my Dex</string>
  <string-array name="shortcut_dex_phrases">
    <item>Dex</item>
    <item>my Dex</item>
    <item>my sightings</item>
  </string-array>
</resources>
