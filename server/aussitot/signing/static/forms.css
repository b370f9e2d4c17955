:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: 2px;
}

.stack {
  display: grid;
  gap: 16px;
  padding: 16px;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 26px;
  background: none;
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.98);
}

.button:disabled {
  opacity: 0.6;
  cursor: progress;
}

.button.primary {
  background: #2563eb;
}

.button.success {
  background: #15803d;
}

.button.danger {
  background: #b91c1c;
}

.button.outline {
  border: 1.5px solid var(--blue);
  color: var(--blue);
}

.button.quiet {
  min-height: 48px;
  color: var(--secondary);
  font-size: 0.875rem;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

.field {
  display: block;
  width: 100%;
  padding: 11px 12px;
  border: 1px solid var(--field-border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
  resize: vertical;
}

.statements {
  display: grid;
  gap: 8px;
  padding-left: 16px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 12px;
  border-radius: 12px;
  background: var(--fill);
  font-weight: 600;
  cursor: pointer;
}

.checkbox input {
  width: 24px;
  height: 24px;
  accent-color: #2563eb;
}

.pad-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-block: -12px -6px;
}

.pad-header .button {
  width: auto;
  padding-right: 0;
}

/* The pad stays white in dark mode, like the page on which the signature is printed. */
.pad {
  position: relative;
  border-radius: 12px;
  background: #fff;
}

.pad span {
  position: absolute;
  inset: auto 20px 12px;
  padding-top: 6px;
  border-top: 1px dashed #8593a8;
  color: #5b6b82;
  font-size: 0.75rem;
  text-align: center;
  user-select: none;
}

.pad canvas {
  position: relative;
  display: block;
  width: 100%;
  border: 1px solid var(--field-border);
  border-radius: inherit;
  cursor: crosshair;
  touch-action: none;
}

.field[aria-invalid='true'],
.pad [aria-invalid='true'] {
  border-color: var(--danger);
}

.error {
  margin-top: 6px;
  color: var(--danger);
  font-size: 0.875rem;
}

.error:empty {
  display: none;
}

dialog {
  width: min(100% - 32px, 420px);
  max-width: none;
  margin: auto;
  padding: 8px 4px 0;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  color: inherit;
}

dialog::backdrop {
  background: #0f172a99;
}

dialog h2 {
  font-size: 1.25rem;
}

dialog .button.quiet {
  margin-block: -8px;
}
