const playerSelect = document.querySelector('#player');
const statusOutput = document.querySelector('#status');

async function sendCommand(name, input) {
  const response = await fetch(`/control/${name}`, {
    method: 'POST',
    body: JSON.stringify({ player: playerSelect.value, ...input }),
    headers: { 'content-type': 'application/json' },
  });
  const { result, message } = await response.json();
  if (!response.ok) throw new Error(message);
  return result;
}

function parseField({ name, type, value }) {
  if (name === 'offers') {
    const lines = value.split('\n').map((line) => line.trim());
    return lines.filter(Boolean).map((skin) => ({ skin }));
  }
  if (value === '') return undefined;
  return type === 'number' ? Number(value) : value;
}

function readForm(form) {
  const fields = [...form.querySelectorAll('[name]')];
  return Object.fromEntries(fields.map((field) => [field.name, parseField(field)]));
}

function renderOffers(table, offers) {
  table.replaceChildren();
  for (const { name, price } of offers) {
    const row = table.insertRow();
    row.insertCell().textContent = name;
    row.insertCell().textContent = price ? `${price.toLocaleString('en')} VP` : 'No price';
  }
  if (offers.length === 0) table.createCaption().textContent = 'No offers';
}

async function renderState() {
  const [time, offers] = await Promise.all([sendCommand('getTime'), sendCommand('getOffers')]);
  document.querySelector('#time').textContent = new Date(time).toUTCString();
  renderOffers(document.querySelector('#daily'), offers.daily);
  renderOffers(document.querySelector('#night-market'), offers.nightMarket);
}

async function runCommand({ form, dataset, textContent }) {
  const input = { ...readForm(form), ...JSON.parse(dataset.input ?? '{}') };
  const result = await sendCommand(dataset.command, input);
  await renderState();
  statusOutput.className = '';
  statusOutput.value = `${textContent}: ${result ?? 'done'}`;
}

function showError(error) {
  statusOutput.className = 'error';
  statusOutput.value = error.message;
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  runCommand(event.submitter).catch(showError);
});
playerSelect.addEventListener('change', () => renderState().catch(showError));
renderState().catch(showError);
