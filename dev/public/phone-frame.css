html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Makes the body the containing block of fixed elements, which keeps modals inside the frame. */
body {
  contain: paint;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* As on a phone, a modal blocks touches until it has closed. Its focus trap would cancel a press behind it. */
body > div:not(#root) > div:has([aria-modal]) {
  pointer-events: auto !important;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

#camera-cutout,
#home-indicator {
  position: fixed;
  left: 50%;
  z-index: 10000;
  border-radius: 14px;
  pointer-events: none;
  translate: -50%;
}

#camera-cutout {
  top: 9px;
  width: 100px;
  height: 28px;
  background: #000;
}

#home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8a819f;
}

#share-sheet {
  width: 260px;
  border: 0;
  border-radius: 16px;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

#share-sheet p {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (min-width: 500px) {
  html {
    --frame-height: min(844px, 100vh - 32px);
    width: 390px;
    height: var(--frame-height);
    margin: calc((100vh - var(--frame-height)) / 2) auto 0;
    background: #e3deee;
  }

  body {
    border-radius: 44px;
    box-shadow:
      0 0 0 8px #1c1233,
      0 24px 64px #1c123355;
  }
}

.dev-menu-item {
  position: fixed;
  top: 24px;
  right: 24px;
  padding: 10px 16px;
  border: 0;
  border-radius: 20px;
  background: #fff;
  color: #1c1233;
  font:
    600 14px system-ui,
    sans-serif;
  cursor: pointer;
}

/* There is no room beside the frame. */
@media (max-width: 760px) {
  .dev-menu-item {
    display: none;
  }
}
