import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  chromium,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

/** One install of the app: a browser profile on disk, which can be restarted. */
export class Device {
  readonly profile = mkdtempSync(join(tmpdir(), 'plural-profile-'));
  /** Uncaught errors in the page. Any of these fails the test. */
  readonly errors: string[] = [];
  context: BrowserContext;
  page: Page;

  constructor(
    readonly url: string,
    private readonly options = {},
  ) {}

  /** Starts the browser on a blank page. */
  async launch() {
    this.context = await chromium.launchPersistentContext(this.profile, {
      executablePath: process.env.CHROME_PATH,
      // Without a graphics card, Chromium would emulate one on the cores that the app needs.
      args: ['--disable-gpu'],
      baseURL: this.url,
      viewport: PHONE,
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
      ...this.options,
    });
    this.context.setDefaultTimeout(20_000);
    this.context.on('weberror', (event) =>
      this.errors.push(event.error().stack),
    );
    this.page = this.context.pages()[0];
    return this.page;
  }

  /** Goes through the first run with its defaults. */
  async firstRun(choice: 'Start empty' | 'Import' = 'Start empty') {
    await this.page.goto('/');
    await this.page.getByRole('button', { name: 'Continue' }).click();
    await expect(
      this.page.getByRole('heading', { name: 'Make it yours' }),
    ).toBeVisible();
    await this.page.getByRole('button', { name: 'Continue' }).click();
    await this.page.getByRole('button', { name: choice, exact: true }).click();
    await expect(
      this.page.getByRole('heading', { name: 'Ready' }),
    ).toBeHidden();
    return this.page;
  }

  /** Quits the browser and opens the app again. Use the page that it returns. */
  async restart() {
    await this.context.close();
    await this.launch();
    await this.page.goto('/');
    return this.page;
  }

  async dispose() {
    await this.context.close();
    rmSync(this.profile, { recursive: true, force: true });
  }
}
