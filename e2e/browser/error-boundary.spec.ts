import { expect, test } from '../support/fixtures';

test('a screen that crashes offers a way back to Home', async ({ phone, page, consoleErrors }) => {
  await page.evaluate(() => {
    Object.assign(Number.prototype, {
      toLocaleString() {
        throw new Error('Injected rendering fault');
      },
    });
  });
  await phone.openSkin('Reaver Vandal');
  await phone.getButton('Back to Home').click();

  await expect(phone.getHeading('Find your next skin')).toBeVisible();
  expect(consoleErrors.splice(0).join()).toContain('Injected rendering fault');
});
