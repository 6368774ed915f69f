import { expect, test } from '../support/fixtures';

const ANY_TILE = / VP/;

test('filters combine, and the sort orders what is left', async ({ phone, page }) => {
  await phone.openTab('Search');
  await phone.getButton('Filter').click();
  await page.getByRole('searchbox', { name: 'Find a collection' }).fill('ELDER');
  for (const name of ['Elderflame', 'Melee', 'Vandal', 'Ultra', 'Exclusive'])
    await page.getByRole('checkbox', { name }).click();
  await phone.getButton('Show 2 skins').click();
  await phone.getButton('Sort: Best match').click();
  await phone.chooseOption('Lowest price');

  await expect(phone.getButton('Filter, 5 active')).toBeVisible();
  await expect
    .poll(() => phone.listTileNames())
    .toEqual(['Elderflame Vandal', 'Elderflame Dagger']);
});

test('a list that loads behind another screen mounts only its first tiles', async ({
  phone,
  page,
}) => {
  await phone.openPath('/settings');
  await page.getByPlaceholder('Search skins').waitFor({ state: 'attached' });
  await phone.goBack();
  await phone.openTab('Search');
  await expect(phone.getButton(ANY_TILE).first()).toBeVisible();
  expect(await phone.getButton(ANY_TILE).count()).toBeLessThan(30);
});

test('no match offers a way on', async ({ phone }) => {
  await phone.searchSkins('<b>qqqq</b>');
  await expect(phone.getHeading('No skins match')).toBeVisible();
  await phone.getButton('Reaver').click();
  await expect(phone.getSkin('Reaver Vandal')).toBeVisible();
});

test('an empty query shows recently viewed skins, newest first', async ({ phone }) => {
  for (const name of ['Oni Phantom', 'Reaver Vandal', 'Oni Phantom']) {
    await phone.openSkin(name);
    await phone.goBack();
  }
  await phone.getButton('Clear text').click();
  await expect(phone.getGroup('Recently viewed').getByRole('button')).toHaveText([
    'Oni Phantom',
    'Reaver Vandal',
  ]);
});

test("a tile's heart adds level 1 and then opens Skin detail", async ({ phone, page }) => {
  await phone.searchSkins('oni phantom');
  await phone.getButton('Add Oni Phantom to wishlist').click();
  await phone.getButton('Edit Oni Phantom on wishlist').click();
  await expect(page.getByRole('radio', { name: 'Level 1' })).toBeChecked();
  await expect(phone.getButton('Update')).toBeVisible();
});

test('search works from the cached catalog without the server', async ({
  phone,
  page,
  backend,
}) => {
  await phone.openSkin('Oni Phantom');
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await phone.openPath('/');
  await phone.searchSkins('vandl reaver');
  await expect(phone.getSkin('Reaver Vandal')).toBeVisible();
});

test('a first launch without the server offers Retry', async ({
  newPhone: phone,
  page,
  backend,
}) => {
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await phone.launchApp();
  await phone.completeOnboarding();
  await phone.openTab('Search');
  await expect(phone.getHeading('Could not load the skins')).toBeVisible();

  await page.unrouteAll();
  await phone.getButton('Retry').click();
  await expect(phone.getButton(ANY_TILE).first()).toBeVisible();
});
