label {
  display: block;
  margin: 14px 0 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

textarea,
button {
  display: block;
  width: 100%;
  border-radius: 12px;
  font: inherit;
}

textarea {
  padding: 10px 12px;
  border: 1px solid var(--input-border);
  background: var(--surface);
  color: inherit;
  resize: vertical;
}

textarea[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

::placeholder {
  color: var(--secondary);
  opacity: 1;
}

.card .field-error {
  margin-top: 6px;
  color: var(--error);
}

button {
  min-height: 52px;
  margin-top: 16px;
  padding: 12px;
  border: 1.5px solid var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}

button.outlined {
  background: none;
  color: var(--accent);
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
