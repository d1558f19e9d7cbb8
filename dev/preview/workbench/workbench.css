.workbench {
  display: flex;
  justify-content: safe center;
  gap: clamp(20px, 3vw, 56px);
  height: 100vh;
  padding: 0 20px;
  overflow: auto hidden;
  background: color-mix(in srgb, var(--page), black 35%);
  button {
    border: 0;
    border-radius: 10px;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button:hover {
    background: var(--track);
  }
  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    margin: 0;
    font-size: 24px;
    font-weight: 900;
  }
  h1 img {
    width: 36px;
    border-radius: 10px;
  }
  small {
    color: var(--mint);
    font-size: 11px;
    font-weight: 700;
    letter-spacing: 1.2px;
    text-transform: uppercase;
  }
  main {
    display: flex;
    align-items: center;
    gap: 20px;
  }
  aside {
    display: grid;
    flex: none;
    align-content: start;
    gap: 12px;
    width: 300px;
    padding-bottom: 12px;
  }
}

.controls {
  flex: none;
  padding-top: 20px;
  overflow-y: auto;
  scrollbar-width: thin;
}

/* With room to spare, the phone stands between the two columns. */
@media (width >= 1160px) {
  .workbench:not(.crowded) {
    .controls {
      display: contents;
    }
    aside {
      align-content: safe center;
      padding-top: 12px;
      overflow-y: auto;
      scrollbar-width: thin;
    }
    aside:last-child {
      order: 1;
    }
  }
}

.panel {
  padding: 14px 16px 10px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  overflow-wrap: anywhere;
  h2 {
    margin: 0 0 6px;
    color: var(--secondary);
    font-size: 12px;
    letter-spacing: 1.2px;
    text-transform: uppercase;
  }
  p,
  span {
    display: block;
    color: var(--soft);
    font-size: 13px;
  }
  p {
    margin: 6px 0;
    white-space: pre-wrap;
  }
  [role='alert'] {
    color: var(--danger);
  }
  summary {
    padding: 6px 0;
    cursor: pointer;
  }
  code {
    color: var(--mint);
    font-size: 20px;
    font-weight: 700;
    letter-spacing: 3px;
    user-select: all;
  }
}

.account {
  display: flex;
  margin: 0 -8px;
  button {
    padding: 8px;
  }
  button:first-child {
    flex: 1;
    text-align: left;
  }
  button + button {
    color: var(--mint);
    font-size: 13px;
    font-weight: 600;
  }
  small {
    margin-left: 4px;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  min-height: 36px;
  cursor: pointer;
  input {
    width: 38px;
    height: 22px;
    margin: 0;
    border: 1px solid var(--fieldBorder);
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, var(--soft) 7.5px, transparent 8px) left / 20px no-repeat
      var(--track);
    cursor: inherit;
  }
  input:checked {
    border-color: var(--mint);
    background: radial-gradient(circle, var(--darkMint) 7.5px, transparent 8px) right / 20px
      no-repeat var(--mint);
  }
}

/* One column holds every panel, so each gives up some height. */
.crowded {
  .controls {
    padding-top: 12px;
  }
  aside {
    width: 330px;
  }
  .account button {
    padding-block: 5px;
  }
  .account span {
    display: none;
  }
  .panel:has(.switch) {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 20px;
    font-size: 13px;
    > :not(.switch) {
      grid-column: 1 / -1;
    }
    .switch {
      min-height: 30px;
    }
  }
}

.device {
  iframe {
    display: block;
    width: 390px;
    height: min(844px, 100vh - 88px);
    border: 10px solid black;
    border-radius: 34px;
    background: var(--page);
    box-shadow:
      0 0 0 2px var(--track),
      0 24px 60px rgb(0 0 0 / 50%);
  }
  &.tablet iframe {
    width: clamp(768px, 100vw - 460px, 1024px);
  }
  footer {
    display: flex;
    justify-content: space-between;
    padding: 6px 24px 0;
    color: var(--soft);
    font-size: 13px;
  }
  footer button {
    padding: 0 10px;
  }
}
