import { formatPrice, getItemName } from '../format';
import {
  describeOfferSource,
  getPayablePrice,
  listLiveOffers,
  type LiveOffer,
  type SkinMarkets,
} from '../pricing/live-offers';
import type { Offer } from '../schemas/store';
import { hasPassed } from '../time';
import type { Alert, AlertDraft } from './alert';
import type { AlertSettings } from './alert-settings';

interface StoreAlertInput {
  playerId: string;
  markets: SkinMarkets;
  wishedSkinIds: ReadonlySet<string>;
  settings: AlertSettings;
  existingAlerts: readonly Alert[];
  now: number;
}

function describeTiers(offers: readonly Offer[]): string {
  const countsByTier = new Map<string, number>();
  for (const { tier } of [...offers].sort((a, b) => (b.tier?.rank ?? 0) - (a.tier?.rank ?? 0))) {
    const name = tier?.name ?? 'new';
    countsByTier.set(name, (countsByTier.get(name) ?? 0) + 1);
  }
  return `Today: ${[...countsByTier].map(([name, count]) => `${count} ${name}`).join(', ')}.`;
}

function describePrice(offer: LiveOffer): string {
  const price = formatPrice(getPayablePrice(offer));
  if (offer.bundle?.wholesaleOnly) return `${price} for the whole bundle.`;
  return offer.discountPercent ? `${price}, ${offer.discountPercent}% off.` : `${price}.`;
}

/** Identifies the player, market and period. The end's date is stable against countdown drift. */
function createPeriodId(playerId: string, kind: Offer['kind'], endsAt: string): string {
  return `${playerId}:${kind}:${endsAt.slice(0, 10)}`;
}

function draftMatch(playerId: string, offer: LiveOffer, tierLine: string | null): AlertDraft {
  // A Night Market id names the card, because the skin's id would give a sealed card away.
  const subjectId = offer.kind === 'discount' ? offer.id : offer.skinId;
  const draft = {
    id: `${createPeriodId(playerId, offer.kind, offer.endsAt)}:${subjectId}`,
    kind: 'match',
    tierLine: offer.kind === 'daily' ? tierLine : null,
    expiresAt: offer.endsAt,
  } as const;
  if (!offer.revealed) {
    const title = 'A wished skin is in your Night Market';
    return {
      ...draft,
      title,
      body: 'Open your cards to find it.',
      target: { screen: 'nightMarket' },
    };
  }
  return {
    ...draft,
    title: `${getItemName(offer)} is in ${describeOfferSource(offer)}`,
    body: describePrice(offer),
    target: { screen: 'skin', skinId: offer.skinId },
  };
}

/** Drafts every alert that the markets call for now. `mergeAlerts` drops those already sent. */
export function draftStoreAlerts(input: StoreAlertInput): AlertDraft[] {
  const { playerId, markets, wishedSkinIds, settings, existingAlerts, now } = input;
  const { daily } = markets;
  const hasTiers =
    settings.tierSummary && daily && daily.offers.length > 0 && !hasPassed(daily.resetAt, now);
  const tierLine = hasTiers ? describeTiers(daily.offers) : null;

  const matches = listLiveOffers(markets, now)
    .filter((offer) => settings.wishlistMatch && wishedSkinIds.has(offer.skinId))
    .map((offer) => draftMatch(playerId, offer, tierLine));
  if (!daily || !tierLine) return matches;

  const periodId = createPeriodId(playerId, 'daily', daily.resetAt);
  if ([...matches, ...existingAlerts].some(({ id }) => id.startsWith(periodId))) return matches;
  const summary: AlertDraft = {
    id: `${periodId}:summary`,
    kind: 'summary',
    title: 'Your new store is in',
    body: tierLine,
    tierLine: null,
    target: { screen: 'home' },
    expiresAt: daily.resetAt,
  };
  return [...matches, summary];
}
