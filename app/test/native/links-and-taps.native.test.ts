import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createApiClient } from '../../device/api-client';
import {
  addToWishlist,
  closeApp,
  expectText,
  launchApp,
  launchAsGuest,
  launchAsPlayer,
  pressButton,
  signIn,
} from './app-driver';
import { control } from './backend';
import { API_URL } from './fakes/constants';
import { linking } from './fakes/linking';
import { notificationCenter } from './fakes/notifications';

describe('a tap on a wishlist notification', () => {
  beforeEach(async () => {
    await control.putInDailyStore('Ava', 'Sakura Vandal');
    await launchAsGuest();
    await addToWishlist('Sakura Vandal');
    await signIn('Ava');
    await waitFor(() => expect(notificationCenter.presented).toHaveLength(1));
  });

  test('opens the skin in a running app', async () => {
    act(() => notificationCenter.tapNotification(notificationCenter.presented[0]));
    expect(await screen.findByRole('heading', { name: 'Sakura Vandal' })).toBeOnTheScreen();
  });

  test('opens the skin from a cold start', async () => {
    await closeApp();
    notificationCenter.tapNotification(notificationCenter.presented[0]);
    launchApp();
    expect(await screen.findByRole('heading', { name: 'Sakura Vandal' })).toBeOnTheScreen();
  });
});

describe("a friend's share link", () => {
  let shareId: string;

  beforeEach(async () => {
    const api = createApiClient(API_URL);
    const credentials = await control.mintTokens('Ben');
    const { date, offers } = await api.getDailyStore(credentials);
    const offerSkinIds = offers.map(({ skinId }) => skinId);
    const link = await api.createShareLink(credentials, { kind: 'daily', date, offerSkinIds });
    shareId = link.id;
  });

  test('opens after Onboarding on a first launch', async () => {
    linking.openUrl(`${API_URL}/s/${shareId}`);
    await launchAsGuest();
    await expectText("A friend's store");
  });

  test("opens from a cold start, beside the player's own store", async () => {
    await launchAsPlayer('Ava');
    await closeApp();
    linking.openUrl(`${API_URL}/s/${shareId}`);
    launchApp();
    await expectText('Yours');
  });

  test('opens in a running app through the vitrine scheme', async () => {
    await launchAsGuest();
    await expectText('Browsing as a guest');
    act(() => linking.openUrl(`vitrine://s/${shareId}`));
    await expectText("A friend's store");
  });
});

test("sharing hands a link to the system's dialog", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launchAsPlayer('Ava');
  await pressButton('Share');
  await pressButton('Send link');
  await waitFor(() => expect(JSON.stringify(share.mock.lastCall)).toMatch(/\/s\/[\w-]+/));
});
