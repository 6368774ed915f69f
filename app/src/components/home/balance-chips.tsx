import { formatAmount, formatPrice } from '@vitrine/core';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useResource } from '@/hooks/use-resource';

const CHIPS = [
  { currency: 'premium', name: 'VP' },
  { currency: 'upgrade', name: 'Radianite' },
  { currency: 'accessory', name: 'Credits' },
] as const;

export function BalanceChips() {
  const wallet = useResource('wallet').data?.value;
  if (!wallet) return null;
  return (
    <View role="list" aria-label="Balances" className="-mt-2 flex-row flex-wrap gap-2">
      {CHIPS.map(({ currency, name }) => (
        <View
          key={currency}
          accessible
          role="listitem"
          aria-label={formatPrice(wallet[currency], currency)}
          className="rounded-full border border-rule bg-card px-3 py-[7px]"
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
