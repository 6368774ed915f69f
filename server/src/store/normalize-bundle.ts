import { CURRENCY_IDS } from '../riot/ids';
import { bundleItemOffersSchema, type RiotBundle } from '../riot/storefront-schema';
import { normalizeOffer, readAmount } from './normalize-offer';
import type { StorefrontBundle, StorefrontOffer } from './storefront';

/** One row of a bundle. `offer` is null when the item is malformed. */
interface BundleLine {
  offer: StorefrontOffer | null;
  basePrice: number | null;
  discountedPrice: number | null;
}

function readItems(bundle: RiotBundle): BundleLine[] {
  return bundle.Items.map(({ Item, BasePrice, DiscountedPrice, CurrencyID }) => {
    const currencyId = CurrencyID ?? bundle.CurrencyID ?? CURRENCY_IDS.premium;
    const offer =
      Item &&
      normalizeOffer(
        {
          OfferID: null,
          Cost: { [currencyId]: BasePrice },
          Rewards: [{ ...Item, Quantity: Item.Amount }],
        },
        'bundleItem',
      );
    return { offer, basePrice: BasePrice, discountedPrice: DiscountedPrice };
  });
}

function readItemOffers(bundle: RiotBundle): BundleLine[] {
  return bundleItemOffersSchema.parse(bundle.ItemOffers).map(({ Offer, DiscountedCost }) => {
    const offer = normalizeOffer(Offer, 'bundleItem');
    return {
      offer,
      basePrice: offer.price,
      discountedPrice: readAmount(DiscountedCost, offer.currency),
    };
  });
}

function sumPrices(prices: (number | null)[]): number {
  return prices.reduce<number>((total, price) => total + (price ?? 0), 0);
}

/** Returns null for a bundle with no id, or with neither items nor a total. */
export function normalizeBundle(bundle: RiotBundle, endsAt: string): StorefrontBundle | null {
  const id = bundle.ID ?? bundle.DataAssetID;
  const lines = bundle.Items.length > 0 ? readItems(bundle) : readItemOffers(bundle);
  const total = readAmount(bundle.TotalDiscountedCost, 'premium');
  if (!id || (lines.length === 0 && total === null)) return null;

  return {
    id,
    assetId: bundle.DataAssetID,
    price: total ?? sumPrices(lines.map((line) => line.discountedPrice ?? line.basePrice)),
    isPriceExact: total !== null || lines.every((line) => line.discountedPrice !== null),
    originalPrice:
      readAmount(bundle.TotalBaseCost, 'premium') ?? sumPrices(lines.map((line) => line.basePrice)),
    wholesaleOnly: bundle.WholesaleOnly,
    offers: lines.flatMap(({ offer, discountedPrice }) =>
      offer ? { ...offer, id: `${id}:${offer.id}`, priceInBundle: discountedPrice } : [],
    ),
    endsAt,
  };
}
