:root {
  color-scheme: light dark;
  --accent: light-dark(#15803d, #4ade80);
  --accent-container: light-dark(#ebf7ef, #14532d);
  --border: light-dark(#dde3ee, #2b3549);
  --secondary: light-dark(#4a5a78, #93a3bc);
}

body {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  max-width: 1240px;
  margin: auto;
  padding: 16px;
  background: light-dark(#f5f7fb, #0b1120);
  color: light-dark(#101c36, #e6ecf6);
  font-family: system-ui, sans-serif;
  font-size: 14px;
  line-height: 1.5;
}

h1 {
  width: 100%;
  margin: 8px 4px 16px;
  font-size: 24px;
}

h2 {
  display: flex;
  justify-content: space-between;
  margin: 0 0 8px;
  font-size: 15px;
}

aside {
  flex: 1 1 320px;
  order: 1;
}

main {
  flex: 100 1 480px;
  min-width: 0;
}

section {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: light-dark(#fff, #162032);
}

p,
small {
  margin: 8px 0 0;
  color: var(--secondary);
}

a {
  color: var(--accent);
}

form {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}

form > input,
button {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}

form > input {
  flex: 1;
  width: 0;
}

button,
summary {
  cursor: pointer;
}

button:hover,
button[aria-pressed='true'],
.kind {
  background: var(--accent-container);
  color: var(--accent);
}

details {
  border-top: 1px solid var(--border);
}

summary {
  display: grid;
  grid-template-columns: 56px minmax(0, 1fr);
  align-items: center;
  gap: 0 12px;
  padding: 10px 0;
}

summary > * {
  margin: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.kind {
  grid-row: span 2;
  padding: 4px;
  border-radius: 12px;
  font-weight: 600;
  text-align: center;
}

.content {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  padding-bottom: 16px;
}

.content > * {
  flex: 1 1 300px;
  min-width: 0;
  margin: 0;
}

iframe {
  height: 620px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

pre {
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
