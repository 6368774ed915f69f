import { type Availability, MELEE_WEAPON_TYPE, type Skin } from '@vitrine/core';

import type { ContractRecord, SeenPrice, SkinRecord } from '../records';
import type { PriceBook } from './price-book';
import { computeMeleePrice, getGunPrice } from './price-rule';

type PriceableSkin = Pick<
  SkinRecord,
  'firstLevelId' | 'collectionId' | 'tierId' | 'weaponType' | 'isLimitedEdition'
>;
type Pricing = Pick<Skin, 'availability' | 'basePrice' | 'priceSource'>;

interface PricingInputs {
  skins: PriceableSkin[];
  contracts: Pick<ContractRecord, 'availability' | 'skinLevelIds'>[];
  seenPrices: SeenPrice[];
  priceBook: PriceBook;
}

const isMelee = (skin: PriceableSkin) => skin.weaponType === MELEE_WEAPON_TYPE;

function groupGunsByCollection(skins: PriceableSkin[]): Map<string, PriceableSkin[]> {
  const gunsByCollectionId = new Map<string, PriceableSkin[]>();
  for (const gun of skins.filter((skin) => !isMelee(skin))) {
    const guns = gunsByCollectionId.get(gun.collectionId) ?? [];
    guns.push(gun);
    gunsByCollectionId.set(gun.collectionId, guns);
  }
  return gunsByCollectionId;
}

/** Returns the price function: a seen price, else none for a reward, else listed, else by rule. */
export function createSkinPricer({ skins, contracts, seenPrices, priceBook }: PricingInputs) {
  const gunsByCollectionId = groupGunsByCollection(skins);
  const seenPriceByLevelId = new Map(seenPrices.map((seen) => [seen.levelId, seen]));
  const rewardAvailabilityByLevelId = new Map<string, Availability>(
    contracts.flatMap(({ availability, skinLevelIds }) =>
      skinLevelIds.map((levelId) => [levelId, availability] as const),
    ),
  );

  function computeRulePrice(skin: PriceableSkin): number {
    if (!isMelee(skin)) return getGunPrice(skin.tierId);
    const gunPrices = (gunsByCollectionId.get(skin.collectionId) ?? [])
      .map(priceSkin)
      .filter(({ availability }) => availability !== 'bundleOnly')
      .flatMap(({ basePrice }) => basePrice ?? []);
    return computeMeleePrice(skin.tierId, gunPrices);
  }

  function priceSkin(skin: PriceableSkin): Pricing {
    const listing = priceBook[skin.collectionId] ?? {};
    const isLimited = skin.isLimitedEdition || listing.limited || listing.bundle !== undefined;
    const availability = isLimited ? 'limited' : 'store';

    const seen = seenPriceByLevelId.get(skin.firstLevelId);
    if (seen) {
      return {
        availability: seen.isBundleOnly ? 'bundleOnly' : availability,
        basePrice: seen.price,
        priceSource: 'seen',
      };
    }

    const rewardAvailability = rewardAvailabilityByLevelId.get(skin.firstLevelId);
    if (rewardAvailability || listing.promo) {
      return { availability: rewardAvailability ?? 'promo', basePrice: null, priceSource: null };
    }

    if (listing.bundle) {
      return { availability: 'bundleOnly', basePrice: listing.bundle, priceSource: 'listed' };
    }

    const listedPrice = isMelee(skin) ? listing.melee : listing.gun;
    if (listedPrice) return { availability, basePrice: listedPrice, priceSource: 'listed' };

    return { availability, basePrice: computeRulePrice(skin), priceSource: 'rule' };
  }

  return priceSkin;
}
