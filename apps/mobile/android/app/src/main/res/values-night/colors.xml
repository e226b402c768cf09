<resources>
  <color name="splashscreen_background">#0E1114</color>
</resources>