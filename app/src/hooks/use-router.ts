import { StackActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AlertTarget } from '@vitrine/core';
import { useMemo } from 'react';

import type { MarketSection, RootRoutes, TabRoutes } from '@/navigation/routes';

export function useRouter() {
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  return useMemo(() => {
    const showTabs = (params: NavigatorScreenParams<TabRoutes>) =>
      navigation.dispatch(StackActions.popTo('Tabs', params));
    const openTab = (screen: Exclude<keyof TabRoutes, 'Market'>) => showTabs({ screen });
    const openMarket = (section: MarketSection) =>
      showTabs({ screen: 'Market', params: { section } });
    const openSkin = (params: RootRoutes['SkinDetail']) =>
      navigation.dispatch(StackActions.push('SkinDetail', params));

    function openTarget(target: AlertTarget): void {
      switch (target.screen) {
        case 'skin':
          return openSkin({ skinId: target.skinId });
        case 'nightMarket':
          return openMarket('nightMarket');
        case 'alerts':
          return navigation.navigate('Alerts');
        case 'home':
          return openTab('Home');
      }
    }

    return {
      navigate: navigation.navigate,
      goBack: navigation.goBack,
      openTab,
      openMarket,
      openSkin,
      openTarget,
    };
  }, [navigation]);
}
