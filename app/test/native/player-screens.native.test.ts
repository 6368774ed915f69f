import { screen, userEvent, within } from '@testing-library/react-native';

import {
  addToWishlist,
  closeApp,
  expectText,
  launchApp,
  launchAsPlayer,
  openTab,
  pressButton,
} from './app-driver';
import { control } from './backend';
import { connectivity } from './fakes/connectivity';
import { cookieStores } from './fakes/cookie-stores';
import { keychain } from './fakes/keychain';
import { taskScheduler } from './fakes/task-scheduler';

async function expectDailyOffers() {
  const { daily } = await control.getOffers('Ava');
  expect(daily).toHaveLength(4);
  for (const { name } of daily) expect(await screen.findAllByText(name)).not.toHaveLength(0);
}

async function openMarket(section: string) {
  await openTab('Market');
  await openTab(section);
}

beforeEach(async () => {
  await control.putInNightMarket('Ava', 'Elderflame Vandal');
  await launchAsPlayer('Ava');
});

test('Home shows the daily offers with a countdown', async () => {
  await expectDailyOffers();
  await expectText(/^Resets in \d\d:\d\d:\d\d$/);
});

test('an offline launch shows the cached store and disables Share', async () => {
  await closeApp();
  connectivity.setConnected(false);
  launchApp();
  await expectText(/^Offline, showing \d\d:\d\d$/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('pull-to-refresh reloads the store', async () => {
  await control.putInDailyStore('Ava', 'Sakura Vandal');
  const [homeScrollView] = screen.UNSAFE_getAllByType('RCTScrollView');
  homeScrollView.props.refreshControl.props.onRefresh();
  await expectText('Sakura Vandal');
});

test("the Daily market shows each offer's upgraded cost", async () => {
  await openMarket('Daily');
  expect(await screen.findAllByText('Fully upgraded')).toHaveLength(4);
});

test('a sealed card shows its skin and the wishlist glow only after the flip', async () => {
  await addToWishlist('Elderflame Vandal');
  await openMarket('Night Market');
  const [firstCard] = await screen.findAllByRole('button', { name: /^Sealed card/ });
  expect(screen.queryByText('Elderflame Vandal')).toBeNull();
  await userEvent.press(firstCard);
  await expectText('Elderflame Vandal');
  expect(screen.getByTestId('wishlist-glow')).toBeOnTheScreen();
});

test('a bundle opens with its items', async () => {
  await openMarket('Bundles');
  const [firstBundle] = await screen.findAllByRole('button', { name: /^Bundle ·/ });
  await userEvent.press(firstBundle);
  expect(await screen.findByRole('heading', { name: /^\d+ items$/ })).toBeOnTheScreen();
});

test('accessories are priced in Kingdom Credits', async () => {
  await openMarket('Accessories');
  expect(await screen.findAllByText(/^[\d,]+ Kingdom Credits$/)).toHaveLength(4);
});

test("History holds today's store", async () => {
  await openTab('History');
  await expectText('1 store saved');
  await expectDailyOffers();
});

test('Profile shows the rank and the battle pass', async () => {
  await pressButton('Profile');
  await expectText('Diamond 2');
  await expectText(/^Tier 35 of/);
});

test('Alerts lists the tier summary as unread', async () => {
  await pressButton('Alerts, 1 unread');
  expect(await screen.findByLabelText(/^Unread: /)).toBeOnTheScreen();
});

test('signing out clears the keychain, the cookies and the background task', async () => {
  await pressButton('Profile');
  await pressButton('Sign out');
  const sheet = within(await screen.findByLabelText('Sign out?'));
  await userEvent.press(sheet.getByRole('button', { name: 'Sign out' }));
  await expectText('Browsing as a guest');
  expect(keychain.items.size).toBe(0);
  expect(cookieStores.webView).toEqual([]);
  expect(taskScheduler.tasks.size).toBe(0);
});
