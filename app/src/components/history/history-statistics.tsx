import {
  countDaysSince,
  describeSelection,
  formatAmount,
  formatCount,
  getWishDate,
  listMatchDates,
  listTopSkins,
  type Appearances,
  type SavedDay,
  type Skin,
} from '@vitrine/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemArt } from '@/components/skin/item-art';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Section } from '@/components/ui/section';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';
import { usePricedWishlist } from '@/hooks/use-wishlist';
import { formatShortDate } from '@/services/format-date';

interface StatisticRowProps {
  /** Undefined while the catalog lacks the skin. */
  skin: Skin | undefined;
  dayCount: number;
  savedDayCount: number;
  children: ReactNode;
}

function StatisticRow({ skin, dayCount, savedDayCount, children }: StatisticRowProps) {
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

export function HistoryStatistics({
  days,
  appearances,
}: {
  days: SavedDay[];
  appearances: Appearances;
}) {
  const { catalog } = useSkinData();
  const wishlist = usePricedWishlist();
  const topSkins = listTopSkins(appearances);
  return (
    <>
      <Section title="Seen most often">
        <Panel role="group" aria-label="Seen most often">
          {topSkins.map(({ skinId, dayCount }) => (
            <StatisticRow
              key={skinId}
              skin={catalog?.findSkin(skinId)}
              dayCount={dayCount}
              savedDayCount={days.length}
            >
              <Meter
                label="Compared with the most frequent skin"
                value={dayCount}
                max={topSkins[0]?.dayCount ?? dayCount}
              />
            </StatisticRow>
          ))}
        </Panel>
      </Section>
      {wishlist.length > 0 && (
        <Section title="Your wishlist">
          <Panel role="group" aria-label="Wishlist appearances">
            {wishlist.map(({ entry, skin }) => (
              <StatisticRow
                key={entry.id}
                skin={skin}
                dayCount={listMatchDates(appearances, entry).length}
                savedDayCount={countDaysSince(days, getWishDate(entry))}
              >
                <Text variant="footnote">
                  {describeSelection(skin, entry)} · since {formatShortDate(getWishDate(entry))}
                </Text>
              </StatisticRow>
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}
