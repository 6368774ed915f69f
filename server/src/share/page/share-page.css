@font-face {
  font-family: 'Instrument Sans';
  font-weight: 400 700;
  font-display: swap;
  src: url('instrument-sans.woff2') format('woff2');
}

.day {
  --page: var(--paper);
  --bar: var(--card);
  --hairline: var(--rule);
  --heading: var(--carbon);
  --text: var(--graphite);
  --caption: var(--pebble);
  --tier: var(--silver);
}

.night {
  --page: var(--carbon);
  --bar: var(--carbon);
  --hairline: var(--slate);
  --heading: var(--card);
  --text: var(--silver);
  --caption: var(--silver);
  --tier: var(--silver);
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.375rem 'Instrument Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
  width: 100%;
  max-width: 480px;
  margin-inline: auto;
  padding: 20px 20px 0;
}

footer {
  padding: 0 20px max(20px, env(safe-area-inset-bottom));
  text-align: center;
  text-wrap: balance;
}

h1 {
  margin-top: 6px;
  color: var(--heading);
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 2.125rem;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

h2 {
  color: var(--heading);
  font-size: 0.875rem;
  font-weight: 500;
  line-height: 1.125rem;
}

.wordmark {
  padding: 15px 20px;
  border-bottom: 1px solid var(--hairline);
  background: var(--bar);
  color: var(--heading);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
  text-indent: 0.3em;
  text-transform: uppercase;
}

.label {
  font-size: 0.6875rem;
  font-weight: 500;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.caption {
  color: var(--caption);
  font-size: 0.8125rem;
  font-weight: 400;
  line-height: 1.125rem;
}

.dateline {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}

.offers {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px 8px;
  margin-block: 16px;
  list-style: none;
}

.offer {
  display: flex;
  flex-direction: column;
}

.picture {
  position: relative;
  display: grid;
  place-items: center;
}

.picture img {
  position: absolute;
  width: 88%;
  height: 56%;
  object-fit: contain;
  rotate: -14deg;
  filter: drop-shadow(0 6px 6px rgb(0 0 0 / 18%));
  overflow: hidden;
}

.emblem,
.picture img::before {
  display: block;
  width: 100%;
  height: 40px;
  background: var(--tier);
  mask: url('icon.svg') center / 40px no-repeat;
}

/* Renders only when the image fails to load, and pushes the browser's own icon out of view. */
.picture img::before {
  content: '';
  height: 100%;
  rotate: 14deg;
}

.price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 6px;
  margin-top: 2px;
  color: var(--heading);
  font-weight: 500;
}

.tier-mark {
  width: 8px;
  height: 8px;
  margin-inline: 1px;
  border-radius: 1px;
  background: var(--tier);
  rotate: 45deg;
}

.discount {
  color: var(--gold);
  font-weight: 600;
}

.day .picture {
  aspect-ratio: 8 / 7;
  margin-bottom: 10px;
  background:
    radial-gradient(
      75% 50% at 50% 105%,
      color-mix(in srgb, var(--tier) 28%, transparent),
      transparent
    ),
    var(--plinth);
}

.night .offers {
  gap: 12px;
}

.night .offer {
  padding: 12px;
  border: 1px solid color-mix(in srgb, var(--tier) 45%, var(--carbon));
  border-radius: 20px;
  background: radial-gradient(70% 55% at 50% 42%, var(--slate), transparent), var(--charcoal);
}

.night .picture {
  flex: 1;
  min-height: 84px;
  margin-bottom: 6px;
}

.night .picture img {
  width: 100%;
  height: 76px;
}

.night .price {
  column-gap: 5px;
  font-size: clamp(0.875rem, 4vw, 0.9375rem);
}

.dock {
  position: sticky;
  bottom: 0;
  margin-inline: -20px;
  padding: 20px 20px max(16px, env(safe-area-inset-bottom));
  background: linear-gradient(transparent, var(--page) 20px);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding-inline: 40px;
  border-radius: 26px;
  background: var(--heading);
  color: var(--page);
  font-weight: 500;
  text-decoration: none;
  transition: scale 250ms ease-out;
}

.button:active {
  scale: 0.98;
}

.button:focus-visible {
  outline: 2px solid var(--heading);
  outline-offset: 3px;
}

.notice {
  --tier: var(--bronze);
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  padding-bottom: 64px;
  text-align: center;
  text-wrap: balance;
}

.notice h1 {
  font-size: 1.25rem;
  line-height: 1.75rem;
}
