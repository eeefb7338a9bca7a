:root {
  color-scheme: light dark;
  --page: light-dark(#e7e0d2, #0a0c1a);
  --surface: light-dark(#ffffff, #1d2140);
  --text: light-dark(#1e2340, #f5f1e8);
  --muted: light-dark(#62657a, #aeb1c6);
  --border: light-dark(#ddd3c0, #3a406c);
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--page);
  color: var(--text);
  font: 14px/1.4 Nunito-SemiBold, sans-serif;
}

/* react-native-web appends each Modal to the body, so it gets the phone's box too. */
.phone,
body > div:not(#root) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  transform: translateZ(0);
  user-select: none;
}

body > div:not(#root) {
  pointer-events: none;
}

body > div:not(#root) > * {
  pointer-events: auto;
}

.phone input:focus {
  outline: none;
}

.panel {
  display: none;
}

@media (min-width: 820px) {
  .phone,
  body > div:not(#root) {
    inset: 0 auto 0 calc(50% - 390px);
    width: 390px;
    height: min(844px, 100% - 40px);
    margin-block: auto;
    border-radius: 44px;
  }

  .phone {
    box-shadow: 0 0 0 10px #23263a, 0 24px 60px #0006;
  }

  .panel {
    position: fixed;
    inset: 20px auto 20px calc(50% + 40px);
    display: block;
    width: 350px;
    overflow-y: auto;
  }
}

.panel h1 {
  margin: 0 0 12px;
  font: 20px Comfortaa-Bold;
}

.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
}

.panel h2 {
  margin: 0;
  font: 15px Comfortaa-Bold;
}

.panel p {
  margin: 0;
  color: var(--muted);
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel :is(button, select) {
  padding: 4px 10px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* A paging scroll view moves one page per swipe on a phone. */
.phone * {
  scroll-snap-stop: always;
}

/*
 * A covered screen keeps its layout on a phone. With the navigator's display: none it
 * has no height, and its bottom sheet can no longer tell its positions apart.
 */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
