import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { emitWebViewEvent, getWebView, requestNavigation } from '../test/native/fakes/web-view';
import { SignInWebView } from './sign-in-web-view';

const SIGN_IN_URL = 'https://auth.riotgames.com/authorize';
const CALLBACK_URL = 'https://playvalorant.com/opt_in#access_token=a';
const LOAD_ERROR = { url: SIGN_IN_URL, code: -2, description: 'Host not found' };

const onNavigate = jest.fn((url) => url !== CALLBACK_URL);
const onError = jest.fn();

beforeEach(() => {
  render(<SignInWebView url={SIGN_IN_URL} onNavigate={onNavigate} onError={onError} />);
});

test('loads the page with no injected script, message channel or custom user agent', () => {
  const { props } = getWebView();
  expect(props.newSource.uri).toBe(SIGN_IN_URL);
  const intrusiveProps = Object.keys(props).filter(
    (name) => /^injected(?!.*MainFrameOnly)|userAgent|messagingEnabled/i.test(name) && props[name],
  );
  expect(intrusiveProps).toEqual([]);
});

test('shows a loading indicator until the page has loaded', () => {
  expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();
  emitWebViewEvent('onLoadingStart', { url: SIGN_IN_URL });
  emitWebViewEvent('onLoadingFinish', { url: SIGN_IN_URL });
  expect(screen.queryByLabelText(/Loading/)).toBeNull();
});

test('reports the callback and does not load it', () => {
  expect(requestNavigation(CALLBACK_URL)).toBe(false);
  expect(onNavigate).toHaveBeenCalledWith(CALLBACK_URL);
});

test('reports a callback that loaded without a request', () => {
  emitWebViewEvent('onLoadingStart', { url: CALLBACK_URL });
  expect(onNavigate).toHaveBeenCalledWith(CALLBACK_URL);
});

test('loads a social sign-in provider', () => {
  expect(requestNavigation('https://appleid.apple.com/auth')).toBe(true);
});

test('loads a sub-frame without reporting it', () => {
  expect(requestNavigation('about:srcdoc', { isTopFrame: false })).toBe(true);
  expect(onNavigate).not.toHaveBeenCalled();
});

test.each(['http://auth.riotgames.com/', 'intent://open', 'vitrine://s/abc'])(
  'neither loads nor hands off %s',
  (url) => {
    expect(requestNavigation(url)).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test('reports a load error', () => {
  emitWebViewEvent('onLoadingError', LOAD_ERROR);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('ignores a load error after the callback', () => {
  requestNavigation(CALLBACK_URL);
  emitWebViewEvent('onLoadingError', LOAD_ERROR);
  expect(onError).not.toHaveBeenCalled();
  expect(screen.queryByText('Error loading page')).toBeNull();
});
