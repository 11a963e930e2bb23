import { test as base, expect, type Page } from '@playwright/test';
import { serveWeb } from '../../../scripts/serve-web.mjs';
import { Device } from './device';

type Fixtures = {
  /** Launches another install, on a blank page. Takes Playwright's context options. */
  newDevice: (options?: object) => Promise<Device>;
  /** An install that is past the first run, on an empty Home. `page` is its page. */
  device: Device;
};

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies.
    async ({}, use) => {
      const { server, url } = await serveWeb(0);
      await use(url);
      server.close();
    },
    { scope: 'worker' },
  ],

  async newDevice({ appUrl }, use, testInfo) {
    const devices: Device[] = [];
    await use(async (options) => {
      const device = new Device(appUrl, options);
      devices.push(device);
      await device.launch();
      return device;
    });
    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== 'passed' && !device.page.isClosed()) {
        await device.page.screenshot({
          path: testInfo.outputPath(`device-${index}.png`),
        });
      }
      await device.dispose();
    }
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  },

  async device({ newDevice }, use) {
    const device = await newDevice();
    await device.firstRun();
    await use(device);
  },

  page: ({ device }, use) => use(device.page),
});

export { expect };

type Scope = Pick<Page, 'getByRole'>;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const tap = (scope: Scope, name: string | RegExp) =>
  button(scope, name).click();
export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });
export const heading = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('heading', { name, exact: true });

/** Text on the screen in view. Screens underneath stay in the page, hidden. */
export const shown = (scope: Pick<Page, 'getByText'>, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

/** Loads the app afresh on one of its routes. */
export async function openScreen(page: Page, name: string, params = {}) {
  await page.goto(`/?${new URLSearchParams({ open: name, ...params })}`);
  await page.getByRole('heading').first().waitFor();
}
