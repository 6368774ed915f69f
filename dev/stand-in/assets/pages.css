* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--paper);
  color: var(--carbon);
  font:
    15px/22px system-ui,
    sans-serif;
}
main {
  margin: 0 auto;
  max-width: 1120px;
  padding: 28px 20px;
}
h1 {
  margin: 4px 0;
  font-size: 28px;
  line-height: 34px;
  font-weight: 600;
}
p {
  margin: 0;
  color: var(--graphite);
}
small,
label {
  color: var(--pebble);
  font-size: 13px;
}
h2,
.eyebrow {
  margin: 0;
  color: var(--graphite);
  font-size: 11px;
  font-weight: 500;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
button,
input,
select {
  min-height: 44px;
  border: 1px solid var(--rule);
  background: var(--card);
  color: var(--carbon);
  font: inherit;
}
button {
  padding: 0 18px;
  border-radius: 26px;
  font-weight: 500;
  cursor: pointer;
}
button:hover {
  border-color: var(--carbon);
}
button:active {
  transform: scale(0.98);
}

.sign-in {
  max-width: 420px;
}
.sign-in form {
  display: grid;
  gap: 6px;
  margin-top: 12px;
  text-align: center;
}
.sign-in button {
  min-height: 52px;
  margin-top: 16px;
  border: 0;
  background: var(--carbon);
  color: var(--card);
}

.control {
  padding-bottom: 96px;
}
.control header,
.control form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.control header {
  justify-content: space-between;
  margin-bottom: 24px;
}
.control header form {
  flex: 0 1 420px;
}
.control label {
  display: grid;
  flex: 1 1 96px;
}
.control label.wide {
  flex-basis: 100%;
}
.control :is(input, select, textarea) {
  width: 100%;
  padding: 8px 12px;
  border: 1px solid var(--rule);
  border-radius: 12px;
  font:
    15px/22px system-ui,
    sans-serif;
}
.control .primary {
  background: var(--carbon);
  color: var(--card);
}
.panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px;
}
.panels section {
  display: grid;
  align-content: start;
  gap: 16px;
  padding: 20px;
  border: 1px solid var(--rule);
  border-radius: 20px;
  background: var(--card);
}
table {
  border-collapse: collapse;
}
td {
  padding: 4px 0;
  border-bottom: 1px solid var(--rule);
}
td:last-child {
  color: var(--bronze);
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
summary {
  color: var(--bronze);
  cursor: pointer;
}
output:not(:empty) {
  position: fixed;
  bottom: 20px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 20px;
  background: var(--carbon);
  color: var(--card);
  white-space: pre-line;
  transform: translateX(-50%);
}
output.error {
  background: var(--garnet);
}
