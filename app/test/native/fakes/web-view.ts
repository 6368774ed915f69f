import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export const webViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

export const getWebView = () => screen.getByTestId('sign-in-web-view');

export function emitWebViewEvent(handlerName: string, nativeEvent: object) {
  let isDefaultPrevented = false;
  act(() =>
    getWebView().props[handlerName]({
      nativeEvent,
      persist() {},
      preventDefault: () => (isDefaultPrevented = true),
      isDefaultPrevented: () => isDefaultPrevented,
    }),
  );
}

/** Asks whether `url` may load, as the native view does, and returns the answer. */
export function requestNavigation(url: string, overrides = {}): boolean {
  // Android's event has no `isTopFrame`.
  const frame = Platform.OS === 'ios' ? { isTopFrame: true } : {};
  emitWebViewEvent('onShouldStartLoadWithRequest', {
    url,
    lockIdentifier: 1,
    ...frame,
    ...overrides,
  });
  return webViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}
