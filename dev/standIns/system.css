.system-prompt {
  box-sizing: border-box;
  width: min(300px, 100vw - 32px);
  padding: 20px 0 0;
  border: 1px solid var(--borderStrong);
  border-radius: 18px;
  background: var(--raised);
  color: var(--text);
  text-align: center;
  &::backdrop {
    background: rgb(0 0 0 / 55%);
  }
  h2 {
    margin: 0 20px;
    font-size: 17px;
  }
  p {
    margin: 8px 20px 20px;
    color: var(--soft);
    font-size: 13px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  button {
    display: block;
    width: 100%;
    min-height: 48px;
    border: 0;
    border-top: 1px solid var(--borderStrong);
    background: none;
    color: var(--mint);
    font: inherit;
    outline-offset: -4px;
    cursor: pointer;
  }
  button:first-of-type {
    font-weight: 700;
  }
}

.system-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
  max-width: 420px;
  margin: auto;
  article {
    display: flex;
    border: 1px solid var(--borderStrong);
    border-radius: 18px;
    background: var(--track);
    box-shadow: 0 8px 24px rgb(0 0 0 / 45%);
  }
  button {
    min-width: 44px;
    border: 0;
    background: none;
    color: var(--text);
    font: inherit;
    cursor: pointer;
  }
  button:first-child {
    display: grid;
    flex: 1;
    padding: 12px 0 12px 16px;
    text-align: left;
    overflow-wrap: anywhere;
  }
  span {
    color: var(--soft);
    font-size: 13px;
  }
}

.system-picker {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  input,
  button {
    box-sizing: border-box;
    min-height: 48px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: var(--track);
    color: var(--text);
    font: inherit;
  }
  input {
    flex: 1 1 auto;
    min-width: 0;
  }
  button {
    min-width: 48px;
    color: var(--mint);
    font-weight: 700;
    cursor: pointer;
  }
}

.system-skeleton {
  display: grid;
  gap: 12px;
  div {
    border-radius: 14px;
    background: var(--raised);
  }
  @media (prefers-reduced-motion: no-preference) {
    animation: system-pulse 800ms ease-in-out infinite alternate;
  }
}

@keyframes system-pulse {
  to {
    opacity: 0.5;
  }
}
