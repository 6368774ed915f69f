import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from '@/navigation/routes';

export const LINKING_CONFIG: LinkingOptions<RootRoutes>['config'] = {
  // A screen that a link opens has the tabs to go back to.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Search: 'search',
        Market: 'market',
        Wishlist: 'wishlist',
        History: 'history',
      },
    },
    SkinDetail: 'skins/:skinId',
    Planner: { path: 'planner', parse: { levelIndex: (text) => Number.parseInt(text, 10) || 1 } },
    BundleDetail: 'bundles/:bundleId',
    SharedStore: 's/:shareId',
    SignIn: 'sign-in',
    Profile: 'profile',
    Alerts: 'alerts',
    Settings: 'settings',
  },
};
