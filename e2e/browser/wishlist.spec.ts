import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.addToWishlist('Reaver Vandal', { level: 4, variant: 'Red' });
  await phone.addToWishlist('Reaver Vandal', { level: 4, variant: 'Black' });
  await phone.openTab('Wishlist');
});

test('the total counts the skin and its levels once', async ({ phone }) => {
  await expect(phone.getGroup('Wishlist total')).toContainText('1,775 VP+ 60 Radianite');
});

test('an edit that meets another entry merges with it', async ({ phone }) => {
  await phone.getSkin('Reaver Vandal, Level 4 · Black').click();
  await phone.chooseSelection({ variant: 'Red' });
  await phone.getButton('Update').click();
  await expect(phone.getSkin('Reaver Vandal')).toHaveText([/Level 4 · Red/]);
});

test('a swipe deletes an entry and Undo restores it', async ({ phone, page }) => {
  const { y, height } = await phone.getSkin('Reaver Vandal, Level 4 · Black').boundingBox();
  await page.mouse.move(320, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(100, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(phone.getSkin('Reaver Vandal')).toHaveText([/Red/]);

  await phone.getButton('Undo').click();
  await expect(phone.getSkin('Reaver Vandal')).toHaveText([/Black/, /Red/]);
});

test('unticking an entry takes it out of the plan', async ({ phone, page }) => {
  await phone.getButton('Plan top-up').click();
  await page.getByRole('checkbox', { name: 'Black' }).click();
  await expect(phone.getGroup('Balance')).toContainText('Radianite · 0 of 45');
});

test('a failed write is shown and reverted', async ({ phone, page }) => {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key === 'wishlist') throw new Error('Quota exceeded');
      setItem.call(this, key, value);
    };
  });
  await phone
    .getButton(/^Delete/)
    .first()
    .click();
  await expect(phone.getText('Could not save')).toBeVisible();
  await expect(phone.getSkin('Reaver Vandal')).toHaveCount(2);
});

test('a damaged entry is reported and costs no other entry', async ({ phone, page }) => {
  await page.evaluate(() =>
    localStorage.setItem(
      'wishlist',
      localStorage.getItem('wishlist').replace('"levelIndex":4', '"levelIndex":"?"'),
    ),
  );
  await page.reload();
  await expect(phone.getText('Some saved data was damaged')).toBeVisible();
  await expect(phone.getSkin('Reaver Vandal')).toHaveText([/Red/]);
});
