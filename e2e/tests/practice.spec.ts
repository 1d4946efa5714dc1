import { BLOCKED_PHONE, getQueuedAlerts, holdUntilVisible, onboardWithContacts } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';

test('a practice alert reaches nobody, and a real one follows it at once', async ({
  phone,
  servers,
  inbox,
}) => {
  const [lerato] = await onboardWithContacts(phone, inbox, 'Thandi Practice');
  await phone.getByTestId('open-practice').click();
  await holdUntilVisible(phone, 'practice-button', 'practice-alert-screen');
  await expect(phone.getByTestId('alert-acknowledged')).toBeVisible();
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Practice')).toEqual([]);
  expect(await inbox.getSmsBodies(lerato.phone)).toEqual([]);

  await phone.getByTestId('practice-real-help').click();
  await holdUntilVisible(phone);
  await inbox.waitForSms(lerato.phone, /EMERGENCY/);
});

test('a practice message explains the role to one contact', async ({ phone, inbox }) => {
  const [lerato, sipho] = await onboardWithContacts(phone, inbox, 'Thandi Message');
  await phone.getByTestId('open-practice').click();
  await phone.getByTestId('open-practice-messages').click();
  await phone.getByTestId('send-practice-message-0').click();
  await inbox.waitForSms(lerato.phone, /PRACTICE, no emergency/);
  await expect(phone.getByTestId('practice-contact-0')).toContainText('Last SMS arrived');
  expect(await inbox.getSmsBodies(sipho.phone)).toEqual([]);
});

test('Home warns about a contact who has blocked our messages', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox, contacts: [{ name: 'Mama', phone: BLOCKED_PHONE }] });
  await phone.getByTestId('open-practice').click();
  await phone.getByTestId('open-practice-messages').click();
  await phone.getByTestId('send-practice-message-0').click();
  await expect(phone.getByTestId('practice-contact-0')).toContainText('Has blocked our messages');
  await getVisible(phone, 'header-back').click();
  await getVisible(phone, 'header-back').click();
  await expect(phone.getByTestId('contact-problems')).toBeVisible();
});
