.panel {
  display: none;
}

/* Wider than any iPad for its height, so that a window of a device's size is filled by the app. */
@media (min-width: 1100px) and (min-aspect-ratio: 14 / 9) {
  html {
    display: grid;
    place-items: center;
    padding-right: 320px;
    background: #cbd5e1;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 36px;
    box-shadow: 0 12px 40px #0f172a40;
    /* Keeps sheets, which are fixed, inside the frame. */
    contain: paint;
  }

  body .alert {
    right: 320px;
  }

  body:has(.panel[data-size='tablet']) {
    width: min(1180px, 100vw - 332px);
  }

  .panel {
    display: block;
    inset: 0 0 0 auto;
    box-sizing: border-box;
    width: 320px;
    height: 100vh;
    margin: 0;
    padding: 8px 20px 20px;
    border: 0;
    background: #fff;
    color: #111827;
    font: 13px/1.4 Inter;
  }
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 14px 0 0;
  padding: 0;
  border: 0;
}
.panel legend {
  padding: 0 0 6px;
  font-weight: 700;
}
.panel p {
  width: 100%;
  margin: 0;
  color: #4b5563;
}
.panel button {
  padding: 6px 11px;
  border: 1px solid #d1d5db;
  border-radius: 99px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button[aria-pressed='true'] {
  border-color: #2563eb;
  background: #2563eb;
  color: #fff;
}
