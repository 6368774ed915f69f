import type { Availability } from './schemas/catalog';
import type { GameCurrency, ItemType, Offer } from './schemas/store';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const amountFormat = new Intl.NumberFormat('en-US');

export const CURRENCY_NAMES: Record<GameCurrency, string> = {
  premium: 'VP',
  upgrade: 'Radianite',
  accessory: 'Kingdom Credits',
};

export const ITEM_TYPE_NAMES: Record<ItemType, string> = {
  skin: 'Skin',
  buddy: 'Gun buddy',
  spray: 'Spray',
  card: 'Player card',
  title: 'Title',
  flex: 'Flex',
  currency: 'Currency',
  other: 'Item',
};

export const AVAILABILITY_NAMES: Record<Availability, string> = {
  store: 'Store',
  limited: 'Limited',
  bundleOnly: 'Bundle only',
  battlePass: 'Battle pass',
  agentGear: 'Agent gear',
  promo: 'Promotion',
};

export function formatAmount(amount: number): string {
  return amountFormat.format(amount);
}

export function formatPrice(amount: number | null, currency: GameCurrency = 'premium'): string {
  return amount === null ? 'Price unknown' : `${formatAmount(amount)} ${CURRENCY_NAMES[currency]}`;
}

export function formatShortfall(shortfall: number): string {
  return shortfall > 0 ? `${formatAmount(shortfall)} short` : 'Covered';
}

export function formatMoney(amount: number, currency: string): string {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
  return amount.toLocaleString('en-US', { style: 'currency', currency, minimumFractionDigits });
}

export function formatCount(count: number, noun: string): string {
  return `${formatAmount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function getItemName({ name, type }: Pick<Offer, 'name' | 'type'>): string {
  return name ?? `New ${ITEM_TYPE_NAMES[type].toLowerCase()}`;
}

/** Rounds down, so that it never promises more time than is left. */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  if (durationMs >= MINUTE_MS) return formatCount(Math.floor(durationMs / MINUTE_MS), 'minute');
  return 'less than a minute';
}

/** HH:mm:ss below two days, whole days above. */
export function formatCountdown(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return formatDuration(durationMs);
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

/** Such as "1,000 + 3 × 475". */
export function formatPacks(items: readonly { pack: { amount: number }; count: number }[]): string {
  return items
    .map(
      ({ pack, count }) =>
        `${count > 1 ? `${formatAmount(count)} × ` : ''}${formatAmount(pack.amount)}`,
    )
    .join(' + ');
}
