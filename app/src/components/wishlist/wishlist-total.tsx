import { formatPrice, type Cost } from '@vitrine/core';
import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useRouter } from '@/hooks/use-router';

export function WishlistTotal({ cost, onLayout }: { cost: Cost } & Pick<ViewProps, 'onLayout'>) {
  const { navigate } = useRouter();
  const isNarrow = useIsNarrow();
  return (
    <View
      role="group"
      aria-label="Wishlist total"
      onLayout={onLayout}
      style={FLOATING_SHADOW}
      className="absolute inset-x-5 bottom-3 rounded-[28px]"
    >
      <View className="overflow-hidden rounded-[28px]">
        <BlurView tint="light" intensity={40} style={StyleSheet.absoluteFill} />
        <SplitRow className="gap-y-2 bg-card/95 py-3.5 pl-5 pr-3.5">
          <View>
            <Text variant="label">Total · Estimate</Text>
            <Text variant="title" isTabular>
              {cost.premium > 0 ? formatPrice(cost.premium) : 'No VP needed'}
            </Text>
            {cost.upgrade > 0 && (
              <Text variant="caption" isTabular>
                + {formatPrice(cost.upgrade, 'upgrade')}
              </Text>
            )}
          </View>
          <Button
            label={isNarrow ? 'Plan' : 'Plan top-up'}
            aria-label="Plan top-up"
            onPress={() => navigate('Planner')}
            className="min-w-[88px]"
          />
        </SplitRow>
      </View>
    </View>
  );
}
