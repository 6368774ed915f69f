import type { Phone } from '../../dev/automation/phone';
import type { Backend } from '../../dev/backend';
import { createShareLink } from './share-links';

const LONGEST_NAME = 'Gravitational Uranium Neuroblaster Operator';

interface SceneContext {
  phone: Phone;
  backend: Backend;
  /** Called once for each screen and state that a scene reaches. */
  capture(name: string): Promise<void>;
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

/** Each scene starts as a guest on Home. Together they reach every screen in every state. */
export const SCENES: Record<string, (context: SceneContext) => Promise<void>> = {
  async 'empty screens'({ phone, capture }) {
    await capture('home-guest');
    for (const tab of ['Wishlist', 'History']) {
      await phone.openTab(tab);
      await capture(`${tab.toLowerCase()}-empty`);
    }
    await phone.getButton('Alerts').click();
    await capture('alerts-empty');
    await phone.goBack();
    await phone.getButton('Profile').click();
    await capture('profile-guest');
  },

  async 'onboarding and sign-in'({ phone, capture }) {
    await phone.getButton('Sign in').click();
    await phone.page
      .getByTitle('Riot sign-in')
      .contentFrame()
      .getByRole('button')
      .first()
      .waitFor();
    await capture('sign-in');
    await phone.getButton('Close').click();
    await capture('sign-in-cancelled');
    await phone.page.evaluate(() => localStorage.removeItem('consent'));
    await phone.openPath('/');
    await phone.getHeading('Never miss your skin').waitFor();
    await capture('onboarding');
  },

  async search({ phone, capture }) {
    await phone.openSkin(LONGEST_NAME);
    await phone.goBack();
    await phone.searchSkins('reaver');
    await capture('search');
    await phone.searchSkins('zzzz');
    await capture('search-no-match');
    await phone.searchSkins('');
    await capture('search-browse');
    await phone.getButton(/^Sort/).click();
    await capture('search-sort');
    await closeSheet(phone);
    await phone.getButton('Filter').click();
    await phone.page.getByRole('checkbox', { name: 'Premium' }).click();
    await capture('search-filter');
  },

  async 'skin detail'({ phone, capture }) {
    await phone.signIn('Ava');
    await phone.openSkin('Reaver Vandal');
    await phone.chooseSelection({ level: 2 });
    await capture('skin-locked');
    await phone.chooseSelection({ level: 4, variant: 'Red' });
    await capture('skin');
    await phone.getButton('Preview').click();
    await capture('skin-preview');
    await phone.getButton('Close preview').click();
    await scrollToText(phone, 'Against your balance');
    await capture('skin-cost');
  },

  async 'unusual skins'({ phone, backend, capture }) {
    await backend.control.putInDailyStore('Ava', LONGEST_NAME);
    await phone.signIn('Ava');
    await capture('home-long-name');
    const skins = {
      'long-name': LONGEST_NAME,
      owned: 'Prime Vandal',
      'not-sold': 'Wayfinder Shorty',
      'five-levels': 'RGX 11z Pro Vandal',
      'bundle-only': 'Ignite Fan',
    };
    for (const [state, name] of Object.entries(skins)) {
      await phone.openSkin(name);
      await capture(`skin-${state}`);
      await phone.getButton('Add to wishlist').click();
      await phone.goBack();
    }
    await phone.openTab('Wishlist');
    await capture('wishlist-unusual');
  },

  async 'wishlist and planner'({ phone, backend, capture }) {
    await fillWishlist(phone);
    await phone.openTab('Wishlist');
    await phone.getButton('Plan top-up').click();
    await phone.page.getByLabel('Your VP').fill('1,00');
    await capture('planner-guest');
    await phone.getButton(/^Currency/).click();
    await capture('planner-currency');
    await closeSheet(phone);
    await phone.goBack();
    await backend.control.setDailyStore('Ava', [
      { skin: 'Reaver Vandal' },
      { skin: 'Ion Sheriff' },
      { skin: 'Elderflame Operator' },
      { skin: 'Sakura Classic' },
    ]);
    await phone.signIn('Ava');
    await capture('home');
    await phone.getButton(/^Alerts/).click();
    await capture('alerts');
    await phone.goBack();
    await phone.openTab('Wishlist');
    await capture('wishlist');
    await phone.getButton('Plan top-up').click();
    await capture('planner');
  },

  async markets({ phone, backend, capture }) {
    await backend.control.putInNightMarket('Ava', 'Oni Phantom');
    await phone.addToWishlist('Oni Phantom');
    await phone.addToWishlist('Kuronami Vandal');
    await phone.signIn('Ava');
    await phone.openTab('Market');
    await capture('market-daily');
    await phone.openTab('Night Market');
    await phone
      .getButton(/^Sealed card/)
      .nth(3)
      .click();
    await phone
      .getButton(/^Sealed card/)
      .first()
      .click();
    await capture('night-market');
    await phone.openTab('Accessories');
    await capture('accessories');
    await phone.openTab('Bundles');
    await capture('bundles');
    await phone.getButton(/Kuronami/).click();
    await capture('bundle');
    await scrollToText(phone, 'Player card');
    await capture('bundle-items');
  },

  async sharing({ phone, backend, capture }) {
    for (const login of ['Ava', 'Ben'] as const)
      await backend.control.putInDailyStore(login, 'Reaver Vandal');
    const dailyLink = await createShareLink(backend, 'Ben', 'daily');
    const marketLink = await createShareLink(backend, 'Ben', 'discount');
    await phone.openPath(dailyLink);
    await phone.getHeading("A friend's store").waitFor();
    await capture('shared-guest');
    await phone.getButton('Sign in').click();
    await phone.chooseLogin('Ava');
    await phone.getText('in common').waitFor();
    await capture('shared-store');
    await phone.openPath(marketLink);
    await phone.getText('in common').waitFor();
    await capture('shared-night-market');
    await phone.goBack();
    await phone.openMarket('Night Market');
    await phone.getButton('Share').click();
    await capture('share-sealed');
    await closeSheet(phone);
    await phone.openTab('Home');
    await phone.getButton('Share').click();
    await capture('share');
  },

  async 'history and profile'({ phone, capture }) {
    await fillWishlist(phone);
    await phone.signIn('Vera');
    await phone.openTab('History');
    await capture('history');
    await scrollToText(phone, 'Your wishlist');
    await capture('history-statistics');
    await phone.getButton('Profile').click();
    await phone.getText('Next reward').waitFor();
    await capture('profile');
    await phone.getButton('Sign out').click();
    await capture('sign-out');
  },

  async settings({ phone, capture }) {
    await phone.page.evaluate(() => vitrineDev.setNotificationPermission('denied'));
    await phone.getButton('Settings').click();
    await phone.page.getByRole('switch', { name: 'Quiet hours' }).click();
    await capture('settings');
    await phone.getButton(/^Quiet from/).click();
    await capture('settings-time');
    await phone.chooseOption('23:00');
    await scrollToText(phone, 'Unofficial app');
    await capture('settings-storage');
  },

  async failures({ phone, backend, capture }) {
    await backend.control.setNightMarketOpen(false);
    await backend.control.injectFault('maintenance', { route: 'storefront' });
    await phone.signIn('Ben');
    await capture('home-failed');
    await backend.control.clearFaults();
    await phone.getButton('Retry').click();
    await phone.openMarket('Night Market');
    await phone.getHeading('Not available now').waitFor();
    await capture('night-market-closed');
    await backend.control.injectFault('maintenance');
    await phone.openPath('/');
    await phone.getText('Offline, showing').waitFor();
    await capture('home-offline');
    await phone.getButton('Profile').click();
    await phone.getText('Could not load your rank').waitFor();
    await capture('profile-failed');
    await phone.openPath('/s/unknown');
    await phone.getButton('Go to Home').waitFor();
    await capture('shared-expired');
  },

  async 'loading and broken images'({ phone, backend, capture }) {
    await phone.signIn('Ava');
    await phone.page.route('**/*', (route) =>
      route.request().resourceType() === 'image' ? route.abort() : route.fallback(),
    );
    await phone.openPath('/');
    await phone.getHeading("Today's store").waitFor();
    await capture('home-broken-images');
    await phone.openSkin('Reaver Vandal');
    await phone.chooseSelection({ level: 4 });
    await capture('skin-broken-images');
    await phone.goBack();
    await phone.page.route(`${backend.apiUrl}/**`, (route) => route.abort());
    await phone.getButton('Settings').click();
    await phone.confirmAction('Clear cache');
    await phone.goBack();
    await capture('search-failed');
    await phone.page.route(`${backend.apiUrl}/**`, () => undefined);
    for (const [path, name] of [
      ['/', 'home-loading'],
      ['/search', 'search-loading'],
    ]) {
      await phone.openPath(path);
      await phone.page.getByRole('progressbar').waitFor();
      await capture(name);
    }
  },
};
