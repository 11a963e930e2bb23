// Makes screenshots/ from the invented sample system.
import { serveWeb } from '../../scripts/serve-web.mjs';
import { seedSampleSystem } from '../test/sample-system';
import { withDatabase } from './support/database';
import { Device } from './support/device';
import { openScreen } from './support/test';

const AFTERNOON = Date.parse('2027-03-10T15:20+01:00');
const SETTLE_MS = 1000;

const { server, url } = await serveWeb(0);
const device = new Device(url, { colorScheme: 'dark', deviceScaleFactor: 2 });
const page = await device.launch();

async function capture(name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `../screenshots/${name}.png` });
}

try {
  await page.clock.install({ time: AFTERNOON });
  await withDatabase(page, (db) => seedSampleSystem(db, AFTERNOON));
  await capture('home');
  await openScreen(page, 'AlterProfile', { id: 'wren' });
  await capture('profile');
  await openScreen(page, 'FrontHistory');
  await page.getByRole('radio', { name: 'Week' }).click();
  await capture('history');
} finally {
  await device.dispose();
  server.close();
}
