<resources>
  <color name="splashscreen_background">#F2F0EA</color>
  <color name="iconBackground">#FFD21E</color>
  <color name="colorPrimary">#14181D</color>
  <color name="notification_icon_color">#FFD21E</color>
</resources>