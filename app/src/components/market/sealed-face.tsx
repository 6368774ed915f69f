import { COLORS, type Tier } from '@vitrine/core';
import { BlurView } from 'expo-blur';
import { View } from 'react-native';

import { TierMark } from '@/components/skin/tier-mark';
import { Glow } from '@/components/ui/glow';
import { Text } from '@/components/ui/text';

/** Inset, so that the blur samples nothing from beyond the card's corners. */
const BLUR_STYLE = {
  position: 'absolute',
  inset: 6,
  borderRadius: 11,
  overflow: 'hidden',
} as const;

export function describeSealedCard(tier: Tier | null): string {
  return `Sealed card, ${tier?.name ?? 'unknown'} tier`;
}

/** Takes the tier alone: Android does not blur, so a sealed card's content is never rendered. */
export function SealedFace({ tier }: { tier: Tier | null }) {
  const color = tier?.color ?? COLORS.silver;
  return (
    <View
      className="flex-1 items-center justify-center gap-5 overflow-hidden rounded-2xl border bg-charcoal"
      style={{ borderColor: `${color}80` }}
    >
      <Glow color={color} origin="center" opacity={0.32} />
      <BlurView tint="dark" intensity={24} style={BLUR_STYLE} />
      <View className="mt-2 h-12 w-12 items-center justify-center">
        <View
          className="absolute inset-0 border"
          style={{ borderColor: color, transform: [{ rotate: '45deg' }] }}
        />
        <TierMark tier={tier} size={18} />
      </View>
      <Text variant="label" color="rule" maxFontSizeMultiplier={1.4}>
        {tier?.name ?? 'Sealed'}
      </Text>
    </View>
  );
}
