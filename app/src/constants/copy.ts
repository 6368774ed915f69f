import type { Availability, PriceSource } from '@vitrine/core';

export const UNOFFICIAL_NOTICE =
  'Vitrine is unofficial and not endorsed by Riot Games. It only reads your account, through endpoints that Riot has not approved for this. It sells nothing and grants no items or currency.';

export const CONNECTION_ADVICE = 'Check your connection and try again.';

export const PRICE_SOURCE_NOTES: Record<PriceSource, string> = {
  seen: 'This price was seen in a real Riot store.',
  listed: "This price is from Vitrine's price book.",
  rule: "This price follows its collection's tier.",
};

/** How a skin that cannot come to the daily store is got. */
export const AVAILABILITY_NOTES: Record<Exclude<Availability, 'store'>, string> = {
  limited: 'Sold for a limited time only.',
  bundleOnly: "Sold only with its bundle, so the price is the whole bundle's.",
  battlePass: 'A battle pass reward, not sold for VP.',
  agentGear: "Unlocked through an agent's gear, not sold for VP.",
  promo: 'Given out in a promotion, not sold for VP.',
};
