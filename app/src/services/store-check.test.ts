import { DAY_MS, HOUR_MS } from '@vitrine/core';
import { beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/services/api-client';

import { buildOffer, buildSkin, buildSnapshot } from '../../../core/test/builders';
import { createFakeDevice } from '../../test/fakes/fake-device';

const MATCH_TITLE = 'Reaver Vandal is in your store today';

let device;
let runtime;
const listDeliveredTitles = () => device.notifier.listDelivered().map(({ title }) => title);
const runColdCheck = () => device.startRuntime().storeCheck.runInBackground();
const changeSettings = (change) =>
  runtime.stores.alertSettings.updateValue((settings) => ({ ...settings, ...change }));

async function readSavedDays() {
  const { history } = device.startRuntime().getPlayerStores('ava');
  await history.loadDays();
  return history.getState();
}

beforeEach(async () => {
  vi.stubEnv('TZ', 'UTC');
  device = createFakeDevice('2027-01-07T02:00:00Z');
  runtime = device.startRuntime();
  await device.signIn(runtime);
  await device.addWish(runtime, 'reaver-vandal');
});

test('a background run sends no request once today is checked', async () => {
  await runColdCheck();
  const getDailyStore = vi.spyOn(device.api, 'getDailyStore');
  device.time.now += 5 * HOUR_MS;
  await runColdCheck();
  expect(getDailyStore).not.toHaveBeenCalled();
});

test('a failed Night Market request is repeated and delays no daily alert', async () => {
  const getNightMarket = vi
    .spyOn(device.api, 'getNightMarket')
    .mockRejectedValueOnce(new ApiError(503, 'riot_blocked'));
  await expect(runColdCheck()).rejects.toThrow('status=503');
  expect(listDeliveredTitles()).toEqual([MATCH_TITLE]);
  await runColdCheck();
  expect(getNightMarket).toHaveBeenCalledTimes(2);
});

test('a partial reply replaces no full day', async () => {
  const offers = ['a', 'b', 'c', 'd'].map((skinId) => buildOffer({ skinId }));
  device.riot.listDailyOffers = vi
    .fn()
    .mockReturnValueOnce(offers)
    .mockReturnValue(offers.slice(2));
  await runtime.storeCheck.runInForeground();
  await runtime.storeCheck.runInForeground();
  expect(runtime.playerData.getCached('ava', 'daily').value.offers).toHaveLength(4);
  expect((await readSavedDays())[0].offers).toHaveLength(4);
});

test("yesterday's store after the reset does not count as today's check", async () => {
  vi.spyOn(device.api, 'getDailyStore').mockResolvedValueOnce(
    buildSnapshot({ date: '2027-01-06', fetchedAt: '2027-01-07T02:00:00Z' }),
  );
  await runColdCheck();
  expect(listDeliveredTitles()).toEqual([]);
  await runColdCheck();
  expect(listDeliveredTitles()).toEqual([MATCH_TITLE]);
});

test.each([3 * DAY_MS, -3 * DAY_MS])(
  'a device clock that is off by %i ms changes neither date nor alert',
  async (errorMs) => {
    device.time.deviceErrorMs = errorMs;
    await runColdCheck();
    expect(device.notifier.listDelivered()).toMatchObject([
      { title: MATCH_TITLE, body: expect.stringContaining('Ends in 22 hours') },
    ]);
    expect(await readSavedDays()).toMatchObject([{ date: '2027-01-07' }]);
  },
);

test('a skin that the server did not know is matched through the catalog', async () => {
  device.api.getCatalog = async () => ({
    version: '1',
    skins: [buildSkin()],
    tiers: [],
    topUpPacks: [],
    radianitePacks: [],
  });
  device.riot.listDailyOffers = () => [buildOffer({ skinId: 'reaver-vandal-level-1', name: null })];
  await runtime.catalog.refreshCatalog();
  await runtime.storeCheck.runInBackground();
  expect(listDeliveredTitles()).toEqual([MATCH_TITLE]);
});

test('a reminder arrives only on a day without a check', async () => {
  await runColdCheck();
  device.time.now += 2 * DAY_MS;
  expect(device.notifier.listDelivered().slice(1)).toMatchObject([
    { title: "Today's store hasn't been checked", at: Date.parse('2027-01-08T20:00:00Z') },
  ]);
});

test('reminders are scheduled once notifications are permitted', async () => {
  const getPermission = vi.spyOn(device.notifier, 'getPermission').mockResolvedValue('denied');
  await runColdCheck();
  expect(device.notifier.listPending()).toEqual([]);
  getPermission.mockResolvedValue('granted');
  await runColdCheck();
  expect(device.notifier.listPending()).toHaveLength(31);
});

test('turning both alerts off cancels everything pending', async () => {
  await changeSettings({ hasQuietHours: true });
  await runColdCheck();
  await changeSettings({ wishlistMatch: false, tierSummary: false });
  await runColdCheck();
  expect(device.notifier.listPending()).toEqual([]);
});

test('a forced sign-out keeps a match that is waiting for quiet hours to end', async () => {
  await changeSettings({ hasQuietHours: true });
  await runtime.storeCheck.runInForeground();
  device.riot.endedSessions.add('ava');
  device.riot.revokeTokens();
  await Promise.allSettled([runtime.storeCheck.runInForeground()]);
  expect(device.notifier.listPending().map(({ title }) => title)).toEqual([
    MATCH_TITLE,
    'Alerts have stopped',
  ]);
});

test('a full disk is reported and does not hold back the alert', async () => {
  vi.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  await expect(runtime.storeCheck.runInBackground()).rejects.toThrow('Disk is full');
  expect(runtime.storageFault.getState()).toBe('writeFailed');
  expect(listDeliveredTitles()).toEqual([MATCH_TITLE]);
});

test("the open app does not overwrite the background task's alerts", async () => {
  const { alerts } = runtime.getPlayerStores('ava');
  await alerts.loadValue();
  await runColdCheck();
  await runtime.alerts.sendTestAlert();
  expect(alerts.getState().map(({ kind }) => kind)).toEqual(['test', 'match']);
});
