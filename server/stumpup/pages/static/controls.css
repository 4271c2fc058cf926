a,
button {
  border: 0;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  transition:
    scale 150ms,
    filter 150ms;
  -webkit-tap-highlight-color: transparent;
}

:is(a, button):active {
  filter: brightness(0.93);
  scale: 0.98;
}

:is(a, button):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

[role='alert'] {
  outline: 0;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 8px 10px;
  border-radius: 14px;
  font-size: 0.875rem;
  font-weight: 800;
  text-decoration: none;
}

.button-primary {
  min-height: 52px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--surface);
  font-size: 1rem;
}

.button-tonal {
  background: var(--primary-container);
  color: var(--primary);
}

.button-outlined {
  border: 1px solid var(--outline-strong);
  background: var(--surface);
  color: var(--text-primary);
}

.button-inverse {
  background: var(--surface);
  color: var(--header);
}

.button-inverse:focus-visible {
  outline-color: var(--surface);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row .button {
  flex: auto;
}

.copy-button {
  flex: none;
  width: 44px;
  height: 44px;
  margin: -11px -12px -11px 0;
  padding: 12px;
  border-radius: 12px;
  background: none;
  color: var(--primary);
}

.copy-button:active {
  background: var(--primary-container);
}

.field {
  display: grid;
  gap: 6px;
}

.field input {
  width: 100%;
  min-height: 50px;
  padding-inline: 14px;
  border: 1px solid var(--outline-strong);
  border-radius: 12px;
  color: inherit;
  font: inherit;
  /* Safari zooms in on a focused input whose text is under 16px. */
  font-size: 1rem;
}

.field input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--error);
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin-inline: auto;
}

.toast:not(:empty) {
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--text-primary);
  color: var(--surface);
  font-weight: 600;
  pointer-events: none;
  animation: appear 150ms ease-out;
}
