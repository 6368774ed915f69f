import {
  computeShortfall,
  CURRENCY_NAMES,
  formatAmount,
  formatMoney,
  formatPrice,
  formatShortfall,
  type Cost,
} from '@vitrine/core';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ChevronRightIcon } from '@/components/ui/icons';
import { Meter } from '@/components/ui/meter';
import { Divider, Panel } from '@/components/ui/panel';
import { Section } from '@/components/ui/section';
import { ValueRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useBalance, useTopUpPlan } from '@/hooks/use-top-up-plan';

export function BalanceCheck({ cost, onPlan }: { cost: Cost; onPlan(): void }) {
  const { balance, isTyped } = useBalance();
  const { combinations, missingRadianite } = useTopUpPlan(cost, false);
  const [cheapest] = combinations;
  const currencies = (['premium', 'upgrade'] as const).filter((currency) => cost[currency] > 0);
  if (currencies.length === 0) return null;

  return (
    <Section title="Against your balance">
      <Panel role="group" aria-label="Against your balance">
        {currencies.map((currency) => (
          <View key={currency} className="gap-2">
            <ValueRow
              label={`${formatAmount(balance[currency])} of ${formatPrice(cost[currency], currency)}`}
              value={formatShortfall(computeShortfall(cost[currency], balance[currency]))}
            />
            <Meter
              label={`${CURRENCY_NAMES[currency]} covered`}
              value={balance[currency]}
              max={cost[currency]}
            />
          </View>
        ))}
        <Divider />
        <View className="-my-2.5 flex-row items-center justify-between gap-3">
          {cheapest ? (
            <Text className="shrink">
              Top up from about{' '}
              <Text weight="semibold">
                {formatMoney(cheapest.estimatedPrice, cheapest.currency)}
              </Text>
            </Text>
          ) : (
            <Text className="shrink">
              {missingRadianite > 0 ? 'Only Radianite is missing' : 'Your balance covers it'}
            </Text>
          )}
          <TextButton
            label="Plan"
            onPress={onPlan}
            trailing={<Icon glyph={ChevronRightIcon} size={15} color="bronze" />}
          />
        </View>
      </Panel>
      {isTyped && <Text variant="caption">Tap Plan to enter your balance.</Text>}
    </Section>
  );
}
