import { expect, test } from '../support/fixtures';
import { recordFaceStyles } from '../support/record-face-styles';
import { createShareLink } from '../support/share-links';

test('opening all four markets costs one storefront call', async ({ phone, page, control }) => {
  await phone.signIn('Ava');
  for (const section of ['Daily', 'Night Market', 'Bundles', 'Accessories']) {
    await phone.openMarket(section);
    await expect(page.getByRole('timer').first()).toBeVisible();
  }
  expect(await control.countCalls('storefront')).toBe(1);
});

test('a daily offer shows its full cost against the balance', async ({ phone, control }) => {
  await control.putInDailyStore('Ava', 'Reaver Vandal');
  await phone.signIn('Ava');
  await phone.openMarket('Daily');
  await expect(phone.getButton(/Reaver Vandal/)).toContainText(
    'Fully upgraded1,775 VP + 75 RadianiteYour balance775 VP shortLast seenFirst time',
  );
});

test('an unknown skin is a placeholder with its price', async ({ phone, control }) => {
  await control.setDailyStore('Ava', [
    { skin: 'Ion Sheriff' },
    { skin: '11111111-2222-4333-8444-555555555555', price: 2375 },
  ]);
  await phone.signIn('Ava');
  await expect(phone.getGroup('Daily offers')).toHaveText('Ion Sheriff1,775 VPNew skin2,375 VP');
});

test('a placeholder is mended once the catalog has its skin', async ({ phone, page, control }) => {
  await page.clock.install();
  await page.reload();
  await control.setDailyStore('Ava', [{ skin: 'Mystbloom Phantom' }]);
  await phone.signIn('Ava');
  await phone.openTab('History');
  await expect(phone.getGroup('Offers of the day')).toContainText('New skin');

  await control.publishSkin('Mystbloom Phantom');
  await control.changeGameVersion();
  await control.advanceClock(20 * 60_000);
  await expect(async () => {
    await page.clock.fastForward('01:00');
    await expect(phone.getGroup('Offers of the day')).toContainText('Mystbloom Phantom', {
      timeout: 2000,
    });
  }).toPass();
});

test('Bundle detail prices each item and marks wished and owned ones', async ({ phone }) => {
  await phone.addToWishlist('Kuronami no Yaiba');
  await phone.signIn('Vera');
  await phone.openMarket('Bundles');
  await phone.getButton(/^Bundle.*Kuronami/).click();

  await expect(phone.getText('9,500 VP')).toBeVisible();
  await expect(phone.getSkin('Kuronami no Yaiba')).toHaveAccessibleName(/5,350 VP.*On wishlist$/);
  await expect(phone.getSkin('Kuronami Vandal')).toHaveAccessibleName(/Owned$/);
  await expect(
    phone.getGroup('Kuronami Buddy × 2, 475 VP, Gun buddy · free in bundle'),
  ).toBeVisible();
});

test('a card flips offline', async ({ phone, context }) => {
  await phone.signIn('Ava');
  await phone.getButton('Night Market · 6 sealed').click();
  await context.setOffline(true);
  await phone
    .getButton(/^Sealed card/)
    .first()
    .click();
  await expect(phone.getButton(/^Sealed card/)).toHaveCount(5);
});

test('a revealed card sets the wishlist price', async ({ phone, control }) => {
  await control.putInNightMarket('Ava', 'Oni Phantom');
  await phone.addToWishlist('Oni Phantom');
  await phone.signIn('Ava');
  await phone.openMarket('Night Market');
  await phone
    .getButton(/^Sealed card/)
    .first()
    .click();
  await phone.openTab('Wishlist');
  await expect(phone.getSkin('Oni Phantom')).toContainText('1,118 VPIn your Night Market');
});

test.describe('a sealed card', () => {
  test('has its name and price in neither the page nor the accessibility tree', async ({
    phone,
    page,
    backend,
    control,
  }) => {
    await control.putInNightMarket('Ava', 'Sakura Vandal', { discountPercent: 21 });
    await phone.signIn('Ava');
    const [{ skinId }] = (await control.getOffers('Ava')).nightMarket;
    const secret = new RegExp(`Sakura Vandal|1,007|${skinId}`);

    const expectedTextsByPath = {
      [await createShareLink(backend, 'Ben', 'discount')]: 'No skins in common',
      [await createShareLink(backend, 'Ava', 'discount')]: 'No skins in common',
      '/market?section=nightMarket': 'Tap a card',
    };
    for (const [path, expectedText] of Object.entries(expectedTextsByPath)) {
      await phone.openPath(path);
      await expect(phone.getText(expectedText)).toBeVisible();
      expect(await page.content(), path).not.toMatch(secret);
      expect(await page.locator('body').ariaSnapshot(), path).not.toMatch(secret);
    }

    await phone
      .getButton(/^Sealed card/)
      .first()
      .click();
    await expect(phone.getSkin('Sakura Vandal')).toContainText('1,007 VP');
  });

  test.describe('that holds a wished skin', () => {
    test.beforeEach(async ({ phone, control }) => {
      await control.putInNightMarket('Ava', 'Oni Phantom');
      await phone.addToWishlist('Oni Phantom');
      await phone.signIn('Ava');
    });

    test('is announced without its name or price', async ({ phone, page }) => {
      await phone.getButton(/^Alerts/).click();
      await expect(phone.getText('A wished skin is in your Night Market').first()).toBeVisible();
      const notifications = await page.evaluate(() => vitrineDev.listNotifications());
      expect(JSON.stringify(notifications)).not.toMatch(/Oni Phantom|1,118/);
      expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Oni Phantom|1,118/);
    });

    test('changes neither the wishlist nor Skin detail', async ({ phone }) => {
      await phone.openTab('Wishlist');
      await expect(phone.getSkin('Oni Phantom')).toHaveAccessibleName(
        'Oni Phantom, Level 1, 1,775 VP, Not seen yet',
      );
      await phone.getSkin('Oni Phantom').click();
      await expect(phone.getGroup('Cost of this selection')).toContainText('Skin1,775 VP');
    });
  });
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a card fades instead of flipping', async ({ phone, page }) => {
    await phone.signIn('Ava');
    await phone.openMarket('Night Market');
    const readFaceStyles = await recordFaceStyles(page);
    await phone
      .getButton(/^Sealed card/)
      .first()
      .click();
    await expect(page.getByTestId('revealed-face')).toHaveCSS('opacity', '1');
    expect((await readFaceStyles()).join()).not.toContain('rotateY');
  });

  test('a sheet opens and closes', async ({ phone }) => {
    await phone.openTab('Search');
    await phone.getButton('Sort: Best match').click();
    await phone.chooseOption('Name');
    await expect(phone.getButton('Sort: Name')).toBeVisible();
  });
});
