import { CURRENCY_NAMES, formatAmount, parseBalance, type Cost } from '@vitrine/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRuntime } from '@/hooks/use-runtime';

/** Stores each valid amount as it is typed. Invalid text restores the amount held at focus. */
export function BalanceField({ currency }: { currency: keyof Cost }) {
  const { typedBalance } = useRuntime().stores;
  const getStoredAmount = () => typedBalance.getState()[currency];
  const [amountAtFocus, setAmountAtFocus] = useState(getStoredAmount);
  const [text, setText] = useState(amountAtFocus > 0 ? formatAmount(amountAtFocus) : '');
  const parsed = parseBalance(text);
  useAnnouncement(parsed.kind === 'invalid' ? parsed.message : null);
  const label = `Your ${CURRENCY_NAMES[currency]}`;

  function changeText(newText: string) {
    setText(newText);
    const result = parseBalance(newText);
    const amount = result.kind === 'valid' ? result.amount : amountAtFocus;
    void typedBalance.tryUpdateValue((balance) => ({ ...balance, [currency]: amount }));
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text className="shrink">{label}</Text>
        <TextInput
          aria-label={label}
          aria-invalid={parsed.kind === 'invalid'}
          value={text}
          onChangeText={changeText}
          onFocus={() => setAmountAtFocus(getStoredAmount())}
          placeholder="0"

          inputMode="numeric"
          enterKeyHint="done"
          maxLength={24}
          className={clsx(
            'min-h-11 w-[44%] rounded-xl border bg-paper px-3 text-right font-medium text-[15px] text-carbon placeholder:text-pebble web:outline-none',
            parsed.kind === 'invalid' ? 'border-garnet' : 'border-rule focus:border-carbon',
          )}
        />
      </View>
      {parsed.kind === 'invalid' && (
        <Text role="alert" variant="caption" color="garnet" className="text-right">
          {parsed.message}
        </Text>
      )}
    </View>
  );
}
