import { rmSync } from 'node:fs';
import { chooseFile } from './support/import';
import {
  CLIPBOARD,
  CORDELIA,
  expectCard,
  friendCard,
  pair,
  seedFronters,
  test,
  twoDevices,
} from './support/relay';
import { expect, field, heading, openScreen, shown, tap } from './support/test';

const PASSPHRASE = 'lantern orchard pebble';

test('friends survive a new phone and a relay that lost its data, and deleting everything leaves the relay', async ({
  newDevice,
  relay,
}, testInfo) => {
  const [{ page: old }, { page: ben }] = await twoDevices(newDevice);
  await seedFronters(old, [CORDELIA]);
  await pair(old, ben, relay);

  await openScreen(old, 'Backup');
  await old.getByRole('switch', { name: /Protect with a passphrase/ }).click();
  for (const label of ['Passphrase', 'Passphrase again'])
    await old.getByLabel(label, { exact: true }).fill(PASSPHRASE);
  await tap(old, 'Make a backup');
  const download = old.waitForEvent('download');
  await tap(old, 'Save file');
  const backup = testInfo.outputPath('sealed.json');
  await (await download).saveAs(backup);
  await old.goto('about:blank');

  const ann = await (await newDevice(CLIPBOARD)).firstRun('Import');
  await chooseFile(ann, backup);
  await ann.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await tap(ann, 'Open');
  await tap(ann, 'Replace');
  await expect(heading(ann, 'Backup restored')).toBeVisible();
  await openScreen(ann, 'Friends');
  await tap(ann, 'Set up Friends');
  await expect(field(ann, 'Relay address')).toHaveValue(relay.url);
  await tap(ann, 'Turn on');
  await expectCard(ben, 'Ann', 'Nobody to show');
  await tap(ann, 'Review');
  await expect(friendCard(ann, 'Ben')).toContainText('Cordelia');
  await tap(ann, 'This is right: resume sharing');
  await expectCard(ben, 'Ann', 'Cordelia');

  await relay.stop();
  rmSync(relay.folder, { recursive: true });
  await relay.start();
  await expectCard(ann, 'Ben', 'Error');
  await openScreen(ann, 'Home');
  await expect(shown(ann, 'The relay refused this device')).toBeVisible();
  await expectCard(ben, 'Ann', 'Error');
  await tap(ben, 'Reconnect');
  await expectCard(ben, 'Ann', 'No status');
  await tap(ann, 'Reconnect');
  await expectCard(ben, 'Ann', 'Cordelia');

  await openScreen(ann, 'Settings');
  await tap(ann, /Delete all data/);
  await field(ann, 'Type DELETE to confirm').fill('delete');
  await tap(ann, 'Delete everything');
  await expect(heading(ann, 'Welcome')).toBeVisible();
  await expectCard(ben, 'Ann', 'No status');
});
