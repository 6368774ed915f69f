import { COLORS } from '@vitrine/core';
import { Easing } from 'react-native-reanimated';

export type ColorName = keyof typeof COLORS;

export const GUTTER = 20;
export const TOP_BAR_HEIGHT = 52;
export const MOTION = { duration: 280, easing: Easing.out(Easing.cubic) };
export const FLOATING_SHADOW = { boxShadow: `0 8px 28px ${COLORS.carbon}21` };

/** NativeWind's `flex-1` is unreliable on a ScrollView on Android. */
export const FILL = { flex: 1 } as const;

/** Props of a horizontal list that scrolls through the page's gutters. */
export const EDGE_TO_EDGE_ROW = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: { marginHorizontal: -GUTTER, flexGrow: 0 },
  contentContainerStyle: { paddingHorizontal: GUTTER, gap: 8 },
} as const;
