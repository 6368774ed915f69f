import { computeDailyXp, formatAmount, getItemName, HOUR_MS, type BattlePass } from '@vitrine/core';

import { HintCard } from '@/components/profile/hint-card';
import { Countdown } from '@/components/ui/countdown';
import { GaugeIcon, GiftIcon } from '@/components/ui/icons';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { useCurrentTime, useHasPassed } from '@/hooks/use-current-time';

export function BattlePassCards({ pass }: { pass: BattlePass }) {
  const { name, tier, tierCount, xp, nextTierXp, nextReward, endsAt } = pass;
  // By the hour, so that the figure does not creep while it is being read.
  const dailyXp = useCurrentTime((now) => computeDailyXp(pass, Math.ceil(now / HOUR_MS) * HOUR_MS));
  const hasEnded = useHasPassed(endsAt);
  return (
    <>
      <Panel>
        <SplitRow>
          <Text variant="title">
            Tier {tier} of {tierCount}
          </Text>
          <Countdown verb="Ends" endsAt={endsAt} />
        </SplitRow>
        <Meter label="Battle pass progress" value={tier} max={tierCount} />
        <Text variant="caption">{name}</Text>
      </Panel>
      {nextReward && (
        <HintCard
          icon={GiftIcon}
          item={nextReward}
          title={getItemName(nextReward)}
          message={`Next reward, ${formatAmount(Math.max(0, nextTierXp - xp))} XP away`}
        />
      )}
      {dailyXp > 0 && !hasEnded && (
        <HintCard
          icon={GaugeIcon}
          title={`${formatAmount(dailyXp)} XP a day`}
          message={`Finishes all ${tierCount} tiers before the act ends`}
        />
      )}
    </>
  );
}
