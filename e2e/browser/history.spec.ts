import { expect, test } from '../support/fixtures';

test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(async ({ phone, control }) => {
  const saveDay = async (date: string, skins: string[]) => {
    await control.setDailyStore(
      'Ava',
      skins.map((skin) => ({ skin })),
      { day: 'tomorrow' },
    );
    await control.setClock(`${date}T01:00:00Z`);
    await phone.runBackgroundTask();
  };
  await control.setClock('2026-12-30T01:00:00Z');
  await control.setDailyStore('Ava', [{ skin: 'Oni Phantom' }, { skin: 'Reaver Vandal' }]);
  await phone.syncClock();
  await phone.signIn('Ava');
  await saveDay('2026-12-31', ['Oni Phantom', 'Ion Sheriff']);
  await phone.addToWishlist('Oni Phantom');
  await saveDay('2027-01-01', ['Sakura Vandal']);
  await phone.openTab('History');
});

test('days carry their UTC date, and a tap shows their offers', async ({ phone, page }) => {
  await expect(page.getByRole('radio', { name: 'Friday 1 January, store saved' })).toBeChecked();
  await phone.getButton('Earlier month').click();
  await expect(page.getByRole('radio')).toHaveText(['30', '31']);
  await page.getByRole('radio', { name: '30 December, had a wished skin' }).click();
  await expect(phone.getGroup('Offers of the day').getByRole('button')).toHaveText([
    /Oni Phantom/,
    /Reaver Vandal/,
  ]);
});

test('the top skins are ordered by count, then by the latest seen', async ({ phone }) => {
  await expect(phone.getGroup('Seen most often').getByRole('button')).toHaveText([
    'Oni Phantom2 of 3 saved days',
    'Sakura Vandal1 of 3 saved days',
    'Ion Sheriff1 of 3 saved days',
    'Reaver Vandal1 of 3 saved days',
  ]);
});

test('a long wishlist shows its appearances ten at a time', async ({ phone }) => {
  for (const query of ['reaver', 'elderflame']) {
    await phone.searchSkins(query);
    for (let count = 0; count < 5; count += 1)
      await phone
        .getButton(/^Add .* to wishlist$/)
        .first()
        .click();
  }
  await phone.openTab('History');
  const rows = phone.getGroup('Wishlist appearances').getByRole('button', { name: 'saved day' });
  await expect(rows).toHaveCount(10);
  await phone.getButton('Show more').click();
  await expect(rows).toHaveCount(11);
});

test('wishlist appearances count from the day of the wish', async ({ phone }) => {
  await expect(phone.getGroup('Wishlist appearances')).toContainText(
    'Oni Phantom1 of 2 saved days',
  );
});
