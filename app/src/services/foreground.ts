import { focusManager, noop } from '@tanstack/react-query';
import { SECOND_MS } from '@vitrine/core';
import { AppState } from 'react-native';

import { computeNextCheckTime } from '@/services/check-timing';
import { QUERY_KEYS } from '@/services/query-keys';
import type { Runtime } from '@/services/runtime';

/** Runs the clock and triggers the store check while screens are mounted. Returns the stop function. */
export function startForegroundWork(runtime: Runtime): () => void {
  const { services, stores, storeCheck, playerData, serverClock, isOnline } = runtime;
  let nextCheckTime = Infinity;

  async function checkStore(): Promise<void> {
    nextCheckTime = Infinity;
    void runtime.catalog.refreshCatalog();
    const error = await storeCheck.runInForeground().then(
      () => null,
      (reason: unknown) => reason,
    );

    const { status, playerId } = stores.account.getState();
    if (status !== 'signedIn') return;
    const resetAt = playerData.getCached(playerId, 'daily')?.value.resetAt;
    const otherEndTimes = [
      playerData.getCached(playerId, 'nightMarket')?.value,
      playerData.getCached(playerId, 'accessories')?.value,
      ...(playerData.getCached(playerId, 'bundles')?.value ?? []),
    ].map((market) => market?.endsAt);
    nextCheckTime = computeNextCheckTime(
      { error, resetAt, otherEndTimes },
      serverClock.now(),
      Math.random(),
    );
  }

  function publishTime(): void {
    if (AppState.currentState === 'background') return;
    runtime.currentTime.setState(serverClock.now());
    if (serverClock.now() >= nextCheckTime) void checkStore();
  }

  function refreshAll(): void {
    const { backgroundScheduler } = services;
    const isSignedIn = stores.account.getState().status === 'signedIn';
    // Where the system refuses background work, the reminders cover for it.
    (isSignedIn ? backgroundScheduler.registerTask() : backgroundScheduler.unregisterTask()).catch(
      noop,
    );
    void runtime.queryClient.invalidateQueries({ queryKey: QUERY_KEYS.notificationPermission });
    void checkStore();
    publishTime();
  }

  // iOS also mounts the screens when it launches the app for the background task.
  if (AppState.currentState !== 'background') refreshAll();
  const timer = setInterval(publishTime, SECOND_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // Pauses the queries that poll.
    focusManager.setFocused(state === 'active');
    if (state === 'active') refreshAll();
  });
  const unsubscribers = [
    stores.account.subscribe((account, previous) => {
      if (account.status !== previous.status) refreshAll();
    }),
    // A failure here is retried by the next check.
    stores.alertSettings.subscribe(() => storeCheck.reconcileState().catch(noop)),
    services.network.subscribe((isNowOnline) => isOnline.setState(isNowOnline)),
    isOnline.subscribe((isNowOnline) => {
      if (isNowOnline) void checkStore();
    }),
  ];

  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
