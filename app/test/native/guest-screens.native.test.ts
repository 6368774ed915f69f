import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { COLORS } from '@vitrine/core';
import { Linking } from 'react-native';

import {
  addToWishlist,
  expectText,
  launchApp,
  launchAsGuest,
  openTab,
  pressButton,
  pressControl,
  searchSkins,
} from './app-driver';
import { notificationCenter } from './fakes/notifications';
import { emitWebViewEvent } from './fakes/web-view';

test("Onboarding has NativeWind's native styles", async () => {
  launchApp();
  const name = 'Agree and turn on alerts';
  expect(await screen.findByRole('button', { name })).toHaveStyle({
    backgroundColor: COLORS.carbon,
    minHeight: 52,
    paddingLeft: 20,
  });
  expect(screen.getByText(name)).toHaveStyle({ fontFamily: 'InstrumentSans_500Medium' });
});

test('Onboarding requests the notification permission and leads to Home', async () => {
  await launchAsGuest();
  await expectText('See your daily store');
  expect(notificationCenter.permission).toBe('granted');
});

test('a denied permission shows a banner that opens system settings', async () => {
  notificationCenter.promptAnswer = 'denied';
  await launchAsGuest();
  await pressButton('Alerts');
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('after Onboarding', () => {
  beforeEach(launchAsGuest);

  test('a search result opens Skin detail, whose preview plays', async () => {
    await searchSkins('dragon vandal');
    await pressButton(/^Elderflame Vandal,/);
    await pressButton('Preview');
    expect(screen.UNSAFE_getByType('VideoView').props.player.play).toHaveBeenCalled();
  });

  test('the filter sheet narrows the results', async () => {
    await searchSkins('elderflame');
    await pressButton('Filter');
    await pressControl('checkbox', 'Vandal');
    await expectText('Show 1 skin');
  });

  describe('Skin detail', () => {
    beforeEach(async () => {
      await searchSkins('reaver vandal');
      await pressButton(/^Reaver Vandal,/);
    });

    test('disables variants below the top level', async () => {
      await pressControl('radio', /^Level 2/);
      expect(screen.getByRole('radio', { name: /^Red/ })).toBeDisabled();
    });

    test('prices the top level with a variant', async () => {
      await pressControl('radio', /^Level 4/);
      await pressControl('radio', /^Red/);
      expect(screen.getByTestId('headline-cost')).toHaveTextContent('1,775 VP + 45 Radianite');
    });

    test('adds the selection to the wishlist', async () => {
      await pressControl('radio', /^Level 2/);
      await pressButton('Add to wishlist');
      await pressButton('Back');
      await openTab('Wishlist');
      await expectText('1,775 VP + 10 Radianite');
    });
  });

  describe('Wishlist', () => {
    beforeEach(async () => {
      await addToWishlist('Reaver Vandal');
      await openTab('Wishlist');
    });

    test('restores a deleted entry with Undo', async () => {
      await pressButton(/^Delete Reaver Vandal/);
      await expectText('Search for skins to add');
      await pressButton('Undo');
      await expectText('Reaver Vandal');
    });

    test('leads to the Planner, which subtracts a typed balance', async () => {
      await pressButton('Plan top-up');
      await userEvent.type(await screen.findByLabelText('Your VP'), '1000');
      await expectText('775 VP short');
    });
  });

  test('a sign-in page that fails to load offers Retry', async () => {
    await pressButton('Sign in');
    await screen.findByTestId('sign-in-web-view');
    emitWebViewEvent('onLoadingError', { code: -2 });
    await expectText('Sign-in did not complete');
    await expectText('Retry');
  });

  test('Settings sends a test alert', async () => {
    await pressButton('Settings');
    await pressButton('Send a test alert');
    await expectText('Test alert sent');
    expect(notificationCenter.presented).toMatchObject([{ content: { title: 'Test alert' } }]);
  });

  test('Settings changes quiet hours in a sheet', async () => {
    await pressButton('Settings');
    await pressControl('switch', /^Quiet hours/);
    await pressButton(/^Quiet from/);
    await pressControl('radio', '20:00');
    // Without layout the sheet never finishes closing, so the result is read from storage.
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('alert-settings')).toContain('"quietStart":"20:00"'),
    );
  });
});
