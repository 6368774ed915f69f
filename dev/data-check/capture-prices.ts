// An independent reading of a storefront capture, to which the server's reading is compared.

type Cost = Record<string, number>;

interface CapturedOffer {
  Cost: Cost;
  Rewards: [{ ItemID: string; Quantity: number }];
}

interface CapturedBundle {
  ID: string;
  Items: { Item: { ItemID: string }; BasePrice: number; DiscountedPrice: number }[];
  TotalDiscountedCost?: Cost | null;
}

export interface Capture {
  SkinsPanelLayout?: { SingleItemOffers: string[]; SingleItemStoreOffers?: CapturedOffer[] | null };
  BonusStore?: {
    BonusStoreOffers: { Offer: CapturedOffer; DiscountCosts: Cost; DiscountPercent: number }[];
  };
  FeaturedBundle?: { Bundles: CapturedBundle[] };
  AccessoryStore?: { AccessoryStoreOffers: { Offer: CapturedOffer }[] | null };
  UpgradeCurrencyStore?: { UpgradeCurrencyOffers: { Offer: CapturedOffer }[] };
}

/** A market, the id of something in it, and its figures. */
export type PriceLine = [market: string, id: string | number, ...figures: (number | null)[]];

type SkinFinder = (itemId: string) => { id: string; basePrice: number | null } | undefined;

const readCost = (cost?: Cost | null) => Object.values(cost ?? {})[0] ?? null;

export function listCapturedPrices(capture: Capture, findSkin: SkinFinder): PriceLine[] {
  const { SkinsPanelLayout, BonusStore, FeaturedBundle, AccessoryStore, UpgradeCurrencyStore } =
    capture;
  const resolveId = (itemId: string) => findSkin(itemId)?.id ?? itemId;
  const lines: PriceLine[] = [];

  for (const id of SkinsPanelLayout?.SingleItemOffers ?? []) {
    const offer = SkinsPanelLayout?.SingleItemStoreOffers?.find(
      ({ Rewards }) => Rewards[0].ItemID === id,
    );
    lines.push(['daily', resolveId(id), readCost(offer?.Cost) ?? findSkin(id)?.basePrice ?? null]);
  }
  for (const { Offer, DiscountCosts, DiscountPercent } of BonusStore?.BonusStoreOffers ?? []) {
    const id = resolveId(Offer.Rewards[0].ItemID);
    lines.push(['discount', id, readCost(DiscountCosts), readCost(Offer.Cost), DiscountPercent]);
  }
  for (const { ID, Items, TotalDiscountedCost } of FeaturedBundle?.Bundles ?? []) {
    const itemTotal = Items.reduce((total, item) => total + item.DiscountedPrice, 0);
    lines.push(['bundle', ID, readCost(TotalDiscountedCost) ?? itemTotal]);
    for (const { Item, BasePrice, DiscountedPrice } of Items) {
      lines.push([ID, resolveId(Item.ItemID), BasePrice, DiscountedPrice]);
    }
  }
  for (const { Offer } of AccessoryStore?.AccessoryStoreOffers ?? []) {
    lines.push(['accessory', resolveId(Offer.Rewards[0].ItemID), readCost(Offer.Cost)]);
  }
  for (const { Offer } of UpgradeCurrencyStore?.UpgradeCurrencyOffers ?? []) {
    lines.push(['radianite', Offer.Rewards[0].Quantity, readCost(Offer.Cost)]);
  }
  return lines;
}
