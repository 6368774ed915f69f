import type { Bundle, Market, Offer, StoreSnapshot } from '../schemas/store';
import { hasPassed } from '../time';

/** A player's markets that sell skins. A market that was never loaded is undefined. */
export interface SkinMarkets {
  daily?: StoreSnapshot;
  nightMarket?: Market;
  bundles?: Bundle[];
  revealedOfferIds: readonly string[];
}

export interface LiveOffer extends Offer {
  endsAt: string;
  bundle: Bundle | null;
}

export function applyReveals(
  offers: readonly Offer[],
  revealedOfferIds: readonly string[],
): Offer[] {
  return offers.map((offer) => ({ ...offer, revealed: revealedOfferIds.includes(offer.id) }));
}

/** Lists the skin offers that have not ended, sealed cards included. */
export function listLiveOffers(markets: SkinMarkets, now: number): LiveOffer[] {
  const { daily, nightMarket, bundles = [], revealedOfferIds } = markets;
  const groups = [
    { offers: daily?.offers ?? [], endsAt: daily?.resetAt, bundle: null },
    {
      offers: applyReveals(nightMarket?.offers ?? [], revealedOfferIds),
      endsAt: nightMarket?.endsAt,
      bundle: null,
    },
    ...bundles.map((bundle) => ({ offers: bundle.items, endsAt: bundle.endsAt, bundle })),
  ];
  return groups.flatMap(({ offers, endsAt, bundle }) => {
    if (!endsAt || hasPassed(endsAt, now)) return [];
    return offers
      .filter((offer) => offer.type === 'skin')
      .map((offer) => ({ ...offer, endsAt, bundle }));
  });
}

/** What the player pays to get the skin through this offer. */
export function getPayablePrice(offer: LiveOffer): number | null {
  return offer.bundle?.wholesaleOnly ? offer.bundle.price : offer.price;
}

/** Maps each skin id to its cheapest live offer. Sealed cards are left out. */
export function findBestOffers(markets: SkinMarkets, now: number): Map<string, LiveOffer> {
  const getSortPrice = (offer: LiveOffer) => getPayablePrice(offer) ?? Infinity;
  const bestOffers = new Map<string, LiveOffer>();
  for (const offer of listLiveOffers(markets, now)) {
    if (!offer.revealed) continue;
    const best = bestOffers.get(offer.skinId);
    if (!best || getSortPrice(offer) < getSortPrice(best)) bestOffers.set(offer.skinId, offer);
  }
  return bestOffers;
}

/** Completes "… in", as in "Reaver Vandal is in your Night Market". */
export function describeOfferSource(offer: LiveOffer): string {
  if (offer.bundle) return 'a bundle now';
  return offer.kind === 'discount' ? 'your Night Market' : 'your store today';
}
