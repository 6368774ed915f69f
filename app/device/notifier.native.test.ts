import { HOUR_MS } from '@vitrine/core';
import { Platform } from 'react-native';

import { notificationCenter } from '../test/native/fakes/notifications';
import { createNotifier } from './notifier';

const TARGET = { screen: 'skin', skinId: 'reaver-vandal' } as const;
const REQUEST = { identifier: 'match', content: { data: { target: TARGET } } };

const notifier = createNotifier();

function scheduleMatch(timestamp: number) {
  return notifier.schedule('Reaver Vandal', '1,775 VP', new Date(timestamp), {
    id: 'match',
    target: TARGET,
  });
}

describe('permission', () => {
  test.each(['undetermined', 'granted', 'denied'])('reports %s', async (permission) => {
    notificationCenter.permission = permission;
    await expect(notifier.getPermission()).resolves.toBe(permission);
  });

  test.each(['granted', 'denied'])('resolves a prompt that was %s', async (answer) => {
    notificationCenter.promptAnswer = answer;
    await expect(notifier.requestPermission()).resolves.toBe(answer);
  });

  test('has no push token', async () => {
    await expect(notifier.getToken()).resolves.toBeNull();
  });
});

describe('scheduling', () => {
  test.each([-HOUR_MS, 0, 900])('presents immediately at an offset of %i ms', async (offsetMs) => {
    await scheduleMatch(Date.now() + offsetMs);
    expect(notificationCenter.presented).toMatchObject([
      {
        identifier: 'match',
        content: { title: 'Reaver Vandal', body: '1,775 VP', data: { target: TARGET } },
      },
    ]);
  });

  test('keeps a future notification pending until its time', async () => {
    const timestamp = Date.now() + HOUR_MS;
    await scheduleMatch(timestamp);
    expect(notificationCenter.presented).toEqual([]);
    expect(notificationCenter.pending.get('match').trigger).toMatchObject({ timestamp });
  });

  test('uses a channel on Android only', async () => {
    const expectedChannelId = Platform.select({ android: 'store-alerts' });
    await scheduleMatch(Date.now());
    const [createdChannelId] = notificationCenter.channels.keys();
    expect(createdChannelId).toBe(expectedChannelId);
    expect(notificationCenter.presented[0].trigger?.channelId).toBe(expectedChannelId);
  });

  test('does not present the same id twice', async () => {
    await scheduleMatch(Date.now());
    await scheduleMatch(Date.now());
    expect(notificationCenter.presented).toHaveLength(1);
  });

  test('replaces a pending notification with an immediate one', async () => {
    await scheduleMatch(Date.now() + HOUR_MS);
    await scheduleMatch(Date.now());
    expect(notificationCenter.pending.size).toBe(0);
    expect(notificationCenter.presented).toHaveLength(1);
  });

  test('rejects when scheduling fails although the permission is granted', async () => {
    notificationCenter.permission = 'granted';
    notificationCenter.schedulingError = new Error('Failed to schedule');
    await expect(scheduleMatch(Date.now())).rejects.toThrow('Failed to schedule');
  });

  test('ignores a scheduling failure while the permission is denied', async () => {
    notificationCenter.permission = 'denied';
    notificationCenter.schedulingError = new Error('Not authorized');
    await expect(scheduleMatch(Date.now())).resolves.toBeUndefined();
  });

  test('cancels a pending notification', async () => {
    await scheduleMatch(Date.now() + HOUR_MS);
    await notifier.cancel('match');
    expect(notificationCenter.pending.size).toBe(0);
  });

  test('shows a notification that arrives in the foreground', async () => {
    await expect(notificationCenter.receiveInForeground(REQUEST)).resolves.toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('taps', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  afterEach(() => unsubscribe());

  test('reports a tap while the app runs', () => {
    unsubscribe = notifier.subscribeToTaps(listener);
    notificationCenter.tapNotification(REQUEST);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('reports the launch tap once when its event also arrives', () => {
    notificationCenter.tapNotification(REQUEST);
    unsubscribe = notifier.subscribeToTaps(listener);
    notificationCenter.emitTapEvent(REQUEST);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('does not replay a tap to a later subscriber', () => {
    notificationCenter.tapNotification(REQUEST);
    notifier.subscribeToTaps(jest.fn())();
    unsubscribe = notifier.subscribeToTaps(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a tap with an invalid target', () => {
    unsubscribe = notifier.subscribeToTaps(listener);
    notificationCenter.tapNotification({ content: { data: { target: { screen: 'skin' } } } });
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    unsubscribe = notifier.subscribeToTaps(listener);
    unsubscribe();
    notificationCenter.tapNotification(REQUEST);
    expect(listener).not.toHaveBeenCalled();
  });
});
