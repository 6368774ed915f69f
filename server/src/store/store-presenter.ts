import {
  type Bundle,
  computeStoreDate,
  ERROR_CODES,
  type Market,
  type Offer,
  type StoreSnapshot,
  toIsoTime,
} from '@vitrine/core';

import { ApiError } from '../api-error';
import type { CatalogCache } from '../catalog/catalog-cache';
import type { Storefront, StorefrontBundle, StorefrontMarket, StorefrontOffer } from './storefront';

const UNKNOWN_BUNDLE_NAME = 'New bundle';

export type StorePresenter = ReturnType<typeof createStorePresenter>;

/** Joins a storefront with the catalog to make the API's responses. */
export function createStorePresenter(catalog: Pick<CatalogCache, 'getLookup' | 'getPublished'>) {
  function findCatalogPrice(skinId: string): number | null {
    const skin = catalog.getPublished().findSkin(skinId);
    return skin && skin.availability !== 'bundleOnly' ? skin.basePrice : null;
  }

  function presentOffer({ item, ...offer }: StorefrontOffer): Offer {
    const description = catalog.getLookup().describeItem(item);
    const fallbackPrice = offer.kind === 'daily' ? findCatalogPrice(description.skinId) : null;
    return {
      ...offer,
      ...description,
      price: offer.price ?? fallbackPrice,
      revealed: offer.kind !== 'discount',
    };
  }

  function inferBundleName({ offers }: StorefrontBundle): string {
    const names = offers.map(({ item }) => catalog.getLookup().findCollectionName(item.itemId));
    const [name, ...otherNames] = new Set(names.filter(Boolean));
    return name && otherNames.length === 0 ? name : UNKNOWN_BUNDLE_NAME;
  }

  return {
    presentOffer,

    presentSnapshot({ daily, fetchedAt }: Storefront, playerId: string): StoreSnapshot {
      if (daily.offers.length === 0) {
        throw new ApiError(
          ERROR_CODES.noGameData,
          'Riot returned no daily offers for this account',
        );
      }
      const date = computeStoreDate(daily.endsAt);
      return {
        id: `${playerId}:${date}`,
        playerId,
        date,
        offers: daily.offers.map(presentOffer),
        fetchedAt: toIsoTime(fetchedAt),
        resetAt: daily.endsAt,
      };
    },

    presentMarket({ offers, endsAt }: StorefrontMarket): Market {
      return { offers: offers.map(presentOffer), endsAt: offers.length > 0 ? endsAt : null };
    },

    presentBundle(bundle: StorefrontBundle): Bundle {
      const record = bundle.assetId ? catalog.getLookup().findBundle(bundle.assetId) : undefined;
      return {
        id: bundle.id,
        name: record?.name ?? inferBundleName(bundle),
        imageUrl: record?.imageUrl ?? null,
        price: bundle.price,
        originalPrice: bundle.originalPrice,
        wholesaleOnly: bundle.wholesaleOnly,
        items: bundle.offers.map(presentOffer),
        endsAt: bundle.endsAt,
      };
    },
  };
}
