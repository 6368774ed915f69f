import { BackgroundTaskResult } from 'expo-background-task';

import {
  addToWishlist,
  closeApp,
  expectText,
  launchApp,
  launchAsPlayer,
  openTab,
} from './app-driver';
import { control, syncDeviceClock } from './backend';
import { connectivity } from './fakes/connectivity';
import { API_URL, constantsModule } from './fakes/constants';
import { cookieStores } from './fakes/cookie-stores';
import { handleHttpRequest } from './fakes/http';
import { keychain } from './fakes/keychain';
import { notificationCenter } from './fakes/notifications';
import { taskScheduler } from './fakes/task-scheduler';

/** Evaluates the entry in an empty module registry, as a new process does. Mounts nothing. */
function loadReleaseEntry() {
  taskScheduler.disconnectRuntimes();
  let appRegistry;
  jest.isolateModules(() => {
    jest.requireActual('../../index');
    appRegistry = jest.requireActual('react-native').AppRegistry;
  });
  return appRegistry;
}

afterEach(() => {
  constantsModule.manifest.extra.apiUrl = API_URL;
});

test('registers the root component', () => {
  expect(loadReleaseEntry().getAppKeys()).toContain('main');
});

test.each(['http://vitrine.example', 'https://', undefined])('refuses the API URL %s', (apiUrl) => {
  constantsModule.manifest.extra.apiUrl = apiUrl;
  expect(loadReleaseEntry).toThrow('VITRINE_API_URL must be');
});

describe('a cold background run on a locked phone, after the reset', () => {
  beforeEach(async () => {
    await control.setDailyStore('Ava', [{ skin: 'Reaver Vandal' }]);
    await launchAsPlayer('Ava');
    await addToWishlist('Sakura Vandal');
    await closeApp();

    await control.nextDay();
    await control.putInDailyStore('Ava', 'Sakura Vandal');
    await control.expireTokens('Ava');
    await syncDeviceClock();
    notificationCenter.presented = [];
    cookieStores.reset();
    keychain.isLocked = true;
    loadReleaseEntry();
  });

  test('acceptance check 7, Wishlist alert: names the skin and counts one appearance', async () => {
    await expect(taskScheduler.runTask()).resolves.toBe(BackgroundTaskResult.Success);
    expect(notificationCenter.presented).toMatchObject([
      { content: { title: expect.stringContaining('Sakura Vandal') } },
    ]);

    // Offline, the count can only come from what the background run saved.
    connectivity.setConnected(false);
    launchApp();
    await openTab('Wishlist');
    await expectText(/seen once/i);
  });

  test('renews the expired token with one cookie reauth', async () => {
    const initialCallCount = await control.countCalls('authorize');
    await taskScheduler.runTask();
    await expect(control.countCalls('authorize')).resolves.toBe(initialCallCount + 1);
  });

  test('sends no request and no notification on a second run', async () => {
    await taskScheduler.runTask();
    notificationCenter.presented = [];
    handleHttpRequest.mockClear();
    loadReleaseEntry();
    await expect(taskScheduler.runTask()).resolves.toBe(BackgroundTaskResult.Success);
    expect(handleHttpRequest).not.toHaveBeenCalled();
    expect(notificationCenter.presented).toEqual([]);
  });

  test('fails while offline and alerts on the next run', async () => {
    connectivity.setConnected(false);
    await expect(taskScheduler.runTask()).resolves.toBe(BackgroundTaskResult.Failed);
    connectivity.setConnected(true);
    await taskScheduler.runTask();
    expect(notificationCenter.presented).toHaveLength(1);
  });
});
