import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import {
  CalendarDaysIcon,
  HeartIcon,
  HouseIcon,
  SearchIcon,
  StoreIcon,
} from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import type { TabRoutes } from '@/navigation/routes';

const TAB_ICONS = {
  Home: HouseIcon,
  Search: SearchIcon,
  Market: StoreIcon,
  Wishlist: HeartIcon,
  History: CalendarDaysIcon,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      aria-label="Main"
      className="flex-row border-t border-rule bg-paper px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'carbon' : 'pebble';
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={isActive}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name, params);
            }}
            className="h-[58px] flex-1 items-center justify-center gap-1"
          >
            <Icon
              glyph={TAB_ICONS[name as keyof TabRoutes]}
              size={23}
              color={color}
              strokeWidth={isActive ? 2 : 1.4}
            />
            <Text
              variant="footnote"
              weight={isActive ? 'semibold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
