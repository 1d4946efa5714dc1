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
import { backUpPanicRecording, lockVault, openLockScreen, submitRestore } from '../support/vault';

const CONTACT = { name: 'Lerato', phone: '082 555 0111' };

test('a new phone restores the evidence and contacts with the recovery code and PIN', async ({
  phone,
  openPhone,
  inbox,
}) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox, contacts: [CONTACT] });
  await backUpPanicRecording(phone);

  const newPhone = await openPhone();
  await signIn(newPhone, { inbox });
  await submitRestore(newPhone, recoveryCode.toLowerCase(), '000000');
  await expect(newPhone.getByTestId('pin-error')).toHaveText('The recovery code or the PIN is not right.');
  await enterPin(newPhone);
  await expect(newPhone.getByTestId('restored-count')).toContainText('1 piece of evidence');
  await newPhone.getByTestId('restore-done').click();
  await finishOnboarding(newPhone);

  await expect(newPhone.getByTestId('home-display-name')).toHaveText('Thandi');
  await newPhone.getByTestId(/^readiness-contacts/).click();
  await expect(newPhone.getByText(CONTACT.name)).toBeVisible();
});

test('the lockout survives a restart', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await openLockScreen(phone);
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(phone, '000000');
  await expect(phone.getByTestId('pin-lockout')).toBeVisible();

  await phone.reload();
  await phone.getByTestId(/^readiness-contacts/).click();
  await expect(phone.getByTestId('pin-lockout-countdown')).toHaveText(/^(5:00|4:\d\d)$/);
});

test('a new vault needs an SMS code and starts with no contacts, and the old PIN still unlocks', async ({
  phone,
  inbox,
}) => {
  await completeOnboarding(phone, { inbox, contacts: [CONTACT] });
  await openLockScreen(phone);
  await phone.getByTestId('forgot-pin').click();
  await phone.getByTestId('start-new-vault').click();
  await verifyPhoneNumber(phone, inbox, createPhoneNumber());
  await enterPin(phone, '730154');
  await enterPin(phone, '730154');
  await phone.getByTestId('recovery-code-postpone').click();

  await getVisible(phone, 'home-screen')
    .getByTestId(/^readiness-contacts/)
    .click();
  await expect(getVisible(phone, 'contact-add')).toBeVisible();
  await expect(phone.getByText(CONTACT.name)).toBeHidden();
  await lockVault(phone);
  await enterPin(phone);
  await expect(getVisible(phone, 'contact-add')).toBeVisible();
});
