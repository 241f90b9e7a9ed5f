@font-face {
  font-family: CormorantSC-Bold;
  src: url('../src/assets/fonts/CormorantSC-Bold.ttf');
}
@font-face {
  font-family: CrimsonPro-Regular;
  src: url('../src/assets/fonts/CrimsonPro-Regular.ttf');
}
@font-face {
  font-family: CrimsonPro-SemiBold;
  src: url('../src/assets/fonts/CrimsonPro-SemiBold.ttf');
}
@font-face {
  font-family: CrimsonPro-Italic;
  src: url('../src/assets/fonts/CrimsonPro-Italic.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #050814;
  color-scheme: dark;
}

/* These make the browser behave as a phone does: no scroll bars, no focus ring, and multiline inputs that grow. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
  position: relative;
}
textarea {
  field-sizing: content;
}

/* A phone keeps the layout of a covered screen. The web stack removes it, and FlashList then measures every row as 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.date-picker {
  padding: 14px;
  border: 1px solid #39446b;
  border-radius: 14px;
  background: #131c38;
  font:
    17px system-ui,
    sans-serif;
}
.status-bar {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: 32px;
  display: flex;
  align-items: center;
  color: #f4eddd;
  font:
    600 14px system-ui,
    sans-serif;
  pointer-events: none;
}
.home-indicator {
  position: fixed;
  z-index: 10000;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #f4eddd88;
  pointer-events: none;
}
.background-cover {
  position: fixed;
  z-index: 9999;
  inset: 0;
  display: grid;
  place-items: center;
  background: #101114;
  color: #b3b7c4;
  font:
    15px system-ui,
    sans-serif;
}
