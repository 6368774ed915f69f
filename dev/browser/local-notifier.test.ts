import { HOUR_MS } from '@vitrine/core';
import { beforeEach, expect, it } from 'vitest';

import { createMovableClock } from '../stand-in/movable-clock';
import { createLocalNotifier } from './local-notifier';

let clock, notifier;

beforeEach(async () => {
  const rows = new Map();
  clock = createMovableClock(0);
  notifier = createLocalNotifier(clock, {
    getItem: (key) => rows.get(key),
    setItem: (key, value) => rows.set(key, value),
  });
  await notifier.requestPermission();
});

const scheduleAt = (timestamp) =>
  notifier.schedule('Title', 'Body', new Date(timestamp), { id: 'a', target: { screen: 'home' } });
const listStatuses = () => notifier.listNotifications().map(({ status }) => status);

it('delivers a notification when the clock reaches its time', async () => {
  await scheduleAt(HOUR_MS);
  expect(listStatuses()).toEqual(['scheduled']);
  clock.advance(HOUR_MS);
  notifier.deliverDueNotifications();
  expect(listStatuses()).toEqual(['delivered']);
});

it('shows one banner for an id that is scheduled twice', async () => {
  await scheduleAt(0);
  await scheduleAt(0);
  expect(notifier.banners.getState()).toHaveLength(1);
});

it('cancels a pending notification', async () => {
  await scheduleAt(HOUR_MS);
  await notifier.cancel('a');
  expect(listStatuses()).toEqual([]);
});

it('discards a due notification without permission', async () => {
  notifier.setPermission('denied');
  await scheduleAt(0);
  expect(listStatuses()).toEqual([]);
});
