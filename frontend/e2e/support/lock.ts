import { expect, heading, openScreen, tap } from './test';

const secretField = (page, label) => page.getByLabel(label, { exact: true });

export async function choosePasscode(page, passcode: string) {
  await secretField(page, 'New passcode').fill(passcode);
  await secretField(page, 'New passcode again').fill(passcode);
  await tap(page, 'Set passcode');
}

/** Returns the recovery code. */
export async function keepRecoveryCode(page) {
  const code = await page.getByTestId('recovery-code').innerText();
  await tap(page, 'I have kept it');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return code;
}

export async function enterPasscode(page, passcode: string) {
  await secretField(page, 'Passcode').fill(passcode);
  await secretField(page, 'Passcode').press('Enter');
}

/** Sets a lock and turns encryption on. Returns the recovery code. */
export async function turnEncryptionOn(page, passphrase: string) {
  await openScreen(page, 'Security');
  await page.getByRole('switch', { name: /Encrypt my records/ }).click();
  await expect(heading(page, 'A lost key cannot be recovered')).toBeVisible();
  await tap(page, 'Turn encryption on');
  await choosePasscode(page, passphrase);
  const code = await keepRecoveryCode(page);
  await expect(
    page.getByRole('switch', { name: /Encrypt my records/ }),
  ).toBeChecked({ timeout: 120_000 });
  return code;
}
