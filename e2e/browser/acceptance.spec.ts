import { expect, test } from '../support/fixtures';
import { recordFaceStyles } from '../support/record-face-styles';
import { createShareLink } from '../support/share-links';

test('1. Guest search', async ({ phone, page }) => {
  await phone.searchSkins('dragon');
  await phone.getSkin('Elderflame Vandal').click();
  await expect(phone.getHeading('Elderflame Vandal')).toBeVisible();

  await phone.getButton('Preview').click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('2. Variant rule', async ({ phone, page }) => {
  const redVariant = page.getByRole('radio', { name: 'Red, 15 Radianite' });
  await phone.openSkin('Reaver Vandal');

  await phone.chooseSelection({ level: 2 });
  await expect(redVariant).toBeDisabled();
  await phone.chooseSelection({ level: 4 });
  await expect(redVariant).toBeEnabled();
});

test('3. Wishlist duplicate', async ({ phone }) => {
  await phone.addToWishlist('Reaver Vandal', { level: 4, variant: 'Red' });
  await phone.openSkin('Reaver Vandal');
  await phone.chooseSelection({ level: 4, variant: 'Red' });
  await phone.getButton('Update').click();
  await phone.goBack();

  await phone.openTab('Wishlist');
  await expect(phone.getSkin('Reaver Vandal')).toHaveText([/Level 4 · Red/]);
});

test('4. Empty wishlist', async ({ phone }) => {
  await phone.addToWishlist('Reaver Vandal');
  await phone.openTab('Wishlist');
  await phone.getButton('Delete Reaver Vandal, Level 1').click();
  await expect(phone.getHeading('Search for skins to add')).toBeVisible();
});

test('5. Sign-in cancel', async ({ phone, page }) => {
  await phone.getButton('Sign in').click();
  await phone.getButton('Close').click();

  await expect(phone.getText('Sign-in did not complete')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeEnabled();
  await expect(phone.getText('Browsing as a guest')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Market' })).toBeHidden();
});

test('6. Daily store', async ({ phone, page, control }) => {
  await control.setClock('2027-01-07T18:30:00Z');
  const { daily } = await control.getOffers('Ava');
  const expectedTiles = daily.map(
    ({ name, price }) => `${name}${price.toLocaleString('en-US')} VP`,
  );
  await phone.signIn('Ava');

  expect(expectedTiles).toHaveLength(4);
  await expect(phone.getGroup('Daily offers').getByRole('button')).toHaveText(expectedTiles);
  await expect(page.getByRole('timer')).toHaveText(/^Resets in 05:2\d:\d\d$/);

  await phone.openTab('History');
  await expect(page.getByRole('radio', { name: 'Thursday 7 January, store saved' })).toBeChecked();
  await expect(phone.getGroup('Offers of the day').getByRole('button')).toHaveText(expectedTiles);
});

test('7. Wishlist alert', async ({ phone, control }) => {
  await control.setDailyStore('Ava', [{ skin: 'Ion Sheriff' }]);
  await phone.addToWishlist('Sakura Vandal');
  await phone.signIn('Ava');
  await phone.openTab('Wishlist');
  await expect(phone.getSkin('Sakura Vandal')).toContainText('Not seen yet');

  await control.putInDailyStore('Ava', 'Sakura Vandal', { day: 'tomorrow' });
  await control.nextDay();

  await expect
    .poll(() => phone.listNotificationTitles('delivered'))
    .toContain('Sakura Vandal is in your store today');
  await expect(phone.getSkin('Sakura Vandal')).toContainText('In your store today · seen once');
});

test('8. Offline', async ({ phone, context, control }) => {
  await control.setClock('2027-01-07T18:30:00Z');
  await phone.syncClock();
  await phone.signIn('Ava');
  await phone.openTab('Search');

  await context.setOffline(true);
  await phone.openTab('Home');

  await expect(phone.getText(/^Offline, showing 18:3\d$/)).toBeVisible();
  await expect(phone.getGroup('Daily offers').getByRole('button')).toHaveCount(4);
  await expect(phone.getButton('Share')).toBeDisabled();
});

test('9. Planner', async ({ phone, page, control }) => {
  await control.putInDailyStore('Ava', 'Reaver Vandal', { price: 3200 });
  await phone.addToWishlist('Reaver Vandal');
  await phone.signIn('Ava');
  await phone.openTab('Wishlist');
  await phone.getButton('Plan top-up').click();

  await expect(phone.getGroup('Balance')).toHaveText('Needed3,200 VPYour balance1,000 VP');
  await expect(phone.getHeading('2,200 VP short')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /^5 × 475Cheapest · 175 VP left over\$24\.95Estimate$/,
    /^1,000 \+ 3 × 475225 VP left over\$24\.96Estimate$/,
    /^2 × 1,000 \+ 475275 VP left over\$24\.97Estimate$/,
  ]);
  await expect(phone.getText('2,050 + 475 for $0.03 more')).toBeVisible();
});

test('10. Discount market', async ({ phone, page, control }) => {
  await control.putInNightMarket('Ava', 'Oni Phantom');
  await phone.addToWishlist('Oni Phantom');
  await phone.signIn('Ava');
  await phone.openMarket('Night Market');
  await expect(page.getByTestId('wishlist-glow')).toHaveCount(0);

  const readFaceStyles = await recordFaceStyles(page);
  await phone.getButton('Sealed card, Premium tier').first().click();
  await expect(page.getByTestId('wishlist-glow')).toHaveCSS('opacity', '1');
  expect((await readFaceStyles()).at(0)).toMatch(/rotateY\(-\d/);
  expect((await readFaceStyles()).at(-1)).toContain('rotateY(0deg)');

  await page.reload();
  await expect(
    phone.getButton('Oni Phantom, 1,118 VP, 37% off 1,775 VP, On wishlist'),
  ).toBeVisible();
  await expect(phone.getButton(/^Sealed card/)).toHaveCount(5);
});

test('11. Expired share', async ({ phone, backend, control }) => {
  const linkPath = await createShareLink(backend, 'Ben', 'daily');
  await control.nextDay();
  await phone.openPath(linkPath);
  await expect(phone.getHeading('This share link is no longer available')).toBeVisible();
});

test('12. Token expiry', async ({ phone, page, control }) => {
  await phone.signIn('Ava');
  await control.endSession('Ava');
  await page.reload();

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Market' })).toBeHidden();
  await expect
    .poll(() => phone.listNotificationTitles('delivered'))
    .toContain('Alerts have stopped');
  await phone.openTab('History');
  await expect(phone.getGroup('Offers of the day').getByRole('button')).toHaveCount(4);
});
