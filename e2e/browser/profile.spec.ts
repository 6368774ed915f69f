import { expect, test } from '../support/fixtures';

const RANKS = [
  { login: 'Ava', expectedText: 'Diamond 264 of 100 RR', expectedBarCount: 1 },
  { login: 'Vera', expectedText: 'Immortal 2142 RR', expectedBarCount: 0 },
  { login: 'Ben', expectedText: 'UnrankedNo competitive rank this act', expectedBarCount: 0 },
];

for (const { login, expectedText, expectedBarCount } of RANKS) {
  test(`shows the rank of ${login}`, async ({ phone }) => {
    await phone.signIn(login);
    await phone.getButton('Profile').click();
    await expect(phone.getGroup('Rank')).toHaveText(expectedText);
    await expect(phone.getGroup('Rank').getByRole('progressbar')).toHaveCount(expectedBarCount);
  });
}

test('a failing rank blanks neither the balances nor the battle pass', async ({
  phone,
  control,
}) => {
  await control.injectFault('maintenance', { route: 'rank' });
  await phone.signIn('Ava');
  await phone.getButton('Profile').click();
  await expect(phone.getText('Could not load your rank')).toBeVisible();
  await expect(phone.getGroup('Balances')).toHaveText('VP1,000Radianite40Kingdom Credits8,250');
  await expect(phone.getText('Tier 35 of 55')).toBeVisible();
});
