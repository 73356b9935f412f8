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

details + details {
  border-top: 1px solid var(--border);
}

details[open] {
  padding-bottom: 20px;
}

summary {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  font-weight: 600;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary .icon {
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
