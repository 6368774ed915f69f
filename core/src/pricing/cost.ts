import { AVAILABILITY_NAMES, formatPrice } from '../format';
import type { Skin, SkinLevel, SkinVariant } from '../schemas/catalog';
import { findVariant, getTopLevelIndex, normalizeSelection, type Selection } from '../selection';
import { describeOfferSource, getPayablePrice, type LiveOffer } from './live-offers';

const BUNDLE_LABEL = 'Whole bundle';

/** What is particular to one player. Both members are empty for a guest. */
export interface PricingContext {
  bestOffers: ReadonlyMap<string, LiveOffer>;
  /** Level and variant ids. */
  ownedIds: ReadonlySet<string>;
}

/** VP and Radianite. */
export interface Cost {
  premium: number;
  upgrade: number;
}

export interface CostLine {
  /** Lines that one purchase settles have the same id. */
  purchaseId: string;
  label: string;
  detail: string | null;
  currency: keyof Cost;
  /** Null when the skin is not sold for VP. */
  price: number | null;
  isOwned: boolean;
}

/** The skin's line, then one for each upgrade. */
export type CostLines = [CostLine, ...CostLine[]];

export function isSkinOwned(skin: Skin, { ownedIds }: PricingContext): boolean {
  return skin.levels[0] !== undefined && ownedIds.has(skin.levels[0].id);
}

export function priceSkin(skin: Skin, context: PricingContext): CostLine {
  const offer = context.bestOffers.get(skin.id);
  const isOwned = isSkinOwned(skin, context);
  const line = { purchaseId: skin.id, label: 'Skin', currency: 'premium', isOwned } as const;
  const bundleLine = { ...line, label: BUNDLE_LABEL };

  if (offer && !isOwned) {
    const price = getPayablePrice(offer) ?? skin.basePrice;
    const detail = `in ${describeOfferSource(offer)}`;
    return offer.bundle?.wholesaleOnly
      ? { ...bundleLine, purchaseId: offer.bundle.id, detail: 'on sale now', price }
      : { ...line, detail, price };
  }
  if (skin.availability === 'bundleOnly' && !isOwned) {
    const purchaseId = `${skin.collectionId}:${skin.basePrice}`;
    return { ...bundleLine, purchaseId, detail: null, price: skin.basePrice };
  }
  const detail = skin.basePrice === null ? AVAILABILITY_NAMES[skin.availability] : null;
  return { ...line, detail, price: skin.basePrice };
}

function itemizeParts(
  skin: Skin,
  levelIndex: number,
  variants: readonly SkinVariant[],
  context: PricingContext,
): CostLines {
  const priceUpgrade = (
    upgrade: SkinLevel | SkinVariant,
    label: string,
    detail: string | null,
  ): CostLine => ({
    purchaseId: upgrade.id,
    label,
    detail,
    currency: 'upgrade',
    price: upgrade.upgradeCost,
    isOwned: context.ownedIds.has(upgrade.id),
  });
  return [
    priceSkin(skin, context),
    ...skin.levels
      .slice(1, levelIndex)
      .map((level) => priceUpgrade(level, `Level ${level.index}`, level.feature)),
    ...variants.map((variant) => priceUpgrade(variant, 'Variant', variant.name)),
  ];
}

export function itemizeCost(skin: Skin, requested: Selection, context: PricingContext): CostLines {
  const selection = normalizeSelection(skin, requested);
  const variant = findVariant(skin, selection);
  return itemizeParts(skin, selection.levelIndex, variant ? [variant] : [], context);
}

/** Prices the skin with every level and every variant. */
export function itemizeFullCost(skin: Skin, context: PricingContext): CostLines {
  return itemizeParts(skin, getTopLevelIndex(skin), skin.variants, context);
}

/** Counts each purchase once, and nothing that is owned. */
export function sumCost(lines: readonly CostLine[]): Cost {
  const total = { premium: 0, upgrade: 0 };
  for (const line of new Map(lines.map((line) => [line.purchaseId, line])).values()) {
    if (!line.isOwned) total[line.currency] += line.price ?? 0;
  }
  return total;
}

export function formatCostLine({ isOwned, price, currency }: CostLine): string {
  if (isOwned) return 'Owned';
  return price === null ? 'Not sold for VP' : formatPrice(price, currency);
}

/** Such as "1,775 VP + 45 Radianite", "Battle pass + 15 Radianite" or "Owned". Never "0 VP". */
export function formatSelectionCost(lines: CostLines): string {
  const [skinLine] = lines;
  const skinCost = `${formatCostLine(skinLine)}${skinLine.label === BUNDLE_LABEL ? ' bundle' : ''}`;
  const { upgrade } = sumCost(lines);
  if (upgrade === 0) return skinCost;
  const upgradeCost = formatPrice(upgrade, 'upgrade');
  if (skinLine.isOwned) return upgradeCost;
  return `${skinLine.price === null ? skinLine.detail : skinCost} + ${upgradeCost}`;
}
