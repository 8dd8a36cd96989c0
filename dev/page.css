@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  /* An open sheet sets it to hidden, which a focus could still scroll. */
  overflow: clip !important;
}

#app {
  display: flex;
  flex-direction: column;
}

/* A field of several lines grows with its text, as it does on iOS. */
textarea {
  field-sizing: content;
}

/* Or the browser takes a drag for a scroll. */
#app [aria-label^='Reorder '] {
  touch-action: none;
}

.alert {
  inset: 8px 0 auto;
  max-width: 320px;
  padding: 12px 18px;
  border: 0;
  border-radius: 18px;
  background: #111827;
  color: #fff;
  font: 600 14px Inter;
  box-shadow: 0 6px 24px #0006;
  pointer-events: none;
}

.date-picker {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;

  font: 16px Inter;
}
