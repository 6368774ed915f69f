import {
  formatAmount,
  formatPacks,
  formatPrice,
  formatShortfall,
  type Cost,
  type TopUpPlan,
} from '@vitrine/core';

import { BalanceField } from '@/components/planner/balance-field';
import { Meter } from '@/components/ui/meter';
import { Divider, Panel } from '@/components/ui/panel';
import { ValueRow } from '@/components/ui/split-row';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useBalance } from '@/hooks/use-top-up-plan';

interface PlanSummaryProps {
  cost: Cost;
  plan: TopUpPlan;
  buysRadianite: boolean;
  onChangeBuysRadianite(buysRadianite: boolean): void;
}

export function PlanSummary({
  cost,
  plan,
  buysRadianite,
  onChangeBuysRadianite,
}: PlanSummaryProps) {
  const { balance, isTyped } = useBalance();
  const { neededPremium, missingRadianite, radianitePurchase } = plan;
  return (
    <Panel role="group" aria-label="Balance">
      <ValueRow label="Needed" value={formatPrice(neededPremium)} />
      {isTyped ? (
        <BalanceField currency="premium" />
      ) : (
        <ValueRow label="Your balance" value={formatPrice(balance.premium)} />
      )}
      <Meter label="VP covered" value={balance.premium} max={neededPremium} />
      {cost.upgrade > 0 && (
        <>
          <Divider />
          <ValueRow
            label={`Radianite · ${formatAmount(balance.upgrade)} of ${formatAmount(cost.upgrade)}`}
            value={formatShortfall(missingRadianite)}
          />
          {isTyped && <BalanceField currency="upgrade" />}
        </>
      )}
      {missingRadianite > 0 && (
        <ToggleRow
          label="Buy the missing Radianite with VP"
          hint={
            radianitePurchase
              ? `${formatPacks(radianitePurchase.items)} Radianite adds ${formatPrice(radianitePurchase.price)}`
              : undefined
          }
          isOn={buysRadianite}
          onChange={onChangeBuysRadianite}
        />
      )}
    </Panel>
  );
}
