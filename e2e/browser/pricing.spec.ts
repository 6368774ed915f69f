import { expect, test } from '../support/fixtures';

test('the headline and the itemised cost follow the selection', async ({ phone, page }) => {
  await phone.openSkin('Reaver Vandal');
  await phone.chooseSelection({ level: 4, variant: 'Red' });
  await expect(page.getByTestId('headline-cost')).toHaveText('1,775 VP + 45 Radianite');
  await expect(phone.getGroup('Cost of this selection')).toContainText(
    'Level 4 · Finisher10 RadianiteVariant · Red15 Radianite',
  );
});

test('lowering the level clears the variant', async ({ phone, page }) => {
  await phone.openSkin('Reaver Vandal');
  await phone.chooseSelection({ level: 4, variant: 'Red' });
  await phone.chooseSelection({ level: 3 });
  await phone.chooseSelection({ level: 4 });
  await expect(page.getByRole('radio', { name: 'Base colour' })).toBeChecked();
  await expect(page.getByTestId('headline-cost')).toHaveText('1,775 VP + 30 Radianite');
});

test('an open preview follows the selection', async ({ phone, page }) => {
  await phone.openSkin('Reaver Vandal');
  await phone.getButton('Preview').click();
  const baseVideoUrl = await page.locator('video').getAttribute('src');
  await phone.chooseSelection({ level: 4 });
  await expect(page.locator('video')).not.toHaveAttribute('src', baseVideoUrl);
});

test('a skin that is not sold has no price, and one without a video no preview', async ({
  phone,
  page,
}) => {
  await phone.openSkin('Wayfinder Shorty');
  await expect(page.getByTestId('headline-cost')).toHaveText('Not sold for VP');
  await expect(phone.getText('It never comes to the daily store')).toBeVisible();
  await expect(phone.getText('No preview')).toBeVisible();
});

test('owned parts cost nothing', async ({ phone, page }) => {
  await phone.signIn('Ava');
  await phone.openSkin('Prime Vandal');
  await phone.chooseSelection({ level: 4 });
  await expect(page.getByTestId('headline-cost')).toHaveText('20 Radianite');
});

test('Skin detail compares the cost with the wallet and names the cheapest top-up', async ({
  phone,
}) => {
  await phone.signIn('Ava');
  await phone.openSkin('Reaver Vandal');
  await phone.chooseSelection({ level: 4, variant: 'Red' });
  await expect(phone.getGroup('Against your balance')).toContainText(
    '1,000 of 1,775 VP775 short40 of 45 Radianite5 shortTop up from about $9.98',
  );
});

test('a bundle item counts at its single price, not at 0', async ({ phone }) => {
  await phone.signIn('Ava');
  await phone.openSkin('Kuronami no Yaiba');
  await expect(phone.getGroup('Cost of this selection')).toContainText(
    'Skin · in a bundle now5,350 VP',
  );
});

test.describe('planning one selection as a guest', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openSkin('Reaver Vandal');
    await phone.chooseSelection({ level: 4, variant: 'Red' });
    await phone.getButton('Plan').click();
  });

  test('a typed balance counts and survives a restart', async ({ phone, page }) => {
    await page.getByLabel('Your VP').pressSequentially('1 000');
    await expect(phone.getHeading('775 VP short')).toBeVisible();
    await page.reload();
    await expect(page.getByLabel('Your VP')).toHaveValue('1,000');
  });

  test('an invalid balance gets a message and is not counted', async ({ phone, page }) => {
    await page.getByLabel('Your VP').pressSequentially('12.5');
    await expect(phone.getText('Enter a whole number')).toBeVisible();
    await expect(phone.getHeading('1,775 VP short')).toBeVisible();
  });

  test('the switch adds the cheapest Radianite packs', async ({ phone, page }) => {
    await page.getByLabel('Your Radianite').fill('5');
    await page.getByRole('switch').click();
    await expect(phone.getHeading('4,575 VP short')).toBeVisible();
  });

  test('another currency uses its own packs', async ({ phone, page }) => {
    await phone.getButton('Currency: USD').click();
    await phone.chooseOption('EUR');
    await expect(page.getByRole('listitem').first()).toHaveText(/^2,050.*€20Estimate$/);
  });
});
