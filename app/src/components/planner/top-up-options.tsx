import {
  formatMoney,
  formatPacks,
  formatPrice,
  type TopUpCombination,
  type TopUpPlan,
} from '@vitrine/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { CurrencySheet } from '@/components/planner/currency-sheet';
import { Icon } from '@/components/ui/icon';
import { ChevronDownIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useCurrency } from '@/hooks/use-top-up-plan';

interface CombinationRowProps {
  combination: TopUpCombination;
  shortfall: number;
  isCheapest: boolean;
}

function CombinationRow({ combination, shortfall, isCheapest }: CombinationRowProps) {
  const surplus = combination.amount - shortfall;
  return (
    <View
      role="listitem"
      accessible
      className={clsx(
        'flex-row flex-wrap items-center gap-x-3 rounded-[20px] border bg-card px-[18px] py-3',
        isCheapest ? 'border-carbon' : 'border-rule',
      )}
    >
      <View className="min-w-[45%] flex-1">
        <Text weight="semibold" isTabular>
          {formatPacks(combination.items)}
        </Text>
        <Text variant="caption">
          {isCheapest && (
            <Text variant="caption" weight="medium" color="bronze">
              Cheapest ·{' '}
            </Text>
          )}
          {surplus > 0 ? formatPrice(surplus) : 'nothing'} left over
        </Text>
      </View>
      <View className="ml-auto items-end">
        <Text variant="title" isTabular>
          {formatMoney(combination.estimatedPrice, combination.currency)}
        </Text>
        <Text variant="caption">Estimate</Text>
      </View>
    </View>
  );
}

export function TopUpOptions({
  plan: { combinations, shortfall, simplerTopUp },
}: {
  plan: TopUpPlan;
}) {
  const { currency } = useCurrency();
  const [isCurrencyOpen, setIsCurrencyOpen] = useState(false);
  const currencyButton = (
    <TextButton
      label={currency}
      aria-label={`Currency: ${currency}`}
      color="graphite"
      trailing={<Icon glyph={ChevronDownIcon} size={14} />}
      onPress={() => setIsCurrencyOpen(true)}
      className="rounded-full border border-rule bg-card px-3.5"
    />
  );
  return (
    <Section title="Ways to top up" trailing={currencyButton}>
      <View role="list" aria-label="Ways to top up" className="gap-2.5">
        {combinations.map((combination, index) => (
          <CombinationRow
            key={index}
            combination={combination}
            shortfall={shortfall}
            isCheapest={index === 0}
          />
        ))}
      </View>
      {simplerTopUp && (
        <Text variant="caption" weight="medium" color="bronze" className="text-center">
          Fewer purchases: {formatPacks(simplerTopUp.combination.items)} for{' '}
          {formatMoney(simplerTopUp.extraPrice, currency)} more
        </Text>
      )}
      {isCurrencyOpen && <CurrencySheet onClosed={() => setIsCurrencyOpen(false)} />}
    </Section>
  );
}
