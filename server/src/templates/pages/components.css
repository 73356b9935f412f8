.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 6px 24px #0b112014;
}

.card p {
  margin-top: 2px;
  color: var(--secondary);
  font-size: 0.875rem;
}

.summary {
  padding: 20px 20px 52px;
  border-radius: 24px 24px 0 0;
  background: linear-gradient(140deg, #15803d 30%, #11612f);
  color: #fff;
}

.summary:only-child {
  padding-bottom: 20px;
  border-radius: 24px;
}

.summary-cancelled {
  background: #4a5a78;
}

.summary-cancelled .amount {
  text-decoration: line-through 3px;
}

.summary h1 {
  font-size: 1rem;
  font-weight: 600;
}

.amount {
  margin: 2px 0;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.amount-large {
  font-size: 2.75rem;
}

.amount-medium {
  font-size: min(2.75rem, 10vw);
}

.amount-small {
  font-size: min(2rem, 6.8vw);
}

.details {
  margin-top: -32px;
  padding-block: 2px;
  background: var(--surface);
}

.details > :not(details) {
  padding: 14px 0;
}

.details > * + * {
  border-top: 1px solid var(--border);
}

dt,
small {
  color: var(--secondary);
  font-size: 0.8125rem;
}

dd {
  white-space: pre-wrap;
}

.due-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 4px;
}

.due-date {
  font-weight: 700;
}

.chip {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 6px 10px 6px 8px;
  border-radius: 16px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 16px;
}

.icon-tile,
.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
}

.icon-tile {
  width: 44px;
  height: 44px;
  border-radius: 14px;
  font-size: 20px;
}

.icon-circle {
  width: 72px;
  height: 72px;
  margin: 20px auto 28px;
  border-radius: 50%;
  background: var(--accent-container);
  box-shadow: 0 0 0 12px #15803d0d;
  color: var(--accent);
  font-size: 26px;
}

.centered {
  margin-top: 4vh;
  padding-bottom: 24px;
  text-align: center;
}

.centered h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  text-wrap: balance;
}

.centered p {
  margin: 8px 0;
  font-size: 1rem;
}

article h1 {
  font-size: 1.625rem;
}

article h2 {
  margin-top: 20px;
}

article.card p {
  font-size: 1rem;
}

.tone-accent {
  background: var(--accent-container);
  color: var(--accent);
}

.tone-error {
  background: var(--error-container);
  color: var(--error);
}

.tone-info {
  background: var(--info-container);
  color: var(--info);
}

.tone-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.tone-neutral {
  background: var(--neutral-container);
  color: var(--secondary);
}
