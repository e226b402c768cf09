@font-face {
  font-family: Barlow-Medium;
  font-weight: 100 900;
  src: url('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  font-weight: 100 900;
  src: url('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');
}

@font-face {
  font-family: Barlow-Bold;
  font-weight: 100 900;
  src: url('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf');
}
