import { COLORS, type Tier } from '@vitrine/core';
import { View } from 'react-native';

export function TierMark({ tier, size = 8 }: { tier: Tier | null; size?: number }) {
  return (
    <View
      style={{
        width: size,
        height: size,
        margin: size / 5,
        borderRadius: size / 8,
        backgroundColor: tier?.color ?? COLORS.silver,
        transform: [{ rotate: '45deg' }],
      }}
    />
  );
}
