import type { StoreSnapshot } from '@vitrine/core';

import { Countdown } from '@/components/ui/countdown';
import { PageHeading } from '@/components/ui/page-heading';
import { useHasPassed } from '@/hooks/use-current-time';
import { formatLongDate } from '@/services/format-date';

export function StoreHeading({ snapshot: { date, resetAt } }: { snapshot: StoreSnapshot }) {
  const hasEnded = useHasPassed(resetAt);
  return (
    <PageHeading
      overline={formatLongDate(date)}
      title={hasEnded ? 'This store has ended' : "Today's store"}
      trailing={!hasEnded && <Countdown verb="Resets" endsAt={resetAt} />}
    />
  );
}
