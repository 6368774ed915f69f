import { formatAmount, formatCount, type Skin } from '@vitrine/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemArt } from '@/components/skin/item-art';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRouter } from '@/hooks/use-router';

interface StatisticRowProps {
  /** Undefined while the catalog lacks the skin. */
  skin: Skin | undefined;
  dayCount: number;
  savedDayCount: number;
  children: ReactNode;
}

export function StatisticRow({ skin, dayCount, savedDayCount, children }: StatisticRowProps) {
  const { openSkin } = useRouter();
  const name = skin?.name ?? 'New skin';
  const frequency = `${formatAmount(dayCount)} of ${formatCount(savedDayCount, 'saved day')}`;
  return (
    <Touchable
      aria-label={`${name}, ${frequency}`}
      disabled={!skin}
      onPress={() => skin && openSkin({ skinId: skin.id })}
      className="flex-row items-center gap-3"
    >
      <ItemArt imageUrl={skin?.imageUrl ?? null} tier={null} className="h-11 w-14 rounded-xl" />
      <View className="flex-1 gap-1.5">
        <SplitRow>
          <Text variant="caption" weight="medium" color="carbon" className="shrink">
            {name}
          </Text>
          <Text variant="footnote">{frequency}</Text>
        </SplitRow>
        {children}
      </View>
    </Touchable>
  );
}
