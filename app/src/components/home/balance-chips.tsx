import { formatAmount, formatPrice } from '@vitrine/core';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useResource } from '@/hooks/use-resource';

const CHIPS = [
  { currency: 'premium', name: 'VP' },
  { currency: 'upgrade', name: 'Radianite' },
  { currency: 'accessory', name: 'Credits' },
] as const;

export function BalanceChips() {
  const wallet = useResource('wallet').data?.value;
  const isNarrow = useIsNarrow();
  if (!wallet) return null;
  return (
    <View
      role="list"
      aria-label="Balances"
      className={clsx('-mt-2 flex-row flex-wrap', isNarrow ? 'gap-1' : 'gap-2')}
    >
      {CHIPS.map(({ currency, name }) => (
        <View
          key={currency}
          accessible
          role="listitem"
          aria-label={formatPrice(wallet[currency], currency)}
          className={clsx(
            'rounded-full border border-rule bg-card py-[7px]',
            isNarrow ? 'px-[7px]' : 'px-3',
          )}
        >
          <Text variant="caption" color="graphite">
            <Text variant="caption" weight="semibold" color="carbon">
              {formatAmount(wallet[currency])}
            </Text>{' '}
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
