:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#dce3df, #202826);
}

/* The app and each of its modals. The transform makes this box the viewport of their fixed descendants. */
body > div:not(:empty) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
  transform: translateZ(0);
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

body > div * {
  scrollbar-width: none;
}

aside {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  max-height: 100vh;
  overflow: auto;
  border-radius: 0 0 12px 12px;
  background: Canvas;
  font:
    13px/1.4 system-ui,
    sans-serif;
  translate: -50%;

  details[open] {
    width: 290px;
    padding: 16px;
  }

  details:not([open]) {
    padding: 0 8px;
    font-size: 10px;
  }

  summary {
    font-weight: bold;
    cursor: pointer;
  }

  ol {
    display: flex;
    flex-direction: column;
    justify-content: end;
    height: 112px;
    padding: 8px;
    overflow: hidden;
    border-radius: 8px;
    background: #082e29;
    color: #f3f8f5;
    list-style: none;
  }

  ol:empty::before {
    content: 'What the phone says appears here.';
  }

  small {
    color: #c8f169;
  }

  form,
  label,
  p {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
    margin: 6px 0;
  }

  input,
  p > button {
    flex: 1;
    min-width: 0;
  }

  input,
  button {
    padding: 6px;
  }

  select {
    width: 120px;
  }
}

@media (min-width: 760px) {
  body > div:not(:empty) {
    inset: 0 auto 0 calc(50% - 370px);
    width: var(--phone-width, 390px);
    height: min(844px, 100vh);
    margin: auto 0;
    border-radius: var(--phone-radius, 28px);
  }

  aside {
    top: 50%;
    left: calc(50% + 44px);
    border-radius: 16px;
    translate: 0 -50%;
  }
}
