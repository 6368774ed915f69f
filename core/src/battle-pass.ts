import type { BattlePass } from './schemas/player';
import { DAY_MS } from './time';

/** The last day counts as a whole one, so the result never exceeds `remainingXp`. */
export function computeDailyXp({ remainingXp, endsAt }: BattlePass, now: number): number {
  const daysLeft = Math.max(1, (Date.parse(endsAt) - now) / DAY_MS);
  return Math.ceil(remainingXp / daysLeft);
}
