import { expect, test } from '../support/fixtures';
import { createPhoneNumber } from '../support/inbox';
import {
  completeOnboarding,
  enterPin,
  getVisible,
  signIn,
  TEST_PIN,
  verifyPhoneNumber,
} from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { backUpPanicRecording, lockVault, openLockScreen } from '../support/vault';

const NEW_PIN = '205817';

test('vault set-up', async ({ phone, inbox, language }) => {
  await signIn(phone, { inbox, language });
  await enterPin(phone, '482');
  await captureScreen(phone, 'lock-new-pin');
  await enterPin(phone, '913');
  await captureScreen(phone, 'lock-new-pin-repeat');
  await enterPin(phone, '000000');
  await captureScreen(phone, 'lock-new-pin-mismatch');
  await enterPin(phone, TEST_PIN + TEST_PIN);
  await phone.getByTestId('recovery-code').waitFor();
  await captureScreen(phone, 'lock-recovery-code');
  await phone.getByTestId('recovery-code-saved').click();
  await phone.getByTestId('recovery-code-ending').fill('7K2M');
  await phone.getByTestId('recovery-code-confirm').click();
  await captureScreen(phone, 'lock-recovery-code-confirm');
  await phone.reload();
  await phone.getByTestId('reopen-vault-screen').waitFor();
  await captureScreen(phone, 'lock-welcome-back');
});

test('lock', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openLockScreen(phone);
  await enterPin(phone, '000');
  await captureScreen(phone, 'lock-pin');
  await enterPin(phone, '000');
  await phone.getByTestId('pin-error').waitFor();
  await captureScreen(phone, 'lock-pin-wrong');
  await enterPin(phone, '000000'.repeat(4));
  await phone.getByTestId('pin-lockout').waitFor();
  await captureScreen(phone, 'lock-lockout');
  await getVisible(phone, 'forgot-pin').click();
  await captureScreen(phone, 'lock-forgot-pin');
  await getVisible(phone, 'start-new-vault').click();
  await captureScreen(phone, 'lock-new-vault');
});

test('an earlier vault', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openLockScreen(phone);
  await getVisible(phone, 'forgot-pin').click();
  await getVisible(phone, 'start-new-vault').click();
  await verifyPhoneNumber(phone, inbox, createPhoneNumber());
  await enterPin(phone, NEW_PIN + NEW_PIN);
  await phone.getByTestId('recovery-code-postpone').click();
  await lockVault(phone);
  await phone.getByTestId('tab-vault').click();
  await enterPin(phone);
  await captureScreenAt(phone, 'notice-earlier-vault', 'lock-earlier-vault', 'start');
});

test('restore', async ({ phone, openPhone, inbox, language }) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox, language });
  await backUpPanicRecording(phone);
  const newPhone = await openPhone();
  await signIn(newPhone, { inbox, language });
  await newPhone.getByTestId('choose-restore').click();
  await captureScreen(newPhone, 'lock-restore-code');
  await newPhone.getByTestId('restore-code').fill(recoveryCode);
  await newPhone.getByTestId('restore-continue').click();
  await enterPin(newPhone, '000000');
  await newPhone.getByTestId('pin-error').waitFor();
  await captureScreen(newPhone, 'lock-restore-refused');

  await newPhone.route(/\/vault\/records\?/, (route) => route.abort());
  await enterPin(newPhone);
  await newPhone.getByTestId('restore-error-screen').waitFor();
  await captureScreen(newPhone, 'lock-restore-offline');

  // Presents the backed-up records as recently deleted.
  await newPhone.route(/\/vault\/records\?/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('"deletedAt":null', '"deletedAt":"2027-01-01T00:00:00Z"'),
    });
  });
  await newPhone.getByTestId('retry').click();
  await newPhone.getByTestId('restore-deleted-screen').waitFor();
  await captureScreen(newPhone, 'lock-restore-deleted');
  await newPhone.getByTestId('restore-undelete').click();
  await expect(newPhone.getByTestId('restored-count')).toContainText('1');
  await captureScreen(newPhone, 'lock-restore-done');
  await newPhone.getByTestId('restore-replace-code').click();
  await captureScreen(newPhone, 'lock-restore-replace-code');

  await phone.reload();
  await phone.getByTestId('tab-vault').click();
  await enterPin(phone);
  await captureScreenAt(phone, 'notice-replaced', 'lock-vault-replaced', 'start');
  await getVisible(phone, 'notice-reconnect').click();
  await captureScreen(phone, 'lock-reconnect');
});
