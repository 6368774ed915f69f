import type { Offer } from './schemas/store';
import { collectSkinIds } from './wishlist';

/**
 * Prepares a shared store for display beside the player's own. A sealed card matches nothing, and
 * a link to the player's own market keeps its sealed cards sealed on both sides.
 */
export function compareStores(sharedOffers: readonly Offer[], ownOffers: readonly Offer[]) {
  const findOwnCopy = (shared: Offer) =>
    ownOffers.find((own) => own.skinId === shared.skinId && own.price === shared.price);
  const isOwnLink = sharedOffers.length === ownOffers.length && sharedOffers.every(findOwnCopy);
  const visibleSkinIds = collectSkinIds(ownOffers.filter((offer) => offer.revealed));
  return {
    friendOffers: sharedOffers.map((offer) => ({
      ...offer,
      revealed: !isOwnLink || visibleSkinIds.has(offer.skinId),
    })),
    commonSkinIds: collectSkinIds(sharedOffers.filter((offer) => visibleSkinIds.has(offer.skinId))),
  };
}
