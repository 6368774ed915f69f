import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/chrome/tab-bar';
import { useIsSignedIn } from '@/hooks/use-account';
import type { TabRoutes } from '@/navigation/routes';
import { TabLayout } from '@/navigation/tab-layout';
import { HistoryScreen } from '@/screens/history-screen';
import { HomeScreen } from '@/screens/home-screen';
import { MarketScreen } from '@/screens/market-screen';
import { SearchScreen } from '@/screens/search-screen';
import { WishlistScreen } from '@/screens/wishlist-screen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const isSignedIn = useIsSignedIn();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      {isSignedIn && <Tabs.Screen name="Market" component={MarketScreen} />}
      <Tabs.Screen name="Wishlist" component={WishlistScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
    </Tabs.Navigator>
  );
}
