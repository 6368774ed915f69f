import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import type { MarketSection } from '@/navigation/routes';

const TABS: { section: MarketSection; label: string }[] = [
  { section: 'daily', label: 'Daily' },
  { section: 'nightMarket', label: 'Night Market' },
  { section: 'bundles', label: 'Bundles' },
  { section: 'accessories', label: 'Accessories' },
];

interface SectionTabsProps {
  activeSection: MarketSection;
  onChange(section: MarketSection): void;
}

export function SectionTabs({ activeSection, onChange }: SectionTabsProps) {
  const variant = useIsNarrow() ? 'caption' : 'body';
  return (
    <View className="border-b border-rule bg-card">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          role="tablist"
          aria-label="Markets"
          className="grow flex-row justify-between gap-3 px-4"
        >
          {TABS.map(({ section, label }) => {
            const isActive = section === activeSection;
            return (
              <Touchable
                key={section}
                role={TAB_ROLE}
                aria-selected={isActive}
                onPress={() => onChange(section)}
                className={clsx(
                  'min-h-11 min-w-11 items-center justify-center border-b-2',
                  isActive ? 'border-bronze' : 'border-transparent',
                )}
              >
                <Text
                  variant={variant}
                  weight={isActive ? 'semibold' : 'regular'}
                  color={isActive ? 'carbon' : 'pebble'}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
