import { COLORS, type Bundle } from '@vitrine/core';
import { View } from 'react-native';

import { ItemArt } from '@/components/skin/item-art';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { GiftIcon } from '@/components/ui/icons';
import { Picture } from '@/components/ui/picture';

/** A bundle that is newer than the catalog has no art, and shows one of its items instead. */
export function BundleArt({ bundle }: { bundle: Bundle }) {
  const pictured = bundle.items.filter(({ imageUrl }) => imageUrl !== null);
  const item = pictured.find(({ type }) => type === 'skin') ?? pictured[0];
  const itemArt = (
    <ItemArt
      imageUrl={item?.imageUrl ?? null}
      tier={item?.tier ?? null}
      type={item?.type}
      fallback={<Icon glyph={GiftIcon} size={44} color="bronze" strokeWidth={0.8} />}
      className="h-full w-full"
    >
      {!item && <Glow color={COLORS.gold} origin="bottom" opacity={0.7} />}
    </ItemArt>
  );
  return (
    <View className="aspect-[2/1] bg-plinth">
      <Picture url={bundle.imageUrl} contentFit="cover" fallback={itemArt} />
    </View>
  );
}
