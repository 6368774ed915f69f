import { formatAmount, formatCount, type RankInfo } from '@vitrine/core';
import { View } from 'react-native';

import { TierMark } from '@/components/skin/tier-mark';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';

/** From Immortal up the rating passes 100, so a bar would mean nothing. */
const FIRST_IMMORTAL_TIER = 24;

function describeRating({ tier, rating, placementGamesLeft }: RankInfo): string {
  if (tier >= FIRST_IMMORTAL_TIER) return `${formatAmount(rating)} RR`;
  if (tier > 0) return `${rating} of 100 RR`;
  return placementGamesLeft > 0
    ? `${formatCount(placementGamesLeft, 'placement game')} to go`
    : 'No competitive rank this act';
}

export function RankCard({ rank }: { rank: RankInfo }) {
  return (
    <Panel role="group" aria-label="Rank" className="flex-row items-center">
      <View className="mr-1 h-[72px] w-[72px]">
        <Picture url={rank.emblemUrl} fallback={<TierMark tier={null} size={28} />} />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="title">{rank.tierName}</Text>
        <Text variant="caption" color="graphite" className="mb-1">
          {describeRating(rank)}
        </Text>
        {rank.tier > 0 && rank.tier < FIRST_IMMORTAL_TIER && (
          <Meter label="Rank rating" value={rank.rating} max={100} />
        )}
      </View>
    </Panel>
  );
}
