import { DayBrowser } from '@/components/history/day-browser';
import { HistoryStatistics } from '@/components/history/history-statistics';
import { Button } from '@/components/ui/button';
import { Deferred } from '@/components/ui/deferred';
import { EmptyState } from '@/components/ui/empty-state';
import { CalendarDaysIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useHistory } from '@/hooks/use-history';
import { useRouter } from '@/hooks/use-router';

export function HistoryScreen() {
  const { days, appearances } = useHistory();
  const { openTab } = useRouter();
  const latestDay = days?.at(-1);

  return (
    <Screen>
      {!days && (
        <Skeleton label="Loading history">
          <SkeletonBlock className="h-8 w-3/5 rounded" />
          <SkeletonBlock className="h-64 rounded-[20px]" />
        </Skeleton>
      )}
      {days && !latestDay && (
        <EmptyState
          icon={CalendarDaysIcon}
          title="History starts after your first store load"
          message="Every store that Vitrine sees is kept on this phone, day by day."
        >
          <Button label="Go to Home" onPress={() => openTab('Home')} />
        </EmptyState>
      )}
      {days && latestDay && (
        <>
          <DayBrowser days={days} latestDay={latestDay} />
          <Deferred>
            <HistoryStatistics days={days} appearances={appearances} />
          </Deferred>
        </>
      )}
    </Screen>
  );
}
