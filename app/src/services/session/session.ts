import { noop } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS, toIsoTime } from '@vitrine/core';
import { Mutex } from 'async-mutex';

import { hasStatus, type Credentials } from '@/services/api-client';
import type { DeviceServices } from '@/services/device-services';
import type { RiotTokens } from '@/services/session/authorization';
import { formatCookieHeader, reauthWithCookies } from '@/services/session/cookie-reauth';
import { createSecretStorage } from '@/services/session/secret-storage';
import type { Account } from '@/store/account';
import type { PersistedStore } from '@/store/persisted-store';

const EXPIRY_MARGIN_MS = MINUTE_MS;
const SESSION_ENDED_MESSAGE = 'The session that started this request has ended';

interface SessionDependencies {
  services: DeviceServices;
  account: PersistedStore<Account>;
  clearPlayerData(): Promise<void>;
}

export function createSession({ services, account, clearPlayerData }: SessionDependencies) {
  const { api, clock, cookieJar, riotAuth } = services;
  const secrets = createSecretStorage(services.secureStorage);
  const secretsMutex = new Mutex();
  /** Increases at each sign-out. Work that began under an earlier generation is dropped. */
  let currentGeneration = 0;
  let pendingRenewal: { generation: number; result: Promise<Credentials> } | null = null;

  function assertActive(generation: number): void {
    if (generation !== currentGeneration || account.getState().status !== 'signedIn') {
      throw new Error(SESSION_ENDED_MESSAGE);
    }
  }

  function accessSecrets<Result>(generation: number, operation: () => Promise<Result>) {
    return secretsMutex.runExclusive(() => {
      assertActive(generation);
      return operation();
    });
  }

  async function exchangeTokens({ accessToken, idToken, lifetimeSeconds }: RiotTokens) {
    const expiresAt = clock.now() + lifetimeSeconds * SECOND_MS;
    const { playerId, entitlementToken, region } = await api.createSession(accessToken, idToken);
    return { playerId, credentials: { accessToken, entitlementToken, region, expiresAt } };
  }

  /** Completes the last sign-out, also one that a crash interrupted. */
  function cleanUpSession(): Promise<void> {
    return secretsMutex.runExclusive(async () => {
      const current = await account.loadValue();
      if (current.status === 'signedIn' || current.isCleanedUp) return;
      await Promise.all([secrets.clearSecrets(), cookieJar.clearCookies(), clearPlayerData()]);
      await account.updateValue(() => ({ ...current, isCleanedUp: true }));
    });
  }

  async function endSession(expiredAt: string | null): Promise<void> {
    currentGeneration += 1;
    await account.updateValue(({ playerId }) => ({
      status: 'signedOut',
      playerId,
      expiredAt,
      isCleanedUp: false,
    }));
    await cleanUpSession();
  }

  async function expireSession(generation: number): Promise<never> {
    assertActive(generation);
    await endSession(toIsoTime(clock.now()));
    throw new Error(SESSION_ENDED_MESSAGE);
  }

  async function renewCredentials(generation: number, staleToken?: string): Promise<Credentials> {
    const stored = await accessSecrets(generation, secrets.readCredentials);
    // A 401 can arrive after another request has already renewed the token.
    if (stored && stored.accessToken !== staleToken) return stored;

    const cookies = await accessSecrets(generation, secrets.readCookies);
    const renewal = await reauthWithCookies(services, cookies ?? {});
    if (!renewal) return expireSession(generation);
    // Riot has rotated the cookies, so they are saved before anything else can fail.
    await accessSecrets(generation, () => secrets.writeCookies(renewal.cookies));

    const { playerId, credentials } = await exchangeTokens(renewal.tokens);
    if (playerId !== account.getState().playerId) return expireSession(generation);
    await accessSecrets(generation, () => secrets.writeCredentials(credentials));
    return credentials;
  }

  /** Parallel requests share one reauth. */
  function joinRenewal(generation: number, staleToken?: string): Promise<Credentials> {
    assertActive(generation);
    if (pendingRenewal?.generation === generation) return pendingRenewal.result;
    const result = renewCredentials(generation, staleToken).finally(() => {
      if (pendingRenewal?.result === result) pendingRenewal = null;
    });
    pendingRenewal = { generation, result };
    return result;
  }

  /** Renews expired credentials first, and once more on a 401. */
  async function sendAuthorized<Reply>(request: (credentials: Credentials) => Promise<Reply>) {
    const generation = currentGeneration;
    const stored = await accessSecrets(generation, secrets.readCredentials);
    const isUsable = stored && stored.expiresAt - EXPIRY_MARGIN_MS > clock.now();
    const credentials = isUsable ? stored : await joinRenewal(generation, stored?.accessToken);
    const reply = await request(credentials).catch(async (error: unknown) => {
      if (!hasStatus(error, 401)) throw error;
      return request(await joinRenewal(generation, credentials.accessToken));
    });
    assertActive(generation);
    return reply;
  }

  /** Stores nothing if `signal` aborts first, as it does when the player closes Sign-in. */
  async function signIn(tokens: RiotTokens, signal?: AbortSignal): Promise<void> {
    const { playerId, credentials } = await exchangeTokens(tokens);
    const cookies = await cookieJar.readRiotCookies();
    await secretsMutex.runExclusive(async () => {
      if (signal?.aborted) throw new Error('Sign-in was cancelled');
      await secrets.writeCookies(cookies);
      await secrets.writeCredentials(credentials);
      await account.updateValue(() => ({ status: 'signedIn', playerId }));
    });
  }

  async function signOut(): Promise<void> {
    const cookies = await secrets.readCookies().catch(() => null);
    await endSession(null);
    // Best effort: the device is signed out whether or not Riot answers.
    if (cookies) riotAuth.sendRequest('/logout', formatCookieHeader(cookies)).catch(noop);
  }

  return { signIn, signOut, sendAuthorized, cleanUpSession };
}
export type Session = ReturnType<typeof createSession>;
