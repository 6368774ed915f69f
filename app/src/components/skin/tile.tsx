import type { ItemType, Tier } from '@vitrine/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemArt } from '@/components/skin/item-art';
import { TierMark } from '@/components/skin/tier-mark';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Grid } from '@/components/ui/grid';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface TileProps {
  name: string;
  imageUrl: string | null;
  tier: Tier | null;
  type?: ItemType;
  /** Replaces the mark for a missing picture. */
  fallback?: ReactNode;
  price: string;
  note?: string | null;
  badge?: BadgeProps;
  /** Without it the tile is not a control. */
  onPress?(): void;
}

export function Tile({
  name,
  imageUrl,
  tier,
  type,
  fallback,
  price,
  note,
  badge,
  onPress,
}: TileProps) {
  const label = [name, tier?.name, price, note, badge?.label].filter(Boolean).join(', ');
  const content = (
    <>
      <ItemArt
        imageUrl={imageUrl}
        tier={tier}
        type={type}
        fallback={fallback}
        className="mb-2 aspect-[6/5]"
      >
        {badge && <Badge {...badge} />}
      </ItemArt>
      <Text variant="caption" weight="medium" color="carbon">
        {name}
      </Text>
      <View className="flex-row items-center gap-1">
        {tier && <TierMark tier={tier} />}
        <Text weight="medium" className="shrink">
          {price}
        </Text>
      </View>
      {note ? <Text variant="caption">{note}</Text> : null}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

export function TileGridSkeleton() {
  return (
    <Grid>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="aspect-[6/5]" />
          <SkeletonBlock className="h-3.5 w-2/3 rounded" />
          <SkeletonBlock className="h-3.5 w-2/5 rounded" />
        </View>
      ))}
    </Grid>
  );
}
