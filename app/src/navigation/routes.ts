import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MarketSection = 'daily' | 'nightMarket' | 'bundles' | 'accessories';

export type TabRoutes = {
  Home: undefined;
  Search: undefined;
  Market: { section: MarketSection } | undefined;
  Wishlist: undefined;
  History: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `entryId`, "Update" edits that wishlist entry. */
  SkinDetail: { skinId: string; entryId?: string };
  /** Plans one selection, or the wishlist without parameters. */
  Planner: { skinId: string; levelIndex?: number; variantId?: string } | undefined;
  BundleDetail: { bundleId: string };
  SharedStore: { shareId: string };
  SignIn: undefined;
  Profile: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
