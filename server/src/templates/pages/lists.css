.pair {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 2px 12px;
}

.rows {
  padding: 0;
}

.rows li {
  position: relative;
  display: grid;
  grid-template-columns: 1fr auto;
  padding: 10px 0;
}

.rows li + li {
  border-top: 1px solid var(--border);
}

.rows li:last-child {
  padding-bottom: 0;
}

.rows b {
  padding-left: 12px;
}

.rows small,
.rows blockquote {
  grid-column: 1 / -1;
}

.overdue small {
  color: var(--error);
}

a {
  color: var(--accent);
  font-weight: 600;
}

/* Makes the whole row the link's touch target. */
.rows a::after {
  position: absolute;
  inset: 0;
  content: '';
}

nav {
  display: flex;
  gap: 16px;
  margin-bottom: -8px;
}

nav a {
  padding: 10px 0;
}

.next {
  margin-left: auto;
}

blockquote {
  margin: 6px 0;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--neutral-container);
  white-space: pre-wrap;
}
