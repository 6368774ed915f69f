import { expect, test } from '../support/fixtures';
import { createShareLink } from '../support/share-links';

test('two players share and compare their stores', async ({
  phone,
  page,
  friendPhone,
  control,
}) => {
  await control.setDailyStore('Ava', [{ skin: 'Reaver Vandal' }, { skin: 'Ion Sheriff' }]);
  await control.setDailyStore('Ben', [{ skin: 'Oni Phantom' }, { skin: 'Reaver Vandal' }]);
  await friendPhone.launchApp();
  await friendPhone.completeOnboarding();
  await friendPhone.signIn('Ben');

  await phone.signIn('Ava');
  await phone.getButton('Share').click();
  await phone.getButton('Send link').click();
  const [{ url }] = await page.evaluate(() => vitrineDev.listShares());
  await friendPhone.page.goto(url);
  await friendPhone.page.getByRole('link', { name: 'Open in Vitrine' }).click();

  await expect(friendPhone.getGroup('Theirs')).toHaveText([
    'Reaver Vandal1,775 VPIn both',
    'Ion Sheriff1,775 VP',
  ]);
  await expect(friendPhone.getGroup('Yours')).toHaveText([
    'Oni Phantom1,775 VP',
    'Reaver Vandal1,775 VPIn both',
  ]);
});

test("a friend's store never enters History", async ({ phone, backend }) => {
  await phone.openPath(await createShareLink(backend, 'Ben', 'daily'));
  await expect(phone.getGroup('Theirs')).toHaveCount(4);
  await phone.goBack();
  await phone.openTab('History');
  await expect(phone.getHeading('History starts after your first store load')).toBeVisible();
});

test('a link on a first launch opens after Onboarding', async ({ newPhone: phone, backend }) => {
  await phone.launchApp(await createShareLink(backend, 'Ben', 'discount'));
  await phone.completeOnboarding();
  await expect(phone.getHeading("A friend's Night Market")).toBeVisible();
});

test('sharing sealed cards asks first, then copies the link', async ({
  phone,
  page,
  context,
  backend,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.signIn('Ava');
  await phone.openMarket('Night Market');
  await phone.getButton('Share').click();
  await phone.getButton('Share anyway').click();
  await phone.getButton('Copy link').click();
  await expect(phone.getButton('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${backend.apiUrl}/s/`,
  );
});

test('a network fault offers Retry instead of calling the link expired', async ({
  phone,
  page,
  backend,
}) => {
  await page.route(`${backend.apiUrl}/share/*`, (route) => route.abort(), { times: 1 });
  await phone.openPath(await createShareLink(backend, 'Ben', 'daily'));
  await phone.getButton('Retry').click();
  await expect(phone.getHeading("A friend's store")).toBeVisible();
});
