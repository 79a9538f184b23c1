@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
}

#phone {
  position: relative;
  display: flex;
  height: 100%;
  overflow: hidden;
  scrollbar-width: none;
}

/* A phone shows neither scroll bars nor a browser's focus ring inside a field. */
#phone * {
  scrollbar-width: none;
}

#phone input,
#phone textarea {
  outline: none;
}

#panel {
  display: none;
}

/* A wide window gets a phone frame and the control panel; a narrow one is the phone. */
@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #d9dde5;
  }

  #phone {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 8px solid #030712;
    border-radius: 34px;
  }

  #panel {
    display: block;
    width: 260px;
    max-height: 100%;
    overflow: auto;
    color: #111827;
    font:
      14px/1.4 Roboto,
      sans-serif;
  }

  #panel h2 {
    margin: 18px 0 6px;
    font-size: 14px;
  }

  #panel label,
  #panel p,
  #panel a {
    display: block;
    margin: 6px 0;
  }

  #panel button,
  #panel select {
    margin-right: 6px;
    padding: 6px 10px;
  }

  #panel pre {
    font: inherit;
    white-space: pre-wrap;
  }
}
