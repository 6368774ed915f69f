import { COLORS, formatAmount, formatPrice, getItemName, type Offer } from '@vitrine/core';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { TierMark } from '@/components/skin/tier-mark';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { HeartIcon } from '@/components/ui/icons';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';

export function describeRevealedCard(offer: Offer, isWished: boolean): string {
  const discount =
    offer.discountPercent && `${offer.discountPercent}% off ${formatPrice(offer.originalPrice)}`;
  return [getItemName(offer), formatPrice(offer.price), discount, isWished && 'On wishlist']
    .filter(Boolean)
    .join(', ');
}

export function RevealedFace({ offer, isWished }: { offer: Offer; isWished: boolean }) {
  return (
    <View
      className={clsx(
        'grow overflow-hidden rounded-2xl border bg-charcoal p-3',
        isWished ? 'border-gold' : 'border-slate',
      )}
    >
      <Glow color={isWished ? COLORS.gold : COLORS.silver} origin="center" opacity={0.3} />
      <View className="flex-row items-center justify-between">
        <Text weight="semibold" color="card">
          {offer.discountPercent === null ? '' : `−${offer.discountPercent}%`}
        </Text>
        {isWished ? (
          <Icon glyph={HeartIcon} size={16} color="gold" isFilled />
        ) : (
          <TierMark tier={offer.tier} />
        )}
      </View>
      <View className="-mx-1 min-h-[88px] grow">
        <Picture url={offer.imageUrl} isTilted />
      </View>
      <Text variant="caption" weight="medium" color="card">
        {getItemName(offer)}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text weight="medium" color="card">
          {formatPrice(offer.price)}
        </Text>
        {offer.originalPrice !== null && (
          <Text variant="caption" color="silver" className="line-through">
            {formatAmount(offer.originalPrice)}
          </Text>
        )}
      </View>
    </View>
  );
}
