import { test as base, expect, type Page } from '@playwright/test';

import { Phone } from '../../dev/automation/phone';
import { serveWebBuild } from '../../dev/automation/web-build';
import { createTemporaryDatabase, startBackend, type Backend } from '../../dev/backend';

interface Fixtures {
  backend: Backend;
  control: Backend['control'];
  /** A fresh install that has not been launched. */
  newPhone: Phone;
  /** A guest on Home. */
  phone: Phone;
  /** A second fresh install, in a browser context of its own. */
  friendPhone: Phone;
  /** Any error left in this list fails the test. */
  consoleErrors: string[];
}

function collectErrors(page: Page, errors: string[]): Page {
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request itself, also those that the app handles.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      errors.push(message.text());
  });
  return page;
}

export const test = base.extend<Fixtures, { appOrigin: string }>({
  appOrigin: [
    async ({}, provide) => {
      const server = await serveWebBuild();
      await provide(server.origin);
      server.stop();
    },
    { scope: 'worker' },
  ],
  backend: async ({ appOrigin }, provide) => {
    const database = await createTemporaryDatabase();
    const backend = await startBackend({ databaseUrl: database.url, appOrigin });
    await provide(backend);
    await backend.stop();
    await database.drop();
  },
  control: ({ backend }, provide) => provide(backend.control),
  consoleErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  newPhone: ({ backend, page, appOrigin, consoleErrors }, provide) =>
    provide(new Phone(collectErrors(page, consoleErrors), appOrigin, backend)),
  phone: async ({ newPhone }, provide) => {
    await newPhone.launchApp();
    await newPhone.completeOnboarding();
    await provide(newPhone);
  },
  friendPhone: async ({ backend, browser, appOrigin, consoleErrors }, provide) => {
    const page = await browser.newPage();
    await provide(new Phone(collectErrors(page, consoleErrors), appOrigin, backend));
    await page.close();
  },
});

export { expect };
