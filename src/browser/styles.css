/* Roboto comes after the system fonts in the font stack, so it loads only where they are absent. */
@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2') format('woff2');
}

@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/roboto/files/roboto-latin-ext-wght-normal.woff2') format('woff2');
  unicode-range: U+0100-02AF, U+1E00-1EFF;
}

:root {
  --focus-ring: 2px solid #4f9a57;
  --page: light-dark(#f4f6f3, #151718);
  caret-color: #4f9a57;
  color-scheme: light dark;
  background: var(--page);
  scrollbar-color: #88888866 transparent;
  -webkit-font-smoothing: antialiased;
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
}

::selection {
  background: #4f9a5766;
}

:focus-visible {
  outline: var(--focus-ring);
  outline-offset: -2px;
}

/* Separates the ring from a control that is filled with the action colour. */
:is(button, [role='radio']):focus-visible {
  box-shadow: inset 0 0 0 4px var(--page);
}

/* A keypad field shows its focus with its caret and its enclosing box. */
input[inputmode='none']:focus-visible,
[role='dialog']:focus-visible {
  outline: none;
}

.picker {
  position: relative;
  max-width: 100%;
  border-radius: 22px;
}

.picker:focus-within {
  outline: var(--focus-ring);
}

.picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.print-frame {
  position: fixed;
  top: 0;
  visibility: hidden;
}
