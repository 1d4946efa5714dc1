import {
  holdUntilVisible,
  onboardWithContacts,
  startNewVaultWithContact,
  TRACKING_LINK_PATTERN,
} from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { getVisible } from '../support/onboarding';

test('after a new vault, only her own contacts get the tracking link', async ({ phone, inbox }) => {
  const [lerato] = await onboardWithContacts(phone, inbox, 'Thandi New Vault');
  const newContactPhone = await startNewVaultWithContact(phone, inbox);
  await getVisible(phone, 'header-back').click();

  await holdUntilVisible(phone);

  await inbox.waitForSms(lerato.phone, TRACKING_LINK_PATTERN);
  expect(await inbox.waitForSms(newContactPhone, /needs help/)).not.toMatch(TRACKING_LINK_PATTERN);
  await expect(phone.getByTestId('alert-earlier-contacts')).toContainText('Notified');
  await expect(phone.getByTestId('panic-active-screen')).not.toContainText(lerato.name);
});
