import { formatAmount, formatPrice, type Bundle } from '@vitrine/core';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function BundlePrice({
  bundle: { price, originalPrice, wholesaleOnly },
}: {
  bundle: Bundle;
}) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="title" weight="medium" color="bronze">
        {formatPrice(price)}
      </Text>
      {originalPrice > price && !wholesaleOnly && (
        <Text variant="caption">{formatAmount(originalPrice)} one by one</Text>
      )}
    </View>
  );
}
