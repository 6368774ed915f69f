import { applyReveals, type Offer } from '@vitrine/core';

import { useHasPassed } from '@/hooks/use-current-time';
import { useSkinData } from '@/hooks/use-skin-data';

/** The player's cards with their reveals. Empty while the market is closed. */
export function useNightMarketCards(): Offer[] {
  const { nightMarket, revealedOfferIds } = useSkinData().markets;
  const hasEnded = useHasPassed(nightMarket?.endsAt);
  return nightMarket && !hasEnded ? applyReveals(nightMarket.offers, revealedOfferIds) : [];
}
