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

test('the countdown changes nothing but its own text', async ({ phone, page }) => {
  await phone.signIn('Ava');
  await page.reload({ waitUntil: 'networkidle' });

  const changedRoles = await page.evaluate(
    () =>
      new Promise((resolve) => {
        const roles = [];
        new MutationObserver((mutations) => {
          roles.push(
            ...mutations.map(({ target }) => target.parentElement.closest('[role]')?.role),
          );
          if (roles.length >= 3) resolve(roles);
        }).observe(document.body, { subtree: true, childList: true, characterData: true });
      }),
  );
  expect(changedRoles).toEqual(['timer', 'timer', 'timer']);
});
