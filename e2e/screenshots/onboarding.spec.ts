import { expect, test } from '../support/fixtures';
import { createPhoneNumber } from '../support/inbox';
import { addContact, enterPin, waitForCode } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('onboarding', async ({ phone, inbox, language }) => {
  const phoneNumber = createPhoneNumber();
  const continueOnboarding = () => phone.getByTestId('onboarding-continue').click();

  await phone.getByTestId(`language-${language}`).click();
  await captureScreen(phone, 'onboarding-01-language');
  await phone.getByTestId('emergency-call').click();
  await captureScreen(phone, 'onboarding-02-emergency-call');
  await phone.getByTestId('emergency-sheet-close').click();
  await continueOnboarding();
  await captureScreen(phone, 'onboarding-03-notice');
  await continueOnboarding();
  await captureScreen(phone, 'onboarding-04-phone');
  await phone.getByTestId('phone-input').fill('011 555 0147');
  await phone.getByTestId('phone-submit').click();
  await captureScreen(phone, 'onboarding-05-phone-invalid');
  await phone.getByTestId('phone-input').fill(phoneNumber);
  await phone.getByTestId('phone-submit').click();

  const code = await waitForCode(inbox, phoneNumber);
  await phone.getByTestId('code-input').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getByTestId('code-input-error')).toBeVisible();
  await captureScreen(phone, 'onboarding-06-code-wrong');
  await phone.getByTestId('code-input').fill(code);
  await enterPin(phone);
  await expect(phone.getByRole('heading')).toBeInViewport();
  await captureScreen(phone, 'onboarding-07-pin');
  await enterPin(phone);
  await phone.getByTestId('recovery-code-postpone').click();

  await phone.getByTestId('name-input').fill('Thandi');
  await captureScreen(phone, 'onboarding-08-name');
  await continueOnboarding();
  await captureScreen(phone, 'onboarding-09-contacts-empty');
  await addContact(phone, { name: 'Lerato', phone: '083 555 0192' });
  await addContact(phone, { name: 'Mama', phone: '072 555 0111' });
  await captureScreen(phone, 'onboarding-10-contacts');
  await continueOnboarding();

  await captureScreen(phone, 'onboarding-11-location');
  await phone.getByTestId('permission-allow').click();
  await expect(phone.getByTestId('onboarding-microphone')).toBeVisible();
  await phone.evaluate(() => window.nawePreview.setPermission('microphone', 'blocked'));
  await captureScreen(phone, 'onboarding-12-microphone-blocked');
  await phone.getByTestId('permission-skip').click();
  await captureScreen(phone, 'onboarding-13-quick-exit');
  await phone.getByTestId('onboarding-continue').click();
  await captureScreen(phone, 'onboarding-14-disguise');
});
