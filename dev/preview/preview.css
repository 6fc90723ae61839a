@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'PlayfairDisplay-Bold';
  src: url('../../src/assets/fonts/PlayfairDisplay-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

body {
  text-size-adjust: var(--font-scale, 100%);
}

/* Icons, the tab bar and avatars set `allowFontScaling={false}`, which leaves no mark in the DOM. */
[style*='MaterialDesignIcons'],
[role='tablist'],
[aria-hidden='true'][style*='width'] {
  text-size-adjust: 100%;
}

/* A field shows focus with its own border, and a modal focuses its first control on opening. */
input,
textarea,
[aria-modal] [role='button'] {
  outline: none;
}

/* Phones draw no permanent scrollbars. */
* {
  scrollbar-width: none;
}

/* Phones draw no focus ring, and the app's fields show their own focused border. */
input,
textarea {
  outline: none;
}

/*
 * The frame is the body, because modals are appended to it. Its transform makes it their
 * containing block, which keeps them inside the frame.
 */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #e7e4df;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #151515;
    border-radius: 44px;
    background: #fff;
    box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
    overflow: clip;
    transform: translateZ(0);
  }
}
