import type { Page } from '@playwright/test';

import { setOnline } from '../support/alerts';
import { waitForBackup, writeEntry } from '../support/evidence';
import { expect, test } from '../support/fixtures';
import { createPhoneNumber } from '../support/inbox';
import {
  completeOnboarding,
  enterPin,
  finishOnboarding,
  getVisible,
  signIn,
  verifyPhoneNumber,
} from '../support/onboarding';
import { openSettings } from '../support/settings';
import { submitRestore } from '../support/vault';

/** Starts on Home and ends on the vault list. */
async function addEntry(page: Page) {
  await page.getByTestId('tab-vault').click();
  await writeEntry(page, 'He came at ten', { title: 'Tuesday' });
}

test('a replaced phone says so, and backs its unsynced item up after reconnecting', async ({
  phone,
  openPhone,
  inbox,
}) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox });
  const newPhone = await openPhone();
  await signIn(newPhone, { inbox });
  await setOnline(phone, false);
  await addEntry(phone);
  await submitRestore(newPhone, recoveryCode);
  await expect(newPhone.getByTestId('restore-done-screen')).toBeVisible();

  await setOnline(phone, true);
  await expect(phone.getByTestId('notice-replaced')).toBeVisible();
  await phone.getByTestId('notice-reconnect').click();
  await verifyPhoneNumber(phone, inbox, createPhoneNumber());
  await enterPin(phone);
  await phone.getByTestId('restore-done').click();

  await getVisible(phone, 'tab-vault').click();
  await waitForBackup(phone, 1);
  await expect(phone.getByTestId('notice-replaced')).toBeHidden();
});

test('an SMS code and the PIN bring the vault back after a sign-out', async ({ phone, inbox }) => {
  const { phoneNumber } = await completeOnboarding(phone, { inbox });
  await addEntry(phone);
  await phone.getByTestId('tab-home').click();
  await openSettings(phone);
  await phone.getByTestId('settings-sign-out').click();
  await phone.getByTestId('sign-out-dialog-confirm').click();
  await expect(phone.getByTestId('onboarding-language')).toBeVisible();

  await signIn(phone, { inbox, phoneNumber });
  await enterPin(phone);
  await phone.getByTestId('restore-done').click();
  await finishOnboarding(phone);

  await phone.getByTestId('tab-vault').click();
  await expect(getVisible(phone, 'evidence-row')).toContainText('Tuesday');
  await waitForBackup(phone, 1);
});

test('a recovery code that is replaced after a restore stops working, and the new one restores', async ({
  phone,
  openPhone,
  inbox,
}) => {
  const { recoveryCode: oldCode } = await completeOnboarding(phone, { inbox });
  const secondPhone = await openPhone();
  await signIn(secondPhone, { inbox });
  await submitRestore(secondPhone, oldCode);
  await secondPhone.getByTestId('restore-replace-code').click();
  await Promise.all([
    secondPhone.waitForResponse(
      (response) => response.url().endsWith('/vault/key') && response.status() === 204,
    ),
    enterPin(secondPhone),
  ]);
  const newCode = (await secondPhone.getByTestId('recovery-code').getAttribute('aria-label'))!;

  const thirdPhone = await openPhone();
  await signIn(thirdPhone, { inbox });
  await submitRestore(thirdPhone, oldCode);
  await expect(thirdPhone.getByTestId('pin-error')).toBeVisible();
  await thirdPhone.getByTestId('restore-edit-code').click();
  await thirdPhone.getByTestId('restore-code').fill(newCode);
  await thirdPhone.getByTestId('restore-continue').click();
  await enterPin(thirdPhone);
  await expect(thirdPhone.getByTestId('restore-done-screen')).toBeVisible();
});
