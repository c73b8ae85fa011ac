import {
  expect,
  type BrowserType,
  type LaunchOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { fetchSignInCode } from '@tests/support/serverProcess';
import { getAppUrl, getServerUrl } from './environment';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export const PHONE_VIEWPORT = { width: 390, height: 844 };
/** For a step that waits for a download of the content. */
export const DOWNLOAD_TIMEOUT_MS = 45_000;

/** The app in its own browser context, with its own storage and connection. */
export class Phone {
  readonly pageErrors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async create(browserType: BrowserType, launchOptions?: LaunchOptions): Promise<Phone> {
    // An incognito context sends each SQLite page write to the browser process, which is far slower.
    const context = await browserType.launchPersistentContext('', {
      ...launchOptions,
      // An app window has no address bar, whose popups cost seconds of CPU time per launch.
      args: ['--app=data:,', ...(launchOptions?.args ?? [])],
      baseURL: getAppUrl(),
      viewport: PHONE_VIEWPORT,
      timezoneId: process.env.TZ,
    });
    await context.addInitScript(
      (apiUrl) => localStorage.setItem('spoonlet.apiUrl', apiUrl),
      getServerUrl(),
    );
    return new Phone(context.pages()[0] ?? (await context.waitForEvent('page')));
  }

  /** Starts the app cold, at `path`. */
  async launchApp(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  async requestCode(email: string): Promise<void> {
    await this.tapButton('Continue with email');
    await this.fillField('Email address', email);
    await this.tapButton('Send code');
    await expect(this.getByRole('heading', 'Check your email')).toBeVisible();
  }

  /** Launches the app, signs in, and waits for the first pull and the first screen's data. */
  async signIn(email: string): Promise<void> {
    await this.launchApp();
    await this.requestCode(email);
    await this.fillField('Sign-in code', await fetchSignInCode(getServerUrl(), email));
    await expect(this.getByRole('button', /^Profile/)).toBeVisible({
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await expect(this.getByRole('progressbar', 'Loading')).toHaveCount(0, {
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
  }

  /** A string matches the whole accessible name. Screens under a sheet are not searched. */
  getByRole(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** A string matches part of a visible text. */
  getByText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(role: Role, name: Name): Promise<void> {
    await this.getByRole(role, name).click();
  }

  async tapButton(name: Name): Promise<void> {
    await this.tap('button', name);
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getByRole('textbox', label).or(this.getByRole('searchbox', label)).fill(text);
  }

  /** Answers the open picker with `YYYY-MM-DD` or `HH:mm`. */
  async answerPicker(mode: 'date' | 'time', value: string): Promise<void> {
    await this.fillField(`Choose a ${mode}`, value);
    await this.tapButton('Done');
  }

  /** Cuts off the server only, since a phone has the app's pictures and code in its bundle. */
  async goOffline(): Promise<void> {
    await this.page.route(`${getServerUrl()}/**`, (route) => route.abort('internetdisconnected'));
    await this.reportConnection(false);
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${getServerUrl()}/**`);
    await this.reportConnection(true);
  }

  private async reportConnection(isOnline: boolean): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      dispatchEvent(new Event(value ? 'online' : 'offline'));
    }, isOnline);
  }
}
