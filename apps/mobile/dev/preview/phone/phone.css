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
  user-select: none;
}

* {
  outline: none;
  scrollbar-width: none;
  text-rendering: geometricPrecision;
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

/* Gives the renderer's switch (a track, a thumb and an input) the proportions of a phone's. */
div:has(> input[role='switch']) {
  width: 52px !important;
  height: 32px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  top: 3px;
  width: 26px !important;
  height: 26px !important;
  margin-left: 3px !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  margin-left: -29px !important;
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

.alert-banners {
  position: fixed;
  z-index: 99999;
  top: 50px;
  right: 8px;
  left: 8px;
  display: grid;
  gap: 6px;
}

.alert-banner {
  display: flex;
  align-items: center;
  padding-left: 14px;
  border-radius: 22px;
  background: #2f353d;
  box-shadow: 0 6px 16px rgb(14 17 20 / 22%);
}

.alert-banner img {
  width: 38px;
  border-radius: 9px;
}

.alert-banner button {
  padding: 14px 12px;
  border: 0;
  background: none;
  color: #f6f4ee;
  cursor: pointer;
}

.alert-content {
  flex: 1;
  font: 15px/20px Barlow-Medium;
  text-align: left;
  overflow-wrap: anywhere;
}

.alert-content strong {
  display: block;
  font: 15px/20px Barlow-Bold;
}

.alert-dismiss {
  width: 48px;
  font-size: 22px;
}
