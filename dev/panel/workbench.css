.workbench {
  --border: light-dark(#e6e0d6, #3a3a42);
  --text-secondary: light-dark(#655f58, #9d9992);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 0 24px;
  background: light-dark(#eeeae3, #141417);
  color: light-dark(#2a2520, #e8e6e3);
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  box-sizing: content-box;
  width: 392px;
  height: min(860px, 100vh - 48px);
  overflow: hidden;
  border: 9px solid #18181b;
  border-radius: 44px;
  background: #18181b;
  box-shadow:
    0 0 0 1.5px #55555c,
    0 24px 60px rgb(0 0 0 / 28%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
/* The camera cutout and the gesture bar, inside the safe-area insets. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 999px;
  pointer-events: none;
}
.phone::before {
  top: 8px;
  width: 14px;
  height: 14px;
  background: #000;
  box-shadow: 0 0 0 1px #2c2c30;
}
.phone::after {
  bottom: 7px;
  width: 104px;
  height: 4px;
  background: #8a8a8f;
}
:where([data-orientation='landscape']) .phone {
  width: 760px;
  height: 392px;
}
.phone .phone-cover {
  position: absolute;
  inset: 0;
  border: 0;
  background: #000;
  color: #c9c6c0;
  font: inherit;
  cursor: pointer;
}

.panel {
  display: grid;
  flex: 0 1 600px;
  gap: 10px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font:
    700 22px/28px system-ui,
    sans-serif;
}
.panel p {
  margin: 0;
  color: var(--text-secondary);
}
.panel header {
  padding: 0 4px 4px;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 16px 16px;
  border-radius: 18px;
  background: light-dark(#fff, #212127);
}
.panel h2 {
  width: 100%;
  margin: 0;
  color: var(--text-secondary);
  font:
    600 11px/16px system-ui,
    sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.panel button,
.panel .toggle {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 7px 12px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:hover,
.panel .toggle:hover {
  border-color: var(--text-secondary);
}
.panel button:disabled {
  opacity: 0.5;
  pointer-events: none;
}
.panel progress,
.panel .toggle input {
  margin: 0;
  accent-color: #f5b800;
}
.panel .primary {
  border-color: transparent;
  background: #f5b800;
  color: #2a2520;
  font-weight: 600;
}
.panel .destructive {
  color: light-dark(#c22f2f, #ff7a70);
}
.panel code {
  color: light-dark(#2a2520, #e8e6e3);
  font:
    13px ui-monospace,
    monospace;
  user-select: all;
}

@media (width < 720px) {
  .workbench {
    padding: 0;
  }
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .panel {
    display: none;
  }
}
