import type { CatalogIndex } from './catalog-index';
import type { SkinMarkets } from './pricing/live-offers';
import type { Offer } from './schemas/store';

export function isUnresolvedSkin(offer: Offer): boolean {
  return offer.type === 'skin' && offer.name === null;
}

/** Completes the offers whose skins the server did not know when it relayed the store. */
export function resolveOffers(
  offers: readonly Offer[],
  catalog: CatalogIndex | undefined,
): Offer[] {
  return offers.map((offer) => {
    const skin = isUnresolvedSkin(offer) && catalog?.findSkin(offer.skinId);
    if (!catalog || !skin) return offer;
    const { id: skinId, name, imageUrl } = skin;
    return { ...offer, skinId, name, imageUrl, tier: catalog.findTier(skin) };
  });
}

export function resolveMarkets(
  markets: SkinMarkets,
  catalog: CatalogIndex | undefined,
): SkinMarkets {
  const { daily, nightMarket, bundles } = markets;
  return {
    ...markets,
    daily: daily && { ...daily, offers: resolveOffers(daily.offers, catalog) },
    nightMarket: nightMarket && {
      ...nightMarket,
      offers: resolveOffers(nightMarket.offers, catalog),
    },
    bundles: bundles?.map((bundle) => ({ ...bundle, items: resolveOffers(bundle.items, catalog) })),
  };
}
