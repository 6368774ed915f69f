import type { Page } from '@playwright/test';

import type { Backend } from '../backend';
import type {} from '../browser/dev-tools';
import type { TEST_LOGINS } from '../stand-in/players';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
};

/** Drives the app in a browser page by roles and labels, as a player would. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly appOrigin: string,
    private readonly backend: Pick<Backend, 'apiUrl' | 'standInUrl'>,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getGroup(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** Leaves out the screens that are mounted behind the current one. */
  getText(text: string | RegExp) {
    const exposed = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(exposed).filter({ visible: true });
  }

  /** A tile, a card or a wishlist row: each has a label that starts with the skin's name. */
  getSkin(name: string) {
    return this.page.getByRole('button').and(this.page.locator(`[aria-label^="${name},"]`));
  }

  async launchApp(path = '/'): Promise<void> {
    const { apiUrl, standInUrl } = this.backend;
    await this.page.addInitScript(
      (vitrineDevConfig) => Object.assign(globalThis, { vitrineDevConfig }),
      { apiUrl, standInUrl },
    );
    await this.openPath(path);
    await this.syncClock();
  }

  async openPath(path: string): Promise<void> {
    await this.page.goto(this.appOrigin + path);
  }

  async completeOnboarding(): Promise<void> {
    const button = this.getButton('Agree and turn on alerts');
    await button.click();
    await button.waitFor({ state: 'detached' });
  }

  async signIn(login: (typeof TEST_LOGINS)[number]): Promise<void> {
    await this.openTab('Home');
    await this.getButton(/^(Sign in|Retry)$/).click();
    await this.chooseLogin(login);
    await this.page.waitForURL(this.appOrigin);
    await this.page.getByRole('tab', { name: 'Market', exact: true }).waitFor();
    await this.page
      .getByRole('progressbar', { name: 'Loading your store' })
      .waitFor({ state: 'hidden' });
  }

  async chooseLogin(login: (typeof TEST_LOGINS)[number]): Promise<void> {
    await this.page
      .getByTitle('Riot sign-in')
      .contentFrame()
      .getByRole('button', { name: `Sign in as ${login}` })
      .click();
  }

  async signOut(): Promise<void> {
    await this.getButton('Profile').click();
    await this.confirmAction('Sign out');
    await this.getHeading('Find your next skin').waitFor();
  }

  /** Presses the control that starts with `label`, then the same button in its sheet. */
  async confirmAction(label: string): Promise<void> {
    await this.getButton(new RegExp(`^${label}`)).click();
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name: label }).click();
    await sheet.waitFor({ state: 'detached' });
  }

  async chooseOption(name: string): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('radio', { name }).click();
    await sheet.waitFor({ state: 'detached' });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async openMarket(section: string): Promise<void> {
    await this.openTab('Market');
    await this.openTab(section);
  }

  async goBack(): Promise<void> {
    await this.getButton('Back').click();
  }

  async searchSkins(query: string): Promise<void> {
    await this.openTab('Search');
    await this.page.getByRole('searchbox', { name: 'Search skins' }).fill(query);
  }

  async openSkin(name: string): Promise<void> {
    await this.searchSkins(name);
    await this.getSkin(name).first().click();
  }

  async chooseSelection({ level, variant }: { level?: number; variant?: string }): Promise<void> {
    if (level) await this.page.getByRole('radio', { name: `Level ${level},` }).click();
    if (variant) await this.page.getByRole('radio', { name: `${variant},` }).click();
  }

  async addToWishlist(
    name: string,
    selection: { level?: number; variant?: string } = {},
  ): Promise<void> {
    await this.openSkin(name);
    await this.chooseSelection(selection);
    await this.getButton('Add to wishlist').click();
    await this.goBack();
  }

  syncClock(): Promise<void> {
    return this.page.evaluate(() => vitrineDev.syncClock());
  }

  runBackgroundTask(): Promise<void> {
    return this.page.evaluate(() => vitrineDev.runBackgroundTask());
  }

  async listNotificationTitles(status: 'scheduled' | 'delivered'): Promise<string[]> {
    const notifications = await this.page.evaluate(() => vitrineDev.listNotifications());
    return notifications
      .filter((notification) => notification.status === status)
      .map(({ title }) => title);
  }

  /** In reading order, which differs from document order where a list recycles its tiles. */
  listTileNames(): Promise<string[]> {
    return this.getButton(/ VP/).evaluateAll((tiles) =>
      tiles
        .map((tile) => ({
          name: tile.ariaLabel?.split(',')[0] ?? '',
          box: tile.getBoundingClientRect(),
        }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ name }) => name),
    );
  }
}
