import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { COLORS } from '@vitrine/core';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useState, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { SheetHost } from '@/components/ui/sheet-host';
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
          // Otherwise a recreated Android activity would open the same link again.
          onReady={clearInitialURL}
          documentTitle={{ enabled: false }}
        >
          <SheetHost>
            <RootNavigator SignInView={SignInView} />
          </SheetHost>
        </NavigationContainer>
      ) : (
        <OnboardingScreen />
      )}
    </ErrorBoundary>
  );
}
