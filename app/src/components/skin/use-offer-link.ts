import { isSkinOwned, type Offer } from '@vitrine/core';

import type { BadgeProps } from '@/components/ui/badge';
import { CheckIcon, HeartIcon } from '@/components/ui/icons';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';

const OWNED_BADGE: BadgeProps = { icon: CheckIcon, label: 'Owned' };
const WISHED_BADGE: BadgeProps = { icon: HeartIcon, label: 'On wishlist' };

/** Relates an offer to the catalog, the wishlist and what the player owns. */
export function useOfferLink({ skinId, type, name }: Pick<Offer, 'skinId' | 'type' | 'name'>) {
  const { catalog, pricing, wishedSkinIds } = useSkinData();
  const router = useRouter();
  const skin = catalog?.findSkin(skinId);
  const isWished = wishedSkinIds.has(skinId);
  const isOwned = skin ? isSkinOwned(skin, pricing) : pricing.ownedIds.has(skinId);
  const wishedBadge = isWished ? WISHED_BADGE : undefined;
  return {
    skin,
    isWished,
    badge: isOwned ? OWNED_BADGE : wishedBadge,
    openDetail: type === 'skin' && name !== null ? () => router.openSkin({ skinId }) : undefined,
  };
}
