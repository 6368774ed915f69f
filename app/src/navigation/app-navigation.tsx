import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { COLORS } from '@vitrine/core';
import { useLinkingURL } from 'expo-linking';
import { useState, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import { LINKING_CONFIG } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/root-navigator';
import { CrashScreen } from '@/screens/crash-screen';
import { OnboardingScreen } from '@/screens/onboarding-screen';
import type { SignInViewProps } from '@/services/device-services';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.paper } };
const HOME_STATE = { routes: [{ name: 'Tabs' }] };

export interface AppNavigationProps {
  SignInView: ComponentType<SignInViewProps>;
  linkPrefixes: string[];
}

export function AppNavigation({ SignInView, linkPrefixes }: AppNavigationProps) {
  const hasConsented = useStore(useRuntime().stores.hasConsented);
  // Tracked above the navigator, so that a link that arrives during Onboarding opens after it.
  const latestUrl = useLinkingURL();
  const [hasCrashed, setHasCrashed] = useState(false);

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setHasCrashed(true)}>
      {hasConsented ? (
        <NavigationContainer
          theme={THEME}
          // The link that opened the app could lead back to the screen that crashed.
          initialState={hasCrashed ? HOME_STATE : undefined}
          linking={{
            prefixes: linkPrefixes,
            config: LINKING_CONFIG,
            getInitialURL: () => latestUrl,
          }}
          documentTitle={{ enabled: false }}
        >
          <BottomSheetModalProvider>
            <RootNavigator SignInView={SignInView} />
          </BottomSheetModalProvider>
        </NavigationContainer>
      ) : (
        <OnboardingScreen />
      )}
    </ErrorBoundary>
  );
}
