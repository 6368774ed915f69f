import { COLORS } from '@vitrine/core';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

interface IconProps {
  glyph: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  glyph: Glyph,
  size = 20,
  color = 'carbon',
  strokeWidth = 1.5,
  isFilled,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={COLORS[color]}
        fill={isFilled ? COLORS[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
