import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { CONNECTION_ADVICE } from '@/constants/copy';
import { RIOT_AUTH_ORIGIN } from '@/constants/riot';
import { describeFailure } from '@/hooks/use-connection';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';
import type { SignInViewProps } from '@/services/device-services';
import {
  createAuthorizePath,
  parseCallback,
  type RiotTokens,
} from '@/services/session/authorization';

/** Runs one sign-in attempt. Returns the web view's props, or null while the app is working. */
export function useSignIn(): SignInViewProps | null {
  const { services, session, signInFailure } = useRuntime();
  const navigation = useNavigation();
  const { openTab } = useRouter();
  const [attempt] = useState(() => ({
    state: services.createId(),
    nonce: services.createId(),
    controller: new AbortController(),
  }));
  const [isViewShown, setIsViewShown] = useState(false);
  const hasCallbackRef = useRef(false);
  const failureRef = useRef<string | null>('The page was closed before Riot confirmed it.');

  const failAttempt = useCallback(
    (reason: string) => {
      if (attempt.controller.signal.aborted) return;
      failureRef.current = reason;
      navigation.goBack();
    },
    [attempt, navigation],
  );

  // Cookies left by the last sign-out would sign the same account in again.
  useEffect(() => {
    session.cleanUpSession().then(
      () => setIsViewShown(true),
      () => failAttempt('The last session could not be cleared.'),
    );
  }, [session, failAttempt]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        attempt.controller.abort();
        signInFailure.setState(failureRef.current);
      }),
    [navigation, attempt, signInFailure],
  );

  async function completeAttempt(tokens: RiotTokens) {
    const previousScreen = navigation.getState()?.routes.at(-2)?.name;
    setIsViewShown(false);
    try {
      await session.signIn(tokens, attempt.controller.signal);
    } catch (error) {
      return failAttempt(describeFailure(error) ?? CONNECTION_ADVICE);
    }
    failureRef.current = null;
    signInFailure.setState(null);
    // The navigator removes this screen. Someone who signed in to compare stores stays there.
    if (previousScreen !== 'SharedStore') openTab('Home');
  }

  function handleNavigation(url: string): boolean {
    const callback = parseCallback(url, attempt.state);
    if (callback.kind === 'notCallback') return true;
    if (!hasCallbackRef.current) {
      hasCallbackRef.current = true;
      if (callback.kind === 'granted') void completeAttempt(callback.tokens);
      else failAttempt('Riot did not confirm it.');
    }
    return false;
  }

  if (!isViewShown) return null;
  return {
    url: RIOT_AUTH_ORIGIN + createAuthorizePath(attempt.state, attempt.nonce),
    onNavigate: handleNavigation,
    onError: () => failAttempt("Riot's page could not be loaded."),
  };
}
