import { DAY_MS, MINUTE_MS } from '@vitrine/core';
import { vi } from 'vitest';

import { createFakeDevice } from '../fakes/fake-device';
import { createAudit } from './audit';
import { startFaultyProcess } from './faulty-process';
import { createRandom, generateMarkets, SKIN_IDS } from './generate-markets';

const PLAYER_IDS = ['ava', 'ben'];
const WISHED_SKIN_IDS = SKIN_IDS.slice(0, 8);
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'America/New_York',
  'Pacific/Auckland',
  'Asia/Kathmandu',
];

async function readSavedDays(runtime) {
  const savedDays = new Map();
  for (const playerId of PLAYER_IDS) {
    const { history } = runtime.getPlayerStores(playerId);
    await history.loadDays();
    for (const { date, offers } of history.getState())
      savedDays.set(
        `${playerId} ${date}`,
        offers.map(({ skinId }) => skinId),
      );
  }
  return savedDays;
}

/** Runs the real check, session and storage code on one phone with two accounts. */
export async function simulateDays(seed: number, dayCount: number) {
  const random = createRandom(seed);
  const device = createFakeDevice('2027-01-01T00:00:00Z');
  const { time } = device;
  const audit = createAudit(WISHED_SKIN_IDS, time);
  const faultCounts = { doubledWakeUp: 0, timeZoneChange: 0, accountSwitch: 0 };
  const startProcess = () =>
    startFaultyProcess({ device, random, faultCounts, onWrite: audit.recordWrite });
  const wrongSignOutTimes = [];
  let playerId = PLAYER_IDS[0];

  vi.stubEnv('TZ', TIME_ZONES[seed % TIME_ZONES.length]);
  Object.assign(device.riot, generateMarkets(seed, time));
  const setupRuntime = device.startRuntime();
  await device.signIn(setupRuntime, playerId);
  await setupRuntime.stores.alertSettings.updateValue((settings) => ({
    ...settings,
    hasQuietHours: true,
  }));
  for (const skinId of WISHED_SKIN_IDS) await device.addWish(setupRuntime, skinId);
  let process = startProcess();

  /** Resolves to whether the check ran to its end with a working notifier. */
  async function wakeUp() {
    if (process.isKilled || random() < 0.5) process = startProcess();
    process.hasNotifierFailed = false;
    const { storeCheck } = process.runtime;
    const isDoubled = random() < 0.2;
    if (isDoubled) faultCounts.doubledWakeUp += 1;
    await Promise.allSettled([
      storeCheck.runInBackground(),
      isDoubled && storeCheck.runInForeground(),
    ]);

    if (JSON.parse(device.storage.rows.get('account')).data.status !== 'signedIn')
      wrongSignOutTimes.push(time.now);
    if (process.isKilled || process.hasNotifierFailed) return false;
    audit.recordCompleteCheck(playerId);
    // From here on, only the app's own records prevent a second notification.
    device.notifier.clearTray();
    return true;
  }

  /** A scheduled notification keeps its instant until the app next runs, so a check follows. */
  async function changeTimeZone() {
    faultCounts.timeZoneChange += 1;
    device.notifier.deliverDue();
    vi.stubEnv('TZ', TIME_ZONES[Math.floor(random() * TIME_ZONES.length)]);
    let isComplete = false;
    while (!isComplete) isComplete = await wakeUp();
  }

  async function switchAccount() {
    faultCounts.accountSwitch += 1;
    const runtime = device.startRuntime();
    await runtime.storeCheck.reconcileState();
    await runtime.session.signOut();
    await runtime.storeCheck.reconcileState();
    audit.recordSignOut();
    playerId = PLAYER_IDS.find((id) => id !== playerId);
    await device.signIn(runtime, playerId);
    process = startProcess();
  }

  const endTime = time.now + dayCount * DAY_MS;
  while (time.now < endTime) {
    const skipsWakeUps = random() < 0.02;
    time.now += Math.ceil(random() * (skipsWakeUps ? 72 : 7) * 60) * MINUTE_MS;
    if (random() < 0.008) await changeTimeZone();
    if (random() < 0.012) await switchAccount();
    await wakeUp();
  }

  const finalRuntime = device.startRuntime();
  await finalRuntime.storeCheck.reconcileState();
  time.now += DAY_MS;
  const savedDays = await readSavedDays(finalRuntime);
  return {
    violations: {
      ...audit.findViolations(device.notifier.listDelivered(), savedDays),
      wrongSignOutTimes,
    },
    faultCounts,
    savedDayCount: savedDays.size,
    expectedAlertCount: audit.expectedAlerts.size,
  };
}
