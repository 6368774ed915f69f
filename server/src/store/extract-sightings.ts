import type { SeenPrice, Sightings } from '../catalog/records';
import type { Storefront, StorefrontOffer } from './storefront';

function toSeenPrices(
  offer: StorefrontOffer,
  price: number | null,
  isBundleOnly: boolean,
): SeenPrice[] {
  const isSkinForVp = offer.item.type === 'skin' && offer.currency === 'premium';
  // A price of 0 is a gift, and says nothing of what the skin costs.
  return isSkinForVp && price ? [{ levelId: offer.item.itemId, price, isBundleOnly }] : [];
}

/** Returns the full prices in `storefront`, one for each skin. Discounts are never learned. */
export function extractSightings({
  daily,
  discount,
  bundles,
  radianitePacks,
}: Storefront): Sightings {
  const bundleOnlyPrices = bundles
    .filter((bundle) => bundle.wholesaleOnly && bundle.isPriceExact)
    .flatMap((bundle) => bundle.offers.flatMap((offer) => toSeenPrices(offer, bundle.price, true)));

  const singleOffers = [
    ...bundles.filter((bundle) => !bundle.wholesaleOnly).flatMap((bundle) => bundle.offers),
    ...discount.offers,
    ...daily.offers,
  ];
  const singlePrices = singleOffers.flatMap((offer) =>
    toSeenPrices(offer, offer.kind === 'discount' ? offer.originalPrice : offer.price, false),
  );

  // Single prices come last, since a skin that is also sold singly is not bundle-only.
  const pricesByLevelId = new Map(
    [...bundleOnlyPrices, ...singlePrices].map((seen) => [seen.levelId, seen]),
  );
  return { prices: [...pricesByLevelId.values()], radianitePacks };
}
