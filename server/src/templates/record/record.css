@page {
  margin: 16mm 16mm 18mm;

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    color: #4a5a78;
    font: 8pt sans-serif;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

/* No font is embedded: the system's fallback fonts cover the scripts that its user reads. */
body {
  background: #fff;
  color: #101c36;
  font:
    9.5pt/1.45 system-ui,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

@media screen {
  body {
    max-width: 210mm;
    margin: auto;
    padding: 16px;
  }
}

header {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 16px;
}

h1 {
  font-size: 20pt;
  line-height: 1.2;
}

h2 {
  margin-top: 22px;
  padding-bottom: 4px;
  border-bottom: 2px solid #15803d;
  font-size: 12.5pt;
  break-after: avoid;
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  font-weight: 700;
}

.brand svg {
  width: 24px;
  height: 24px;
}

.parties {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
  margin: 16px 0 10px;
  padding: 12px 16px;
  border: 1px solid #c9d1df;
  border-radius: 12px;
}

.name {
  font-size: 11pt;
  font-weight: 700;
}

.total {
  color: #15803d;
  font-size: 14pt;
  font-weight: 800;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(135px, 1fr));
  column-gap: 12px;
}

section dl {
  margin-top: 6px;
}

dt,
th,
.secondary {
  color: #4a5a78;
  font-size: 8.5pt;
}

table {
  width: 100%;
  margin-top: 10px;
  border-collapse: collapse;
}

th,
td {
  padding: 3px 0;
  border-bottom: 1px solid #dfe4ed;
  text-align: left;
  vertical-align: top;
}

tr,
thead,
.overview {
  break-inside: avoid;
}

thead {
  break-after: avoid;
}

.date {
  width: 17%;
  padding-right: 10px;
  overflow-wrap: normal;
}

.time {
  width: 26%;
  padding-right: 10px;
  overflow-wrap: normal;
}

.number,
.actor {
  width: 1%;
  padding-left: 14px;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.typed {
  text-align: left;
  white-space: pre-wrap;
}

blockquote {
  margin: 2px 0;
  padding-left: 8px;
  border-left: 2px solid #c9d1df;
}
