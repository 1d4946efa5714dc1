import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { setOnline } from '../support/alerts';
import { downloadShare, importFiles } from '../support/evidence';
import { expect, test } from '../support/fixtures';
import {
  completeOnboarding,
  enterCalculatorPin,
  enterPin,
  finishOnboarding,
  getVisible,
  signIn,
  TEST_PIN,
} from '../support/onboarding';
import { deleteAccount, DURESS_PIN, openSettings, openWithPin, setDuressPin } from '../support/settings';
import { lockVault, submitRestore } from '../support/vault';

const NEW_PIN = '205817';
const LETTER = { name: 'letter.txt', mimeType: 'text/plain', buffer: Buffer.from('Seen at the clinic') };
const CONTACT = { name: 'Lerato', phone: '+27835550192' };

/** Starts and ends on Home. */
async function addLetter(page: Page) {
  await page.getByTestId('tab-vault').click();
  await importFiles(page, [LETTER], { title: 'Clinic letter' });
  await page.getByTestId('tab-home').click();
}

function waitForSuccess(page: Page, method: string, path: string) {
  return page.waitForResponse(
    (response) => response.request().method() === method && response.url().endsWith(path) && response.ok(),
  );
}

function getLauncherNames(page: Page) {
  return page.evaluate(() =>
    window.nawePreview.getEvents().flatMap(({ kind, detail }) => (kind === 'launcher' ? [detail] : [])),
  );
}

test('spec check 12, deletion: an offline request wipes the phone and reaches the server later', async ({
  phone,
  openPhone,
  inbox,
}) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox });
  await addLetter(phone);
  await openSettings(phone);
  await setOnline(phone, false);
  await deleteAccount(phone);
  await phone.reload();
  await expect(phone.getByTestId('onboarding-language')).toBeVisible();

  await Promise.all([waitForSuccess(phone, 'POST', '/account/deletion'), setOnline(phone, true)]);

  await expect
    .poll(() => phone.evaluate(() => Object.keys(localStorage).filter((key) => /vault|token/.test(key))))
    .toEqual([]);
  // The server keeps a deleted account for 14 days, so that she can undo a forced deletion.
  const newPhone = await openPhone();
  await signIn(newPhone, { inbox });
  await submitRestore(newPhone, recoveryCode);
  await expect(newPhone.getByTestId('restore-done-screen')).toBeVisible();
});

test('the data export holds the originals and what the server holds, and opens without the app', async ({
  phone,
  page,
  inbox,
}, { outputDir }) => {
  const { phoneNumber } = await completeOnboarding(phone, { inbox, contacts: [CONTACT] });
  await addLetter(phone);
  await openSettings(phone);
  await phone.getByTestId('settings-emergency-profile').click();
  await phone.getByTestId('profile-landmarks').fill('Blue gate');
  await Promise.all([
    waitForSuccess(phone, 'PUT', '/alerts/preferences'),
    phone.getByTestId('profile-save').click(),
  ]);
  await Promise.all([
    waitForSuccess(phone, 'PUT', '/alerts/preferences'),
    phone.getByTestId('settings-location-secret').click(),
  ]);
  await openWithPin(phone, 'settings-export');

  const zipPath = await downloadShare(phone, () => phone.getByTestId('data-export-create').click());

  execFileSync('python3', ['-m', 'zipfile', '-e', zipPath, outputDir]);
  expect(JSON.parse(await readFile(`${outputDir}/data/server.json`, 'utf8'))).toMatchObject({
    account: { phone: phoneNumber },
    contacts: [CONTACT],
    alerts: { preferences: { isLocationSecret: true, emergencyProfile: { landmarks: 'Blue gate' } } },
  });
  await page.goto(`file://${outputDir}/index.html`);
  await page.getByRole('link', { name: 'evidence/1-clinic-letter.txt' }).click();
  await expect(page.getByText('Seen at the clinic')).toBeVisible();
});

test('a PIN changed offline reaches the backup, and restores on another phone', async ({
  phone,
  openPhone,
  inbox,
}) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox });
  await openSettings(phone);
  await setOnline(phone, false);
  await openWithPin(phone, 'settings-change-pin');
  await enterPin(phone, NEW_PIN + NEW_PIN);
  await expect(phone.getByTestId('pin-backup-pending')).toBeVisible();
  await setOnline(phone, true);
  await expect(phone.getByTestId('pin-backup-current')).toBeVisible();

  const newPhone = await openPhone();
  await signIn(newPhone, { inbox });
  await submitRestore(newPhone, recoveryCode, NEW_PIN);
  await expect(newPhone.getByTestId('restore-done-screen')).toBeVisible();
});

test('the disguise starts the app in the calculator until she switches it off', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await openSettings(phone);
  await phone.getByTestId('settings-disguise').click();
  await phone.getByTestId('disguise-switch').click();
  await expect.poll(() => getLauncherNames(phone)).toEqual(['Calculator']);

  await phone.reload();
  await enterCalculatorPin(phone);
  await openSettings(phone);
  await phone.getByTestId('settings-disguise').click();
  await phone.getByTestId('disguise-switch').click();
  await expect.poll(() => getLauncherNames(phone)).toEqual(['Nawe']);

  await phone.reload();
  await expect(phone.getByTestId('home-screen')).toBeVisible();
});

test('a duress unlock followed by delete account leaves the real vault whole, and the real PIN opens it', async ({
  phone,
  inbox,
}) => {
  const deletionUrls: string[] = [];
  phone.on(
    'request',
    (request) => request.url().endsWith('/account/deletion') && deletionUrls.push(request.url()),
  );
  const { phoneNumber } = await completeOnboarding(phone, { inbox, contacts: [CONTACT] });
  await addLetter(phone);
  await setDuressPin(phone);
  await lockVault(phone);
  await phone.getByTestId('tile-settings').click();
  await enterPin(phone, DURESS_PIN);
  await expect(phone.getByTestId('settings-contacts')).toContainText('0 of 5');

  await deleteAccount(phone, DURESS_PIN);

  await phone.reload();
  await signIn(phone, { inbox, phoneNumber });
  await enterPin(phone, TEST_PIN + TEST_PIN);
  await phone.getByTestId('recovery-code-postpone').click();
  await finishOnboarding(phone);
  await phone.getByTestId('tab-vault').click();
  await expect(getVisible(phone, 'evidence-row')).toContainText('Clinic letter');
  await phone.getByTestId('tab-home').click();
  await openSettings(phone);
  await expect(phone.getByTestId('settings-contacts')).toContainText('1 of 5');
  expect(deletionUrls).toEqual([]);
});
