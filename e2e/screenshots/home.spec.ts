import { expect, test } from '../support/fixtures';
import { addContact, completeOnboarding, getVisible } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('Home, contacts and the calculator', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language, grantsPermissions: false });
  await captureScreen(phone, 'home-not-ready');
  await phone.getByTestId('readiness-location-missing').click();
  await phone.getByTestId('readiness-microphone-missing').click();
  await phone.getByTestId('readiness-contacts-missing').click();
  await captureScreen(phone, 'home-contacts-empty');
  await addContact(phone, { name: 'Lerato', phone: '083 555 0192' });
  await addContact(phone, { name: 'Nomthandazo Dlamini-Mkhize', phone: '072 555 0111' });
  await captureScreen(phone, 'home-contacts');
  await phone.getByTestId('contact-row-0').click();
  await captureScreen(phone, 'home-contact-editor');
  await phone.getByTestId('contact-remove').click();
  await captureScreen(phone, 'home-contact-remove');
  await phone.getByTestId('contact-remove-dialog-cancel').click();
  await phone.getByTestId('contact-editor-close').click();
  await getVisible(phone, 'header-back').click();

  await phone.getByTestId('panic-button').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home');
  await phone.getByTestId('emergency-call').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-scrolled');
  await phone.evaluate(() => window.nawePreview.setOnline(false));
  await phone.getByTestId('offline-banner').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-offline');

  await getVisible(phone, 'quick-exit').click();
  for (const key of ['2', '4', '9', 'multiply', '1', '2', 'equals'])
    await phone.getByTestId(`calculator-key-${key}`).click();
  await expect(phone.getByTestId('calculator-value')).toHaveText('2988');
  await captureScreen(phone, 'home-calculator');
});
