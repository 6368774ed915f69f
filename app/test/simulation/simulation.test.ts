import { mergeSavedDay, planAlertNotifications } from '@vitrine/core';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { simulateDays } from './simulate-days';

// The real rules, wrapped so that a test can break one.
vi.mock('@vitrine/core', async (importOriginal) => {
  const core = await importOriginal();
  return {
    ...core,
    mergeSavedDay: vi.fn(core.mergeSavedDay),
    planAlertNotifications: vi.fn(core.planAlertNotifications),
  };
});
const realRules = await vi.importActual('@vitrine/core');

afterEach(() => {
  vi.resetAllMocks();
  vi.unstubAllEnvs();
});

test.each([1, 2, 3, 4, 5])(
  'a year of faults loses no alert, day or session (seed %i)',
  { timeout: 240_000 },
  async (seed) => {
    const { violations, faultCounts, savedDayCount, expectedAlertCount } = await simulateDays(
      seed,
      365,
    );

    expect(violations).toEqual({
      missedAlerts: [],
      doubledAlerts: [],
      quietHourNotifications: [],
      wrongDays: [],
      wrongSignOutTimes: [],
    });
    expect(savedDayCount).toBeGreaterThan(300);
    expect(expectedAlertCount).toBeGreaterThan(200);
    expect(Object.values(faultCounts).filter((count) => count >= 5)).toHaveLength(8);
  },
);

describe('the simulation detects a broken rule', () => {
  test('ignored quiet hours', async () => {
    planAlertNotifications.mockImplementation((alerts, settings, time) =>
      realRules.planAlertNotifications(alerts, { ...settings, hasQuietHours: false }, time),
    );
    expect((await simulateDays(1, 30)).violations.quietHourNotifications).not.toEqual([]);
  });

  test('unstable notification ids', async () => {
    planAlertNotifications.mockImplementation((...args) =>
      realRules
        .planAlertNotifications(...args)
        .map((planned) => ({ ...planned, id: planned.id + planned.deliverAt })),
    );
    expect((await simulateDays(1, 30)).violations.doubledAlerts).not.toEqual([]);
  });

  test('one notification for several matches', async () => {
    planAlertNotifications.mockImplementation((...args) =>
      realRules.planAlertNotifications(...args).slice(0, 1),
    );
    expect((await simulateDays(1, 30)).violations.missedAlerts).not.toEqual([]);
  });

  test('a day that overwrites its month', async () => {
    mergeSavedDay.mockImplementation((_days, day) => [day]);
    expect((await simulateDays(1, 30)).violations.wrongDays).not.toEqual([]);
  });
});
