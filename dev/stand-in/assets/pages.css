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
