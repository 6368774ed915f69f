import { expect, test } from '../support/fixtures';

test.beforeEach(({ phone }) => phone.signIn('Ava'));

test('an expired token is renewed silently, also after two wrong refusals', async ({
  phone,
  page,
  control,
}) => {
  await control.expireTokens('Ava');
  await control.refuseReauth('Ava', 2);
  await control.setWallet('Ava', { premium: 4321 });
  await page.reload();
  await expect(phone.getText('4,321 VP')).toBeVisible();
});

test('a blocked reauth keeps the session', async ({ phone, page, control }) => {
  await control.expireTokens('Ava');
  await control.injectFault('cloudflareHtml', { route: 'authorize' });
  await page.reload();
  await expect(phone.getText('Offline, showing')).toBeVisible();

  await control.clearFaults();
  await phone.getButton('Retry').click();
  await expect(phone.getButton('Share')).toBeEnabled();
});

test('a store that takes over 10 s leaves the cached one under the offline banner', async ({
  phone,
  page,
  backend,
}) => {
  await page.route(`${backend.apiUrl}/store/**`, () => undefined);
  await page.reload();
  await expect(phone.getGroup('Daily offers').getByRole('button')).toHaveCount(4);
  await expect(phone.getText('Offline, showing')).toBeVisible({ timeout: 30_000 });
});

test('an ended store says so, and is replaced when the network returns', async ({
  phone,
  page,
  context,
  backend,
  control,
}) => {
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await control.nextDay();
  await expect(phone.getHeading('This store has ended')).toBeVisible();

  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(phone.getHeading("Today's store")).toBeVisible();
  await expect(phone.getText('Offline, showing')).toBeHidden();
});

test('sign-out leaves no secret, market or pending notification', async ({ phone, page }) => {
  await expect.poll(() => phone.listNotificationTitles('scheduled')).not.toEqual([]);
  await phone.signOut();
  await expect.poll(() => phone.listNotificationTitles('scheduled')).toEqual([]);
  expect((await page.evaluate(() => Object.keys(localStorage))).join()).not.toMatch(
    /session\.v1|cache\/players/,
  );
});

test('another account can sign in, and has a history of its own', async ({ phone }) => {
  await phone.signOut();
  await phone.signIn('Vera');
  await expect(phone.getText('5,350 VP').first()).toBeVisible();
  await phone.signOut();
  await phone.signIn('Ava');
  await phone.openTab('History');
  await expect(phone.getText(/^1 store saved$/)).toBeVisible();
});

test('sign-in is disabled offline', async ({ phone, context }) => {
  await context.setOffline(true);
  await phone.signOut();
  await expect(phone.getButton('Sign in')).toBeDisabled();
});
