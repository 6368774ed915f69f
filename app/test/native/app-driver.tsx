import '../../global.css';

import { cleanupAsync, configure, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app';
import { TAB_ROLE } from '@/constants/accessibility';
import { createRuntime } from '@/services/runtime';

import { defineBackgroundTask } from '../../device/background-task';
import { createDeviceServices } from '../../device/device-services';
import { SignInWebView } from '../../device/sign-in-web-view';
import { connectBackend, submitLoginForm } from './backend';
import { API_URL } from './fakes/constants';
import { requestNavigation } from './fakes/web-view';

configure({ asyncUtilTimeout: 20_000 });

// React reports native-only faults, such as text outside <Text>, with console.error, and NativeWind
// reports a class change that remounts a component with console.log.
const consoleSpies = ['error', 'warn', 'log'].map((method) => jest.spyOn(console, method));

let runtime;

beforeEach(async () => {
  // Server responses and the clock update the screens outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await connectBackend();
});

afterEach(async () => {
  await closeApp();
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

/** Mounts the app on a new runtime, as the release entry does. Device state is kept. */
export function launchApp() {
  runtime = createRuntime(createDeviceServices(API_URL));
  defineBackgroundTask(runtime.storeCheck.runInBackground);
  render(
    <App runtime={runtime} SignInView={SignInWebView} linkPrefixes={['vitrine://', API_URL]} />,
  );
}

/** Waits for the runtime's pending work, which would otherwise write to the next test's storage. */
export async function closeApp() {
  if (!runtime) return;
  await cleanupAsync();
  const queries = runtime.queryClient.getQueryCache().getAll();
  await Promise.allSettled(queries.map((query) => query.promise));
  await runtime.storeCheck.reconcileState();
  runtime = undefined;
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const openTab = (name: string) => pressControl(TAB_ROLE, name);

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function launchAsGuest() {
  launchApp();
  await pressButton('Agree and turn on alerts');
}

export async function signIn(login: string) {
  await openTab('Home');
  await pressButton('Sign in');
  const webView = await screen.findByTestId('sign-in-web-view');
  requestNavigation(await submitLoginForm(webView.props.newSource.uri, login));
  await expectText("Today's store");
}

export async function launchAsPlayer(login: string) {
  await launchAsGuest();
  await signIn(login);
}

export async function searchSkins(query: string) {
  await openTab('Search');
  await userEvent.paste(await screen.findByPlaceholderText('Search skins'), query);
}

export async function addToWishlist(skinName: string) {
  await searchSkins(skinName);
  await pressButton(`Add ${skinName} to wishlist`);
  await screen.findByLabelText(`Edit ${skinName} on wishlist`);
}
