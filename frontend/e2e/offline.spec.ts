import { serveWeb } from '../../scripts/serve-web.mjs';
import { Device } from './support/device';
import { expect, heading, test } from './support/test';

test('the app can be added to a home screen, and opens once its server is gone', async () => {
  const { server, url } = await serveWeb(0);
  const device = new Device(url, { serviceWorkers: 'allow' });
  try {
    await device.launch();
    const page = await device.firstRun();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    const session = await device.context.newCDPSession(page);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });

    server.close();
    server.closeAllConnections();
    const offline = await device.restart();
    await expect(heading(offline, 'Home')).toBeVisible();
    expect(device.errors).toEqual([]);
  } finally {
    server.close();
    await device.dispose();
  }
});
