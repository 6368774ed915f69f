import { COLORS } from '@vitrine/core';
import { clsx } from 'clsx';
import { createContext, use } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Icon } from '@/components/ui/icon';
import { HeartIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatLongDate } from '@/services/format-date';

const THEME = { calendarBackground: COLORS.paper, weekVerticalMargin: 0 };
/** Reaches into the gutters, so that seven 44-point days fit the smallest phones. */
const CALENDAR_STYLE = { marginHorizontal: -14, paddingLeft: 0, paddingRight: 0 };

export type DayMark = 'saved' | 'wished';

interface MonthCalendarProps {
  /** YYYY-MM. */
  month: string;
  marksByDate: ReadonlyMap<string, DayMark>;
  selectedDate: string;
  onSelect(date: string): void;
}

const CalendarContext = createContext<MonthCalendarProps | null>(null);

function WeekdayHeader() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {['M', 'T', 'W', 'T', 'F', 'S', 'S'].map((letter, index) => (
        <Text key={index} variant="footnote" weight="medium" className="flex-1 text-center">
          {letter}
        </Text>
      ))}
    </View>
  );
}

function Day({ date }: { date?: DateData }) {
  const calendar = use(CalendarContext);
  if (!calendar || !date) return null;
  const mark = calendar.marksByDate.get(date.dateString);
  if (!mark)
    return (
      <Text color="pebble" maxFontSizeMultiplier={1.3} className="h-11 pt-1.5">
        {date.day}
      </Text>
    );

  const isSelected = date.dateString === calendar.selectedDate;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatLongDate(date.dateString)}, ${mark === 'wished' ? 'had a wished skin' : 'store saved'}`}
      onPress={() => calendar.onSelect(date.dateString)}
      className={clsx('h-11 w-11 items-center rounded-full pt-1.5', isSelected && 'bg-carbon')}
    >
      <Text color={isSelected ? 'card' : 'carbon'} maxFontSizeMultiplier={1.3}>
        {date.day}
      </Text>
      {mark === 'wished' ? (
        <Icon glyph={HeartIcon} size={9} color={isSelected ? 'card' : 'garnet'} isFilled />
      ) : (
        <View
          className={clsx('mt-0.5 h-1 w-1 rounded-full', isSelected ? 'bg-card' : 'bg-bronze')}
        />
      )}
    </Touchable>
  );
}

export function MonthCalendar(props: MonthCalendarProps) {
  return (
    <CalendarContext value={props}>
      <View role="radiogroup" aria-label="Saved days">
        <Calendar
          initialDate={`${props.month}-01`}
          firstDay={1}
          hideExtraDays
          theme={THEME}
          style={CALENDAR_STYLE}
          customHeader={WeekdayHeader}
          dayComponent={Day}
        />
      </View>
    </CalendarContext>
  );
}
