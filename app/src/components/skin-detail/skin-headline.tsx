import { formatSelectionCost, sumCost, type CostLines, type Skin, type Tier } from '@vitrine/core';
import { View } from 'react-native';

import { TierMark } from '@/components/skin/tier-mark';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

interface SkinHeadlineProps {
  skin: Skin;
  tier: Tier | null;
  lines: CostLines;
}

export function SkinHeadline({ skin, tier, lines }: SkinHeadlineProps) {
  const { premium, upgrade } = sumCost(lines);
  const cost = formatSelectionCost(lines);
  useAnnouncement(cost);
  const overline = [tier?.name, skin.collection && `${skin.collection} collection`]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <TierMark tier={tier} />
        <Text variant="label" className="shrink">
          {overline}
        </Text>
      </View>
      <Text role="heading" variant="display">
        {skin.name}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text
          testID="headline-cost"

          variant="title"
          weight="medium"
          color="bronze"
          isTabular
          className="shrink"
        >
          {cost}
        </Text>
        {premium + upgrade > 0 && <Text variant="caption">Estimate</Text>}
      </View>
    </View>
  );
}
