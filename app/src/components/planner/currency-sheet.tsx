import { OptionSheet } from '@/components/ui/option-sheet';
import { useCurrency } from '@/hooks/use-top-up-plan';

// Hermes has no `Intl.DisplayNames`. A currency that the server adds later shows by its code alone.
const NAMES_BY_CODE: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  AUD: 'Australian dollar',
  IDR: 'Indonesian rupiah',
  KRW: 'South Korean won',
  PHP: 'Philippine peso',
  TRY: 'Turkish lira',
  TWD: 'New Taiwan dollar',
  VND: 'Vietnamese dong',
};

export function CurrencySheet({ onClosed }: { onClosed(): void }) {
  const { currency, currencies, setCurrency } = useCurrency();
  return (
    <OptionSheet
      title="Currency"
      options={currencies}
      value={currency}
      getLabel={(code) => [code, NAMES_BY_CODE[code]].filter(Boolean).join(' · ')}
      onChange={setCurrency}
      onClosed={onClosed}
    />
  );
}
