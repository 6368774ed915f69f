import { DAY_MS } from '@vitrine/core';

/** Each rotation repeats from `offsetDays` after the Unix epoch, which was a Thursday. */
const ROTATIONS = {
  daily: { lengthDays: 1, offsetDays: 0 },
  accessories: { lengthDays: 7, offsetDays: 5 },
  nightMarket: { lengthDays: 14, offsetDays: 0 },
  bundles: { lengthDays: 20, offsetDays: 0 },
  act: { lengthDays: 56, offsetDays: 0 },
};
export type Rotation = keyof typeof ROTATIONS;

export function getPeriod(rotation: Rotation, timestamp: number) {
  const lengthMs = ROTATIONS[rotation].lengthDays * DAY_MS;
  const offsetMs = ROTATIONS[rotation].offsetDays * DAY_MS;
  const index = Math.floor((timestamp - offsetMs) / lengthMs);
  const startTime = index * lengthMs + offsetMs;
  return { index, startTime, endTime: startTime + lengthMs };
}
