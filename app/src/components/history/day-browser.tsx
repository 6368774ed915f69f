import { formatCount, restoreOffers, type SavedDay } from '@vitrine/core';
import { useState } from 'react';
import { View } from 'react-native';

import { MonthCalendar, type DayMark } from '@/components/history/month-calendar';
import { OfferTile } from '@/components/skin/offer-tile';
import { Grid } from '@/components/ui/grid';
import { IconButton } from '@/components/ui/icon-button';
import { ChevronLeftIcon, ChevronRightIcon } from '@/components/ui/icons';
import { PageHeading } from '@/components/ui/page-heading';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useSkinData } from '@/hooks/use-skin-data';
import { formatLongDate, formatMonth } from '@/services/format-date';

/** The calendar and the chosen day's offers. The arrows skip months without a saved day. */
export function DayBrowser({ days, latestDay }: { days: SavedDay[]; latestDay: SavedDay }) {
  const { catalog, wishedSkinIds } = useSkinData();
  const isNarrow = useIsNarrow();
  const [chosenDate, setChosenDate] = useState<string>();
  const selectedDay = days.findLast(({ date }) => date === chosenDate) ?? latestDay;
  const month = selectedDay.date.slice(0, 7);
  const earlierDay = days.findLast(({ date }) => date < `${month}-01`);
  const laterDay = days.find(({ date }) => date > `${month}-31`);

  const marksByDate = new Map<string, DayMark>();
  for (const day of days.filter(({ date }) => date.startsWith(month))) {
    const hasWishedSkin = restoreOffers(day, catalog).some(({ skinId }) =>
      wishedSkinIds.has(skinId),
    );
    marksByDate.set(day.date, hasWishedSkin ? 'wished' : 'saved');
  }

  return (
    <>
      <View className="-mb-1 -mr-3 flex-row items-end">
        <View className="flex-1">
          <PageHeading
            overline={`${formatCount(days.length, 'store')} saved`}
            title={formatMonth(selectedDay.date, isNarrow)}
          />
        </View>
        <IconButton
          icon={ChevronLeftIcon}
          label="Earlier month"
          disabled={!earlierDay}
          onPress={() => setChosenDate(earlierDay?.date)}
          className="-mb-1"
        />
        <IconButton
          icon={ChevronRightIcon}
          label="Later month"
          disabled={!laterDay}
          onPress={() => setChosenDate(laterDay?.date)}
          className="-mb-1"
        />
      </View>
      <MonthCalendar
        month={month}
        marksByDate={marksByDate}
        selectedDate={selectedDay.date}
        onSelect={setChosenDate}
      />
      <Section
        title={formatLongDate(selectedDay.date)}
        trailing={<Text variant="caption">Estimate</Text>}
      >
        <View role="group" aria-label="Offers of the day">
          <Grid>
            {restoreOffers(selectedDay, catalog).map((offer) => (
              <OfferTile key={offer.id} offer={offer} />
            ))}
          </Grid>
        </View>
      </Section>
    </>
  );
}
