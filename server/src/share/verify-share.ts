import { computeStoreDate, ERROR_CODES, hasPassed, type ShareRequest } from '@vitrine/core';

import { ApiError } from '../api-error';
import type { StorePresenter } from '../store/store-presenter';
import type { Storefront } from '../store/storefront';
import type { ShareContent } from './share-repository';

/** Checks `request` against the sender's storefront, from which all shared content is taken. */
export function verifyShare(
  { kind, date, offerSkinIds }: ShareRequest,
  storefront: Storefront,
  presenter: StorePresenter,
  now: number,
): ShareContent {
  const storeDate = computeStoreDate(storefront.daily.endsAt);
  if (date !== storeDate) {
    throw new ApiError(ERROR_CODES.shareMismatch, `date must be the store date, ${storeDate}`);
  }

  const market = storefront[kind];
  if (hasPassed(market.endsAt, now)) {
    throw new ApiError(ERROR_CODES.shareMismatch, `The ${kind} store ended at ${market.endsAt}`);
  }

  const candidates = market.offers.map((storefrontOffer) => {
    const offer = presenter.presentOffer(storefrontOffer);
    // The sender holds the raw id if the catalog lacked the skin when their store was loaded.
    return { offer, acceptedIds: [offer.skinId, storefrontOffer.item.itemId] };
  });
  const requestedIds = offerSkinIds.map((id) => id.toLowerCase());
  const unmatchedId = requestedIds.find(
    (id) => !candidates.some(({ acceptedIds }) => acceptedIds.includes(id)),
  );
  if (unmatchedId) {
    throw new ApiError(
      ERROR_CODES.shareMismatch,
      `offerSkinIds has ${unmatchedId}, which is not in the ${kind} store`,
    );
  }

  const offers = candidates
    .filter(({ acceptedIds }) => acceptedIds.some((id) => requestedIds.includes(id)))
    .map(({ offer }) => offer);
  return { kind, date, offers, expiresAt: market.endsAt };
}
