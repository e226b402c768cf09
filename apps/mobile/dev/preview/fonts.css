@font-face {
  font-family: Barlow-Medium;
  font-weight: 100 900;
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: Barlow-Bold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}
