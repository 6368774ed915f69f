import { clsx } from 'clsx';

import { Icon } from '@/components/ui/icon';
import { CheckIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface ChipProps {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function Chip({ label, isChecked, onPress }: ChipProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(
        'min-h-11 shrink flex-row items-center gap-1.5 rounded-full border px-4 py-2',
        isChecked ? 'border-carbon bg-carbon' : 'border-rule bg-card',
      )}
    >
      {isChecked && <Icon glyph={CheckIcon} size={15} color="card" strokeWidth={2} />}
      <Text variant="caption" color={isChecked ? 'card' : 'graphite'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
