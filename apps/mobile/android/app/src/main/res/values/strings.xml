<resources>
  <string name="app_name">Stavebný denník</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>