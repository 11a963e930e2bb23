import {
  button,
  expect,
  field,
  openScreen,
  shown,
  tap,
  test,
} from './support/test';

test('a person is added, edited, found and deleted with undo', async ({
  page,
}) => {
  await openScreen(page, 'Relationships');
  await button(page, 'Add a person').last().click();
  await field(page, 'Name').fill('Renée');
  await field(page, 'Relation').fill('Neighbour');
  await tap(page, 'Save');
  await tap(page, 'Renée Neighbour');
  await field(page, 'Notes').fill('Has our spare key.');
  await tap(page, 'Save');

  await page.getByRole('searchbox').fill('renee');
  await tap(page, /spare key/);
  await tap(page, 'Delete');
  await expect(shown(page, 'Nobody by that name')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^Renée/)).toBeVisible();
});
