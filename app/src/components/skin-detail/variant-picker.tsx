import {
  findVariant,
  formatPrice,
  getTopLevelIndex,
  type Selection,
  type Skin,
} from '@vitrine/core';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { LockIcon } from '@/components/ui/icons';
import { Picture } from '@/components/ui/picture';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSkinData } from '@/hooks/use-skin-data';

const BASE_NAME = 'Base colour';

interface VariantPickerProps {
  skin: Skin;
  selection: Selection;
  onChange(variantId: string | null): void;
}

export function VariantPicker({ skin, selection, onChange }: VariantPickerProps) {
  const { ownedIds } = useSkinData().pricing;
  const topLevelIndex = getTopLevelIndex(skin);
  const isLocked = selection.levelIndex < topLevelIndex;
  const options = [
    { id: null, name: BASE_NAME, swatchUrl: skin.swatchUrl, caption: 'Base', label: BASE_NAME },
    ...skin.variants.map(({ id, name, swatchUrl, upgradeCost }) => ({
      id,
      name,
      swatchUrl,
      caption: ownedIds.has(id) ? 'Owned' : `+${upgradeCost}`,
      label: `${name}, ${ownedIds.has(id) ? 'owned' : formatPrice(upgradeCost, 'upgrade')}`,
    })),
  ];
  const status = (
    <View className="shrink flex-row items-center gap-1">
      {isLocked && <Icon glyph={LockIcon} size={13} color="pebble" />}
      <Text variant="caption" className="shrink">
        {isLocked
          ? `Unlocks at level ${topLevelIndex}`
          : (findVariant(skin, selection)?.name ?? BASE_NAME)}
      </Text>
    </View>
  );

  return (
    <Section title="Variant" trailing={status}>
      <View
        role="radiogroup"
        aria-label="Variant"
        aria-disabled={isLocked}
        className={clsx('-ml-1 flex-row flex-wrap gap-3', isLocked && 'opacity-35')}
      >
        {options.map(({ id, name, swatchUrl, caption, label }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === selection.variantId}
            aria-label={label}
            disabled={isLocked}
            onPress={() => onChange(id)}
            className="items-center gap-1"
          >
            <View
              className={clsx(
                'rounded-full border-[1.5px] p-0.5',
                id === selection.variantId ? 'border-carbon' : 'border-transparent',
              )}
            >
              <View className="h-11 w-11 overflow-hidden rounded-full border border-rule bg-plinth">
                <Picture
                  url={swatchUrl}
                  contentFit="cover"
                  fallback={
                    <Text weight="medium" maxFontSizeMultiplier={1.3}>
                      {name.slice(0, 2)}
                    </Text>
                  }
                />
              </View>
            </View>
            <Text variant="footnote">{caption}</Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}
