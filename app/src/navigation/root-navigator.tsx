import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';

import { BackBar, MainBar } from '@/components/chrome/top-bar';
import { useIsSignedIn } from '@/hooks/use-account';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';
import type { RootRoutes } from '@/navigation/routes';
import { TabNavigator } from '@/navigation/tab-navigator';
import { AlertsScreen } from '@/screens/alerts-screen';
import { BundleDetailScreen } from '@/screens/bundle-detail-screen';
import { PlannerScreen } from '@/screens/planner-screen';
import { ProfileScreen } from '@/screens/profile-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { SharedStoreScreen } from '@/screens/shared-store-screen';
import { SignInScreen } from '@/screens/sign-in-screen';
import { SkinDetailScreen } from '@/screens/skin-detail-screen';
import type { SignInViewProps } from '@/services/device-services';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The tabs are always at the bottom of the stack, so they receive every notification tap. */
function TabsScreen() {
  const { notifier } = useRuntime().services;
  const { openTarget } = useRouter();
  useEffect(() => notifier.subscribeToTaps(openTarget), [notifier, openTarget]);
  return <TabNavigator />;
}

export function RootNavigator({ SignInView }: { SignInView: ComponentType<SignInViewProps> }) {
  const isSignedIn = useIsSignedIn();
  return (
    <Stack.Navigator screenOptions={{ header: () => <BackBar /> }}>
      <Stack.Screen name="Tabs" component={TabsScreen} options={{ header: () => <MainBar /> }} />
      <Stack.Screen
        name="SkinDetail"
        component={SkinDetailScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="Planner" component={PlannerScreen} />
      <Stack.Screen name="BundleDetail" component={BundleDetailScreen} />
      <Stack.Screen name="SharedStore" component={SharedStoreScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      {!isSignedIn && (
        <Stack.Screen
          name="SignIn"
          options={{ headerShown: false, animation: 'slide_from_bottom' }}
        >
          {(props) => <SignInScreen {...props} SignInView={SignInView} />}
        </Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
