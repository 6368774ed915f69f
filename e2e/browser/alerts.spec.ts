import { expect, test } from '../support/fixtures';

const MATCH_TITLE = 'Sakura Vandal is in your store today';

test.beforeEach(async ({ phone, control }) => {
  await control.setClock('2027-01-07T02:00:00Z');
  await control.setNightMarketOpen(false);
  await control.putInDailyStore('Ava', 'Sakura Vandal');
  await phone.syncClock();
  await phone.addToWishlist('Sakura Vandal');
});

test('tapping the notification opens the skin', async ({ phone, page }) => {
  await phone.signIn('Ava');
  await page.getByRole('alert', { name: 'Notification' }).getByText(MATCH_TITLE).click();
  await expect(phone.getHeading('Sakura Vandal')).toBeVisible();
});

test('a restart and a background run announce nothing again', async ({ phone, page }) => {
  await phone.signIn('Ava');
  await page.reload();
  await phone.runBackgroundTask();
  await expect(phone.getButton('Alerts, 1 unread')).toBeVisible();
  expect(await phone.listNotificationTitles('delivered')).toEqual([MATCH_TITLE]);
});

test('reading the list clears the unread mark', async ({ phone }) => {
  await phone.signIn('Ava');
  await phone.getButton('Alerts, 1 unread').click();
  await expect(phone.getButton(/^Unread: Sakura Vandal/)).toContainText(
    '1,275 VP. Ends in 21 hours. Today:',
  );
  await phone.goBack();
  await expect(phone.getButton('Alerts')).toBeVisible();
});

test('quiet hours delay the notification but not the list', async ({ phone, page, control }) => {
  await phone.getButton('Settings').click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await phone.goBack();
  await phone.signIn('Ava');
  await expect(phone.getButton('Alerts, 1 unread')).toBeVisible();
  expect(await phone.listNotificationTitles('delivered')).toEqual([]);

  await control.setClock('2027-01-07T08:00:00Z');
  await phone.syncClock();
  expect(await phone.listNotificationTitles('delivered')).toEqual([MATCH_TITLE]);
});

test('with matches off, only the tier summary is sent', async ({ phone, page }) => {
  await phone.getButton('Settings').click();
  await page.getByRole('switch', { name: 'Wishlist matches' }).click();
  await phone.goBack();
  await phone.signIn('Ava');
  await expect
    .poll(() => phone.listNotificationTitles('delivered'))
    .toEqual(['Your new store is in']);
});

test('denied permission leaves the list and a banner that opens system settings', async ({
  phone,
  page,
}) => {
  await page.evaluate(() => vitrineDev.setNotificationPermission('denied'));
  await phone.signIn('Ava');
  await phone.getButton('Alerts, 1 unread').click();
  await expect(phone.getText(MATCH_TITLE)).toBeVisible();
  await phone.getButton('Open settings').click();
  await expect(page.getByRole('dialog')).toContainText(/notification/i);
});
