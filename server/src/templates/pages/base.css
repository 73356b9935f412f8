:root {
  --background: #f5f7fb;
  --wave: #6aa6c826;
  --leaf: #15803d2b;
  --surface: #fff;
  --card: #ffffffb8;
  --border: #101c3614;
  --input-border: #7f8ca3;
  --text: #101c36;
  --secondary: #4a5a78;
  --accent: #15803d;
  --accent-container: #ebf7ef;
  --on-accent: #fff;
  --error: #c4384b;
  --error-container: #fdeff1;
  --info: #2e5fbf;
  --info-container: #e9effc;
  --warning: #9a6206;
  --warning-container: #fef6e4;
  --neutral-container: #edf0f6;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0b1120;
    --wave: #3b6ea81f;
    --leaf: #4ade801c;
    --surface: #162032;
    --card: #1e294099;
    --border: #ffffff26;
    --input-border: #64748f;
    --text: #e6ecf6;
    --secondary: #93a3bc;
    --accent: #4ade80;
    --accent-container: #14532d;
    --on-accent: #06240f;
    --error: #f87171;
    --error-container: #5a1d24;
    --info: #7fa9f0;
    --info-container: #1c2c4a;
    --warning: #fbbf24;
    --warning-container: #43320c;
    --neutral-container: #253047;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  position: relative;
  min-height: 100dvh;
  padding: 16px max(16px, 50% - 220px) 32px;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, 'Segoe UI', Roboto, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px 4px 16px;
  font-size: 1.1875rem;
  font-weight: 700;
}

header svg {
  width: 32px;
  height: 32px;
}

main {
  display: grid;
  gap: 12px;
}

h2,
.list h1 {
  font-size: 1.1875rem;
  line-height: 1.3;
}

footer {
  padding: 24px 12px 0;
  color: var(--secondary);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

.assurance {
  margin-bottom: 4px;
  color: var(--text);
  font-weight: 600;
}

.assurance .icon {
  margin-right: 4px;
  color: var(--accent);
  vertical-align: -0.25em;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.background,
.background div,
.background svg {
  position: absolute;
  z-index: -1;
  inset: 0;
}

.background-bottom {
  transform: rotate(180deg);
}

.waves {
  width: 100%;
  height: 240px;
  fill: var(--wave);
}

.background .leaves {
  left: auto;
  width: min(180px, 44vw);
  fill: var(--leaf);
}

.background-bottom .leaves {
  opacity: 0.6;
}

.stem {
  fill: none;
  stroke: var(--leaf);
  stroke-width: 2;
}
