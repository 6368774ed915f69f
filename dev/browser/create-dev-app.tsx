import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from '@vitrine/app/device/api-client';
import { SECOND_MS } from '@vitrine/core';
import { create as createAxios } from 'axios';

import { App } from '@/app';
import { REQUEST_TIMEOUT_MS } from '@/services/api-client';
import type { SignInViewProps } from '@/services/device-services';
import { createRuntime } from '@/services/runtime';

import { startDevClock } from './dev-clock';
import type { DevConfig } from './dev-config';
import type { DevTools } from './dev-tools';
import { createIntervalScheduler } from './interval-scheduler';
import { createLocalNotifier } from './local-notifier';
import { networkMonitor } from './network-monitor';
import { NotificationBanners } from './notification-banners';
import { createRiotRelay } from './riot-relay';
import { secureStorage } from './secure-storage';
import { seedHistory } from './seed-history';
import { SignInFrame } from './sign-in-frame';
import { createBrowserSystem } from './system-actions';
import { SystemDialog } from './system-dialog';

export function createDevApp({ apiUrl, standInUrl }: DevConfig) {
  const api = createApiClient(apiUrl);
  const deviceRoutes = createAxios({
    baseURL: `${standInUrl}/device`,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const clock = startDevClock(deviceRoutes);
  const relay = createRiotRelay(deviceRoutes);
  const notifier = createLocalNotifier(clock, localStorage);
  const system = createBrowserSystem(notifier);
  const linkPrefixes = [window.location.origin];
  setInterval(notifier.deliverDueNotifications, SECOND_MS);

  const runtime = createRuntime({
    api: { ...api, createSession: createSessionAndSeedHistory },
    notifier,
    storage: AsyncStorage,
    secureStorage,
    cookieJar: relay.cookieJar,
    riotAuth: relay.riotAuth,
    backgroundScheduler: createIntervalScheduler(runStoreCheck),
    network: networkMonitor,
    system,
    clock,
    createId: () => crypto.randomUUID(),
  });

  function runStoreCheck(): Promise<void> {
    return runtime.storeCheck.runInBackground();
  }

  async function createSessionAndSeedHistory(accessToken: string, idToken: string) {
    const grant = await api.createSession(accessToken, idToken);
    await seedHistory(deviceRoutes, runtime, grant.playerId);
    return grant;
  }

  const devTools: DevTools = {
    listNotifications: notifier.listNotifications,
    setNotificationPermission: system.setNotificationPermission,
    listShares: system.listShares,
    syncClock: () => clock.syncOffset().then(notifier.deliverDueNotifications),
    runBackgroundTask: () => clock.syncOffset().then(runStoreCheck),
  };

  function SignInView(props: SignInViewProps) {
    return <SignInFrame {...props} relayPrefix={relay.getWebViewPrefix()} />;
  }

  function DevApp() {
    return (
      <>
        <App runtime={runtime} SignInView={SignInView} linkPrefixes={linkPrefixes} />
        <NotificationBanners notifier={notifier} />
        <SystemDialog system={system} />
      </>
    );
  }

  return { DevApp, devTools };
}
