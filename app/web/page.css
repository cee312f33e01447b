@font-face {
  font-family: Montserrat-Regular;
  src: url('../assets/fonts/Montserrat-Regular.ttf');
}

@font-face {
  font-family: Montserrat-Medium;
  src: url('../assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: Montserrat-Bold;
  src: url('../assets/fonts/Montserrat-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #1a1a2e;
  color: #fff;
}

#root {
  display: flex;
}
