html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
  font-family: Barlow-Medium, sans-serif;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  user-select: none;
}

* {
  outline: none;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* SafeAreaProvider measures the padding of a probe element that it styles with env(safe-area-inset-*). */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.startup-error {
  margin: auto 24px;
  padding: 16px;
  border-radius: 16px;
  background: #fde5e1;
  color: #b01e17;
  font-size: 17px;
  user-select: text;
}

.glyph-masks {
  position: fixed;
  width: 0;
  height: 0;
  font: 17px Barlow-SemiBold;
}

.system-glyph {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) contrast(100) invert(0.94);
}

.status-time {
  top: 0;
  left: 28px;
  width: 64px;
  height: 47px;
  mask-image: url('#status-time');
}

.status-icons {
  top: 0;
  right: 26px;
  width: 74px;
  height: 47px;
  mask-image: url('#status-icons');
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

[style*='--scaled-size'] {
  font-size: var(--scaled-size) !important;
  line-height: var(--scaled-line-height) !important;
}
