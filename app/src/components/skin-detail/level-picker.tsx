import { formatPrice, type Skin, type SkinLevel } from '@vitrine/core';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSkinData } from '@/hooks/use-skin-data';

interface LevelPickerProps {
  skin: Skin;
  levelIndex: number;
  onChange(levelIndex: number): void;
}

function describeFeature({ feature, index }: SkinLevel): string {
  return feature ?? (index === 1 ? 'Base skin' : 'Upgrade');
}

function describeCost({ index, upgradeCost }: SkinLevel, isOwned: boolean) {
  if (isOwned) return { visible: 'Owned', spoken: 'owned' };
  if (index === 1) return { visible: 'Base', spoken: 'included' };
  return { visible: `+${upgradeCost}`, spoken: formatPrice(upgradeCost, 'upgrade') };
}

export function LevelPicker({ skin, levelIndex, onChange }: LevelPickerProps) {
  const { ownedIds } = useSkinData().pricing;
  const chosenLevel = skin.levels[levelIndex - 1];
  return (
    <Section
      title="Level"
      trailing={chosenLevel && <Text variant="caption">{describeFeature(chosenLevel)}</Text>}
    >
      <View role="radiogroup" aria-label="Level" className="flex-row flex-wrap gap-2">
        {skin.levels.map((level) => {
          const isChosen = level.index === levelIndex;
          const cost = describeCost(level, ownedIds.has(level.id));
          return (
            <Touchable
              key={level.id}
              role="radio"
              aria-checked={isChosen}
              aria-label={`Level ${level.index}, ${describeFeature(level)}, ${cost.spoken}`}
              onPress={() => onChange(level.index)}
              className={clsx(
                'min-h-[46px] min-w-11 max-w-[140px] grow flex-row items-center justify-center gap-1 rounded-full border px-1.5',
                isChosen && 'border-carbon bg-carbon',
                level.index < levelIndex && 'border-rule bg-plinth',
                level.index > levelIndex && 'border-rule bg-card',
              )}
            >
              <Text weight="semibold" color={isChosen ? 'card' : 'carbon'}>
                {level.index}
              </Text>
              <Text variant="footnote" color={isChosen ? 'rule' : 'pebble'}>
                {cost.visible}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
