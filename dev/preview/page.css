@import '../standIns/system.css';
@import './workbench/workbench.css';

html {
  color-scheme: dark;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

body {
  margin: 0;
}

.phone-screen {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow: hidden;
}

/* A phone's scroll bars take no room. */
body.alone * {
  scrollbar-width: none;
}
