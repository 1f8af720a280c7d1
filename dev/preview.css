@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: 'Nunito-Black';
  src: url('../assets/fonts/Nunito-Black.ttf');
}

/* A phone app has no page scroll, zoom, text selection or tap highlight. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

/* The field around an input shows the focus. */
input {
  outline: none;
}
