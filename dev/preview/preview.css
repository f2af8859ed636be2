@font-face {
  font-family: 'CMUSerif-Roman';
  src: url('../../assets/fonts/CMUSerif-Roman.ttf');
}

@font-face {
  font-family: 'Spectral-Regular';
  src: url('../../assets/fonts/Spectral-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('../../assets/fonts/IBMPlexMono-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-SemiBold';
  src: url('../../assets/fonts/IBMPlexMono-SemiBold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  color-scheme: light dark;
}

#app {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
input:not([type='checkbox']),
#app textarea {
  outline: none;
}

/*
 * On a phone a covered screen keeps its layout. Under `display: none` a
 * FlashList measures its rows as 0 high, and then renders all of them.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}

/* On a phone a multiline field grows with its text. */
#app textarea[aria-label='Notes'] {
  field-sizing: content;
}

/* Without this the browser takes a drag for scrolling. */
[role='slider'],
[data-testid$='-handle'] {
  touch-action: none !important;
}

/* A browser would take a horizontal swipe on the sheet for scrolling, too. */
[data-testid='song-swipe-area'] [data-testid='sheet'] {
  touch-action: pan-y;
}

/* react-native-web blocks vertical panning over a disabled horizontal scroll view. */
[data-testid='tab-block'] {
  touch-action: auto !important;
}

.system-sheet {
  position: fixed;
  inset: 5vh max(12px, 50vw - 380px);
  z-index: 10000;
  display: flex;
  flex-direction: column;
  font: 13px system-ui;
  color: #111;
  background: #fff;
  outline: 100vmax solid #0008;
  color-scheme: light;
}

.system-sheet header {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 12px;
  color: #fff;
  background: #444;
}

.system-sheet header span {
  flex: 1;
}

.system-sheet iframe,
.system-sheet pre {
  flex: 1;
  margin: 24px;
  overflow: auto;
  border: 0;
}

.dev-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  transform: translateX(-50%);
  font: 13px system-ui;
  color: #fff;
  background: #444;
}

.dev-panel summary {
  padding: 0 8px;
  font-size: 9px;
  text-align: center;
  list-style: none;
  cursor: pointer;
}

.dev-panel > div {
  display: grid;
  gap: 10px;
  width: 280px;
  max-height: 80vh;
  padding: 12px;
  overflow: auto;
}
