label {
  display: block;
  margin: 14px 0 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

input,
textarea,
button,
.button {
  display: block;
  width: 100%;
  border-radius: 12px;
  font: inherit;
}

input,
textarea {
  min-height: 48px;
  appearance: none;
  padding: 10px 12px;
  border: 1px solid var(--input-border);
  background: var(--surface);
  color: inherit;
  resize: vertical;
}

::placeholder {
  color: var(--secondary);
  opacity: 1;
}

.card .field-error {
  margin-top: 6px;
  color: var(--error);
}

button,
.button {
  text-align: center;
  text-decoration: none;
  min-height: 52px;
  margin-top: 16px;
  padding: 12px;
  border: 1.5px solid var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}

.outlined {
  background: none;
  color: var(--accent);
}

button:active,
.button:active,
summary:active {
  opacity: 0.8;
}

:disabled,
.button:not([href]) {
  opacity: 0.55;
  pointer-events: none;
}

/* Older Safari versions skip a submit control with `display: none` on Enter. */
.offscreen {
  position: absolute;
  left: -100vw;
  width: 0;
  opacity: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.disclosures {
  padding-block: 0;
}

.disclosures > * + * {
  border-top: 1px solid var(--border);
}

details[open] {
  padding-bottom: 20px;
}

.panel {
  padding: 14px 0 20px;
}

summary,
.state {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  padding: 8px 0;
  font-weight: 600;
}

summary {
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary .icon,
.state .icon {
  color: var(--accent);
}

summary::after {
  flex: none;
  width: 7px;
  height: 7px;
  margin: 0 2px 4px auto;
  border: solid var(--secondary);
  border-width: 0 2px 2px 0;
  content: '';
  transform: rotate(45deg);
}

details[open] summary::after {
  transform: translateY(4px) rotate(225deg);
}
