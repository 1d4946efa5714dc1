import { onboardWithContacts, setOnline } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { enterPin } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('the check-in timer', async ({ phone, inbox, language }) => {
  await onboardWithContacts(phone, inbox, 'Thandi', language);
  await phone.getByTestId('open-check-in').click();
  await captureScreen(phone, 'check-in-setup');
  await phone.getByTestId('check-in-allow-notifications').click();
  await setOnline(phone, false);
  await phone.getByTestId('start-check-in').click();
  await expect(phone.getByTestId('check-in-error')).toBeVisible();
  await captureScreen(phone, 'check-in-setup-offline');

  await setOnline(phone, true);
  await phone.getByTestId('start-check-in').click();
  await expect(phone.getByTestId('check-in-running-screen')).toBeVisible();
  await captureScreen(phone, 'check-in-running');
  await phone.getByTestId('extend-check-in').click();
  await captureScreen(phone, 'check-in-extend');
  await phone.getByTestId('extend-check-in-sheet-close').click();

  await setOnline(phone, false);
  await phone.clock.setSystemTime(Date.now() + 31 * 60_000);
  await expect(phone.getByTestId('check-in-remaining')).toHaveText('0:00');
  await captureScreen(phone, 'check-in-overdue');
  await setOnline(phone, true);
  await phone.getByTestId('end-check-in').click();
  await enterPin(phone);
  await expect(phone.getByTestId('check-in-ended-screen')).toBeVisible();
  await captureScreen(phone, 'check-in-ended');
});
