import type { ItemType, Tier } from '@vitrine/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glow } from '@/components/ui/glow';
import { Picture } from '@/components/ui/picture';

interface ItemArtProps {
  imageUrl: string | null;
  tier: Tier | null;
  type?: ItemType;
  /** Replaces the mark for a missing picture. */
  fallback?: ReactNode;
  /** Sets the size and corners. */
  className: string;
  children?: ReactNode;
}

/** An item's picture on a plain ground, with its tier's tint at the foot. */
export function ItemArt({
  imageUrl,
  tier,
  type = 'skin',
  fallback,
  className,
  children,
}: ItemArtProps) {
  return (
    <View className={clsx('overflow-hidden bg-plinth', className)}>
      {tier && <Glow color={tier.color} origin="bottom" opacity={0.28} />}
      <View className="absolute inset-x-[5%] inset-y-[14%]">
        <Picture url={imageUrl} isTilted={type === 'skin'} fallback={fallback} />
      </View>
      {children}
    </View>
  );
}
