import {
  AVAILABILITY_NAMES,
  BASE_SELECTION,
  formatCostLine,
  priceSkin,
  type Skin,
} from '@vitrine/core';
import { memo } from 'react';
import { View } from 'react-native';

import { Tile } from '@/components/skin/tile';
import { Icon } from '@/components/ui/icon';
import { HeartIcon } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/touchable';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';
import { useWishlistActions } from '@/hooks/use-wishlist';
import { showToast } from '@/store/toast';

/** A catalog skin. Its heart adds level 1 and, once filled, opens Skin detail. */
export const SkinTile = memo(function SkinTile({ skin }: { skin: Skin }) {
  const { catalog, pricing, wishedSkinIds } = useSkinData();
  const { saveSelection } = useWishlistActions();
  const router = useRouter();
  const isWished = wishedSkinIds.has(skin.id);
  const isStoreSkin = skin.availability === 'store';
  const openDetail = () => router.openSkin({ skinId: skin.id });

  async function addToWishlist() {
    if (!(await saveSelection(skin, BASE_SELECTION))) return;
    showToast({
      message: isStoreSkin
        ? 'Added to wishlist'
        : 'Added to wishlist. This skin never comes to the daily store.',
    });
  }

  return (
    <View>
      <Tile
        name={skin.name}
        imageUrl={skin.imageUrl}
        tier={catalog?.findTier(skin) ?? null}
        price={formatCostLine(priceSkin(skin, pricing))}
        note={isStoreSkin ? null : AVAILABILITY_NAMES[skin.availability]}
        onPress={openDetail}
      />
      <Touchable
        aria-label={isWished ? `Edit ${skin.name} on wishlist` : `Add ${skin.name} to wishlist`}
        onPress={isWished ? openDetail : addToWishlist}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
      >
        <View className="h-8 w-8 items-center justify-center rounded-full bg-card">
          <Icon glyph={HeartIcon} size={16} isFilled={isWished} />
        </View>
      </Touchable>
    </View>
  );
});
