@font-face {
  font-family: Onest-Regular;
  src: url('../src/assets/fonts/Onest-Regular.ttf') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Onest-SemiBold;
  src: url('../src/assets/fonts/Onest-SemiBold.ttf') format('woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
  color-scheme: light dark;
}

#root {
  display: flex;
}
