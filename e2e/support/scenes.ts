import type { Phone } from '../../dev/automation/phone';
import type { Backend } from '../../dev/backend';
import { createShareLink } from './share-links';

const LONGEST_NAME = 'Gravitational Uranium Neuroblaster Operator';

interface SceneContext {
  phone: Phone;
  backend: Backend;
  /** Called once for each screen and state that a scene reaches. */
  captureScreen(name: string): Promise<void>;
}

async function fillWishlist(phone: Phone) {
  await phone.addToWishlist('Sakura Vandal');
  await phone.addToWishlist('Reaver Knife');
  await phone.addToWishlist('Oni Phantom', { level: 4 });
  await phone.addToWishlist('Reaver Vandal', { level: 4, variant: 'Red' });
}

async function scrollToText(phone: Phone, text: string) {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function closeSheet(phone: Phone) {
  await phone.getButton('Close').click();
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Each scene starts as a guest on Home. */
export const SCENES: Record<string, (context: SceneContext) => Promise<void>> = {
  async 'empty screens'({ phone, captureScreen }) {
    await captureScreen('home-guest');
    for (const tab of ['Wishlist', 'History']) {
      await phone.openTab(tab);
      await captureScreen(`${tab.toLowerCase()}-empty`);
    }
    await phone.getButton('Alerts').click();
    await captureScreen('alerts-empty');
    await phone.goBack();
    await phone.getButton('Profile').click();
    await captureScreen('profile-guest');
  },

  async 'onboarding and sign-in'({ phone, captureScreen }) {
    await phone.getButton('Sign in').click();
    await phone.page
      .getByTitle('Riot sign-in')
      .contentFrame()
      .getByRole('button')
      .first()
      .waitFor();
    await captureScreen('sign-in');
    await phone.getButton('Close').click();
    await captureScreen('sign-in-cancelled');
    await phone.page.evaluate(() => localStorage.removeItem('consent'));
    await phone.openPath('/');
    await phone.getHeading('Never miss your skin').waitFor();
    await captureScreen('onboarding');
  },

  async search({ phone, captureScreen }) {
    await phone.openSkin(LONGEST_NAME);
    await phone.goBack();
    await phone.searchSkins('reaver');
    await captureScreen('search');
    await phone.searchSkins('zzzz');
    await captureScreen('search-no-match');
    await phone.searchSkins('');
    await captureScreen('search-browse');
    await phone.getButton(/^Sort/).click();
    await captureScreen('search-sort');
    await closeSheet(phone);
    await phone.getButton('Filter').click();
    await phone.page.getByRole('checkbox', { name: 'Premium' }).click();
    await captureScreen('search-filter');
  },

  async 'skin detail'({ phone, captureScreen }) {
    await phone.signIn('Ava');
    await phone.openSkin('Reaver Vandal');
    await phone.chooseSelection({ level: 2 });
    await captureScreen('skin-locked');
    await phone.chooseSelection({ level: 4, variant: 'Red' });
    await captureScreen('skin');
    await phone.getButton(/^Preview/).click();
    await captureScreen('skin-preview');
    await phone.getButton('Close preview').click();
    await scrollToText(phone, 'Against your balance');
    await captureScreen('skin-cost');
  },

  async 'unusual skins'({ phone, backend, captureScreen }) {
    await backend.control.putInDailyStore('Ava', LONGEST_NAME);
    await phone.signIn('Ava');
    await captureScreen('home-long-name');
    const skins = {
      'long-name': LONGEST_NAME,
      owned: 'Prime Vandal',
      'not-sold': 'Wayfinder Shorty',
      'five-levels': 'RGX 11z Pro Vandal',
      'bundle-only': 'Ignite Fan',
    };
    for (const [state, name] of Object.entries(skins)) {
      await phone.openSkin(name);
      await captureScreen(`skin-${state}`);
      await phone.getButton('Add to wishlist').click();
      await phone.goBack();
    }
    await phone.openTab('Wishlist');
    await captureScreen('wishlist-unusual');
  },

  async 'wishlist and planner'({ phone, backend, captureScreen }) {
    await fillWishlist(phone);
    await phone.openTab('Wishlist');
    await phone.getButton('Plan top-up').click();
    await phone.page.getByLabel('Your VP').fill('1,00');
    await captureScreen('planner-guest');
    await phone.getButton(/^Currency/).click();
    await captureScreen('planner-currency');
    await closeSheet(phone);
    await phone.goBack();
    await backend.control.setDailyStore('Ava', [
      { skin: 'Reaver Vandal' },
      { skin: 'Ion Sheriff' },
      { skin: 'Elderflame Operator' },
      { skin: 'Sakura Classic' },
    ]);
    await phone.signIn('Ava');
    await captureScreen('home');
    await phone.getButton(/^Alerts/).click();
    await captureScreen('alerts');
    await phone.goBack();
    await phone.openTab('Wishlist');
    await captureScreen('wishlist');
    await phone.getButton('Plan top-up').click();
    await captureScreen('planner');
  },

  async markets({ phone, backend, captureScreen }) {
    await backend.control.putInNightMarket('Ava', 'Oni Phantom');
    await phone.addToWishlist('Oni Phantom');
    await phone.addToWishlist('Kuronami Vandal');
    await phone.signIn('Ava');
    await phone.openTab('Market');
    await captureScreen('market-daily');
    await phone.openTab('Night Market');
    await phone
      .getButton(/^Sealed card/)
      .nth(3)
      .click();
    await phone
      .getButton(/^Sealed card/)
      .first()
      .click();
    await captureScreen('night-market');
    await phone.openTab('Accessories');
    await captureScreen('accessories');
    await phone.openTab('Bundles');
    await captureScreen('bundles');
    await phone.getButton(/Kuronami/).click();
    await captureScreen('bundle');
    await scrollToText(phone, 'Player card');
    await captureScreen('bundle-items');
  },

  async sharing({ phone, backend, captureScreen }) {
    for (const login of ['Ava', 'Ben'] as const)
      await backend.control.putInDailyStore(login, 'Reaver Vandal');
    const dailyLink = await createShareLink(backend, 'Ben', 'daily');
    const marketLink = await createShareLink(backend, 'Ben', 'discount');
    await phone.openPath(dailyLink);
    await phone.getHeading("A friend's store").waitFor();
    await captureScreen('shared-guest');
    await phone.getButton('Sign in').click();
    await phone.chooseLogin('Ava');
    await phone.getText('in common').waitFor();
    await captureScreen('shared-store');
    await phone.openPath(marketLink);
    await phone.getText('in common').waitFor();
    await captureScreen('shared-night-market');
    await phone.goBack();
    await phone.openMarket('Night Market');
    await phone.getButton('Share').click();
    await captureScreen('share-sealed');
    await closeSheet(phone);
    await phone.openTab('Home');
    await phone.getButton('Share').click();
    await captureScreen('share');
  },

  async 'history and profile'({ phone, captureScreen }) {
    await fillWishlist(phone);
    await phone.signIn('Vera');
    await phone.openTab('History');
    await captureScreen('history');
    await scrollToText(phone, 'Your wishlist');
    await captureScreen('history-statistics');
    await phone.getButton('Profile').click();
    await phone.getText('Next reward').waitFor();
    await captureScreen('profile');
    await phone.getButton('Sign out').click();
    await captureScreen('sign-out');
  },

  async settings({ phone, captureScreen }) {
    await phone.page.evaluate(() => vitrineDev.setNotificationPermission('denied'));
    await phone.getButton('Settings').click();
    await phone.page.getByRole('switch', { name: 'Quiet hours' }).click();
    await captureScreen('settings');
    await phone.getButton(/^Quiet from/).click();
    await captureScreen('settings-time');
    await phone.chooseOption('23:00');
    await scrollToText(phone, 'Unofficial app');
    await captureScreen('settings-storage');
  },

  async failures({ phone, backend, captureScreen }) {
    await backend.control.setNightMarketOpen(false);
    await backend.control.injectFault('maintenance', { route: 'storefront' });
    await phone.signIn('Ben');
    await captureScreen('home-failed');
    await backend.control.clearFaults();
    await phone.getButton('Retry').click();
    await phone.openMarket('Night Market');
    await phone.getHeading('Not available now').waitFor();
    await captureScreen('night-market-closed');
    await backend.control.injectFault('maintenance');
    await phone.openPath('/');
    await phone.getText('Offline, showing').waitFor();
    await captureScreen('home-offline');
    await phone.getButton('Profile').click();
    await phone.getText('Could not load your rank').waitFor();
    await captureScreen('profile-failed');
    await phone.openPath('/s/unknown');
    await phone.getButton('Go to Home').waitFor();
    await captureScreen('shared-expired');
  },

  async 'loading and broken images'({ phone, backend, captureScreen }) {
    await phone.signIn('Ava');
    await phone.page.route('**/*', (route) =>
      route.request().resourceType() === 'image' ? route.abort() : route.fallback(),
    );
    await phone.openPath('/');
    await phone.getHeading("Today's store").waitFor();
    await captureScreen('home-broken-images');
    await phone.openSkin('Reaver Vandal');
    await phone.chooseSelection({ level: 4 });
    await captureScreen('skin-broken-images');
    await phone.goBack();
    await phone.page.route(`${backend.apiUrl}/**`, (route) => route.abort());
    await phone.getButton('Settings').click();
    await phone.confirmAction('Clear cache');
    await phone.goBack();
    await captureScreen('search-failed');
    await phone.page.route(`${backend.apiUrl}/**`, () => undefined);
    for (const [path, name] of [
      ['/', 'home-loading'],
      ['/search', 'search-loading'],
    ]) {
      await phone.openPath(path);
      await phone.page.getByRole('progressbar').waitFor();
      await captureScreen(name);
    }
  },
};
