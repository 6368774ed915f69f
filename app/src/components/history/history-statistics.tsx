import {
  countDaysSince,
  describeSelection,
  getWishDate,
  listMatchDates,
  listTopSkins,
  type Appearances,
  type SavedDay,
} from '@vitrine/core';
import { useState } from 'react';

import { StatisticRow } from '@/components/history/statistic-row';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useSkinData } from '@/hooks/use-skin-data';
import { usePricedWishlist } from '@/hooks/use-wishlist';
import { formatShortDate } from '@/services/format-date';

const ENTRY_PAGE_SIZE = 10;

export function HistoryStatistics({
  days,
  appearances,
}: {
  days: SavedDay[];
  appearances: Appearances;
}) {
  const { catalog } = useSkinData();
  const wishlist = usePricedWishlist();
  const [visibleEntryCount, setVisibleEntryCount] = useState(ENTRY_PAGE_SIZE);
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
            {wishlist.slice(0, visibleEntryCount).map(({ entry, skin }) => (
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
            {wishlist.length > visibleEntryCount && (
              <TextButton
                label="Show more"
                onPress={() => setVisibleEntryCount(visibleEntryCount + ENTRY_PAGE_SIZE)}
              />
            )}
          </Panel>
        </Section>
      )}
    </>
  );
}
