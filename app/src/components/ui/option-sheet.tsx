import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { CheckIcon } from '@/components/ui/icons';
import { Sheet, useCloseSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel?(option: Value): string;
  onChange(option: Value): void;
  onClosed(): void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  getLabel,
  onChange,
  onClosed,
}: OptionSheetProps<Value>) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} onClosed={onClosed}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => {
              onChange(option);
              closeSheet();
            }}
            className="min-h-[52px] flex-row items-center justify-between gap-3 border-t border-rule"
          >
            <Text weight={option === value ? 'semibold' : 'regular'} className="shrink">
              {getLabel?.(option) ?? option}
            </Text>
            {option === value && <Icon glyph={CheckIcon} strokeWidth={2} />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
