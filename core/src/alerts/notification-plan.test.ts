import * as fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime } from '../time';
import { DEFAULT_ALERT_SETTINGS } from './alert-settings';
import { planAlertNotifications, planReminders } from './notification-plan';
import { isQuietTime, moveOutOfQuietHours } from './quiet-hours';

const QUIET_NIGHTS = { ...DEFAULT_ALERT_SETTINGS, hasQuietHours: true };
const MATCH = {
  id: 'match',
  kind: 'match',
  body: '1,775 VP.',
  tierLine: null,
  expiresAt: '2027-01-08T00:00:00Z',
};
const createTime = (isoTime) => ({ deviceNow: Date.parse(isoTime), clockOffsetMs: 0 });

const timeArbitrary = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
const zoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
);
const hourArbitrary = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
const settingsArbitrary = fc
  .tuple(hourArbitrary, hourArbitrary)
  .map(([quietStart, quietEnd]) => ({ ...QUIET_NIGHTS, quietStart, quietEnd }));

beforeEach(() => {
  vi.stubEnv('TZ', 'UTC');
});

test('a delayed match states the time left at its delivery', () => {
  expect(
    planAlertNotifications([MATCH], QUIET_NIGHTS, createTime('2027-01-07T01:00:00Z')),
  ).toMatchObject([
    { deliverAt: Date.parse('2027-01-07T08:00:00Z'), body: '1,775 VP. Ends in 16 hours.' },
  ]);
});

test('a match whose offer ends before quiet hours do is not sent', () => {
  expect(planAlertNotifications([MATCH], QUIET_NIGHTS, createTime('2027-01-07T23:00:00Z'))).toEqual(
    [],
  );
});

test('quiet hours end when daylight saving skips their end', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const deliverAt = moveOutOfQuietHours(
    Date.parse('2027-03-27T23:00:00Z'),
    { ...QUIET_NIGHTS, quietEnd: '02:30' },
    'later',
  );
  expect(toIsoTime(deliverAt)).toBe('2027-03-28T01:00:00.000Z');
});

test('a delay ends at the first minute outside quiet hours', () => {
  fc.assert(
    fc.property(zoneArbitrary, settingsArbitrary, timeArbitrary, (zone, settings, now) => {
      vi.stubEnv('TZ', zone);
      fc.pre(isQuietTime(now, settings));
      const deliverAt = moveOutOfQuietHours(now, settings, 'later');
      expect([
        isQuietTime(deliverAt - MINUTE_MS, settings),
        isQuietTime(deliverAt, settings),
      ]).toEqual([true, false]);
    }),
  );
});

test('every reminder is on its own store day, an hour or more before the reset, outside quiet hours', () => {
  fc.assert(
    fc.property(zoneArbitrary, settingsArbitrary, timeArbitrary, (zone, settings, deviceNow) => {
      vi.stubEnv('TZ', zone);
      const reminders = planReminders(undefined, settings, { deviceNow, clockOffsetMs: 0 });
      const isValid = ({ deliverAt, expiresAt }) =>
        deliverAt >= expiresAt - DAY_MS &&
        deliverAt <= expiresAt - HOUR_MS &&
        !isQuietTime(deliverAt, settings);
      expect(reminders.filter((reminder) => !isValid(reminder))).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('reminders start with the first unchecked day and cover a month', () => {
  const ids = planReminders(
    '2027-01-08T00:00:00Z',
    DEFAULT_ALERT_SETTINGS,
    createTime('2027-01-07T01:00:00Z'),
  ).map(({ id }) => id);
  expect([ids.at(0), ids.at(-1)]).toEqual(['reminder:2027-01-08', 'reminder:2027-02-07']);
});
