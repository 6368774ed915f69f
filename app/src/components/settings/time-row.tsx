import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { LinkRow } from '@/components/ui/link-row';
import { Sheet, useCloseSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const WHOLE_HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

interface TimeRowProps {
  label: string;
  time: string;
  /** The other end of the quiet hours: equal ends would make them empty. */
  excludedTime: string;
  onChange(time: string): void;
}

export function TimeRow({ label, time, excludedTime, onChange }: TimeRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = useCloseSheet();

  function renderOption(option: string) {
    const isChosen = option === time;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={isChosen}
        disabled={option === excludedTime}
        onPress={() => {
          onChange(option);
          closeSheet();
        }}
        className={clsx(
          'min-h-11 min-w-[22%] grow items-center justify-center rounded-full border px-2',
          isChosen ? 'border-carbon bg-carbon' : 'border-rule bg-card',
          option === excludedTime && 'opacity-40',
        )}
      >
        <Text color={isChosen ? 'card' : 'carbon'} isTabular>
          {option}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <LinkRow label={label} value={time} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClosed={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
            {WHOLE_HOURS.map(renderOption)}
          </View>
        </Sheet>
      )}
    </>
  );
}
