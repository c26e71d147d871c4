:root {
  color-scheme: light dark;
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
  flex-direction: column;
}

/* Phones draw neither a focus ring around text inputs nor a permanent scroll bar. */
:is(#root, [aria-modal]) :is(input, textarea, [contenteditable]) {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on, and draws a teal thumb. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

.loading-message {
  margin: auto;
  font-family: system-ui, sans-serif;
}

* {
  scrollbar-width: none;
}

@media (min-width: 600px) {
  #root:has(.phone-frame) {
    align-items: center;
    justify-content: center;
    background: light-dark(#e4e1f2, #07050f);
  }

  #root .phone-frame {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 10px solid light-dark(#15121f, #35304a);
    border-radius: 34px;
    box-shadow: 0 24px 60px rgb(15 11 30 / 30%);
  }
}

.phone-frame {
  width: 100%;
  height: 100%;
  border: 0;
}
