import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.addToWishlist('Sakura Vandal');
  await phone.signIn('Vera');
  await phone.getButton('Settings').click();
});

test('shows when the store was last checked', async ({ phone }) => {
  await expect(phone.getText(/^\d+ \w+, 12:0\d$/)).toBeVisible();
});

test('sends a test alert', async ({ phone }) => {
  await phone.getButton('Send a test alert').click();
  await expect.poll(() => phone.listNotificationTitles('delivered')).toContain('Test alert');
});

test('clearing the cache keeps history and wishlist', async ({ phone, page }) => {
  await phone.confirmAction('Clear cache');
  await page.reload();
  await expect(phone.getButton(/^Clear history/)).toContainText(/\d{2,} saved days/);
  await expect(phone.getButton(/^Clear wishlist/)).toContainText('1 skin');
});

test('clearing history keeps the wishlist', async ({ phone }) => {
  await phone.confirmAction('Clear history');
  await expect(phone.getButton(/^Clear wishlist/)).toContainText('1 skin');
  await phone.goBack();
  await phone.openTab('History');
  await expect(phone.getHeading('History starts after your first store load')).toBeVisible();
});

test('the wishlist is cleared only after a confirmation', async ({ phone, page }) => {
  await phone.getButton(/^Clear wishlist/).click();
  await phone.getButton('Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expect(phone.getButton(/^Clear wishlist/)).toContainText('1 skin');
  await phone.confirmAction('Clear wishlist');
  await expect(phone.getButton(/^Clear wishlist/)).toContainText('0 skins');
});
