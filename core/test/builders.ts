import type { Offer, Skin, StoreSnapshot, Tier } from '../src';

const PREMIUM_TIER: Tier = { id: 'premium', name: 'Premium', rank: 3, color: '#d1548d' };
export const DELUXE_TIER: Tier = { id: 'deluxe', name: 'Deluxe', rank: 2, color: '#009587' };

export function buildSkin(overrides: Partial<Skin> = {}): Skin {
  const id = overrides.id ?? 'reaver-vandal';
  return {
    id,
    name: 'Reaver Vandal',
    weaponType: 'Vandal',
    tierId: PREMIUM_TIER.id,
    collection: 'Reaver',
    collectionId: 'reaver',
    codeName: null,
    availability: 'store',
    basePrice: 1775,
    priceSource: 'rule',
    imageUrl: null,
    swatchUrl: null,
    levels: [null, 'Visual effects', 'Animation', 'Finisher'].map((feature, offset) => ({
      id: `${id}-level-${offset + 1}`,
      index: offset + 1,
      feature,
      videoUrl: null,
      upgradeCost: offset === 0 ? 0 : 10,
    })),
    variants: ['Red', 'Black', 'White'].map((name) => ({
      id: `${id}-${name.toLowerCase()}`,
      name,
      swatchUrl: null,
      imageUrl: null,
      videoUrl: null,
      upgradeCost: 15,
    })),
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  const skinId = overrides.skinId ?? 'reaver-vandal';
  return {
    id: `offer-${skinId}`,
    skinId,
    kind: 'daily',
    type: 'skin',
    name: 'Reaver Vandal',
    imageUrl: null,
    tier: PREMIUM_TIER,
    quantity: 1,
    currency: 'premium',
    price: 1775,
    originalPrice: null,
    discountPercent: null,
    priceInBundle: null,
    revealed: overrides.kind !== 'discount',
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<StoreSnapshot> = {}): StoreSnapshot {
  const date = overrides.date ?? '2027-01-07';
  return {
    id: `snapshot-${date}`,
    playerId: 'player-1',
    date,
    offers: [buildOffer()],
    fetchedAt: `${date}T12:00:00.000Z`,
    resetAt: new Date(Date.parse(date) + 86_400_000).toISOString(),
    ...overrides,
  };
}

export function buildBundle(overrides = {}) {
  return {
    id: 'bundle-1',
    name: 'Reaver',
    imageUrl: null,
    price: 7100,
    originalPrice: 10_650,
    wholesaleOnly: false,
    items: [buildOffer({ kind: 'bundleItem', priceInBundle: 0 })],
    endsAt: '2027-01-14T00:00:00.000Z',
    ...overrides,
  };
}
