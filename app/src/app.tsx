import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DataProvider } from '@/components/chrome/data-provider';
import { StorageFaultBanner } from '@/components/chrome/storage-fault-banner';
import { ToastHost } from '@/components/ui/toast-host';
import { RuntimeContext } from '@/hooks/use-runtime';
import { AppNavigation, type AppNavigationProps } from '@/navigation/app-navigation';
import type { Runtime } from '@/services/runtime';

void SplashScreen.preventAutoHideAsync();

const FONTS = { InstrumentSans_400Regular, InstrumentSans_500Medium, InstrumentSans_600SemiBold };

export function App({ runtime, ...navigationProps }: AppNavigationProps & { runtime: Runtime }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.loadState().then(() => setIsStateLoaded(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="dark" />
            <View className="flex-1 items-center bg-rule">
              <View className="w-full max-w-[480px] flex-1 overflow-hidden bg-paper">
                <DataProvider>
                  <AppNavigation {...navigationProps} />
                </DataProvider>
                <ToastHost />
                <StorageFaultBanner />
              </View>
            </View>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
