@font-face {
  font-family: Poppins-Regular;
  src: url('../assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../assets/fonts/Poppins-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* As on the phone: scroll bars take no width, and a drag selects no text. */
#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
  user-select: none;
}

* {
  scrollbar-width: none;
}

.is-dragging iframe {
  pointer-events: none;
}

input:focus {
  outline: none;
}

.system-sheet {
  inset: auto 8px 8px;
  box-sizing: border-box;
  width: auto;
  max-width: 420px;
  padding: 24px 20px;
  border: 0;
  border-radius: 32px;
  color-scheme: light dark;
  font:
    15px/22px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-align: center;

  &::backdrop {
    background: #0006;
  }

  h2 {
    margin: 0;
    font-size: 17px;
  }

  a,
  button {
    display: block;
    width: 100%;
    margin-top: 8px;
    padding: 13px 0;
    border: 0;
    border-radius: 24px;
    background: light-dark(#eef0f4, #2c2c2e);
    color: light-dark(#1d4ed8, #7fb0ff);
    font: inherit;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
  }
}
