import { seedAlters } from './support/database';
import { expect, field, openScreen, shown, tap, test } from './support/test';

test('tabs can be chosen and ordered, and that survives a restart', async ({
  device,
  page,
}) => {
  await openScreen(page, 'Appearance');
  await page.getByRole('checkbox', { name: 'Journal' }).click();
  await expect(shown(page, /Keep between 1 and 4 tabs/)).toBeVisible();
  await tap(page, 'Dismiss');
  await page.getByRole('checkbox', { name: 'Boards' }).click();
  await expect(
    page.getByRole('checkbox', { name: 'Boards' }),
  ).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Journal' }).click();
  await tap(page, 'Move Journal up');
  await expect(page.getByRole('checkbox').nth(2)).toHaveAccessibleName(
    'Journal',
  );
  const reopened = await device.restart();
  await expect(reopened.getByRole('tab')).toContainText([
    'Home',
    'Alters',
    'Journal',
    'Timeline',
    'More',
  ]);
});

test('a preset is made, linked, deleted and brought back, and a bad colour leaves the old one', async ({
  page,
}) => {
  await seedAlters(page, 'Wren', 'Moss');
  await openScreen(page, 'Presets');
  await tap(page, 'Make a preset');
  await field(page, 'Name').fill('Night');
  await field(page, 'Accent code').fill('#12ab3');
  await field(page, 'Accent code').blur();
  await expect(shown(page, /not a colour, so #448aff stays/)).toBeVisible();
  await tap(page, /Applies when primary/);
  await page.getByRole('checkbox', { name: 'Wren' }).click();
  await tap(page, 'Done');
  await tap(page, 'Delete preset');
  await expect(shown(page, 'No presets yet')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Night Wren' })).toBeVisible();
});
