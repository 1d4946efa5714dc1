import type { Page } from '@playwright/test';

import {
  getQueuedAlerts,
  holdUntilVisible,
  onboardWithContacts,
  startCheckIn,
  TRACKING_LINK_PATTERN,
} from '../support/alerts';
import { getQueueRow, signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { enterCalculatorPin, enterPin, getVisible } from '../support/onboarding';
import { DURESS_PIN, setDuressPin } from '../support/settings';

async function unlockFromCalculator(phone: Page, pin?: string) {
  await getVisible(phone, 'quick-exit').click();
  await enterCalculatorPin(phone, pin);
  await expect(phone.getByTestId('panic-button')).toBeVisible();
}

test("the duress PIN at I'm safe hides the alert across a restart, with no ending SMS", async ({
  phone,
  page,
  servers,
  inbox,
}) => {
  const [lerato] = await onboardWithContacts(phone, inbox, 'Thandi Duress');
  await setDuressPin(phone, DURESS_PIN, { raisesSilentAlert: false });
  await holdUntilVisible(phone);
  await phone.getByTestId('declare-safe').click();
  await enterPin(phone, DURESS_PIN);
  await expect(phone.getByTestId('ending-confirmed')).toBeVisible();

  await phone.reload();
  await expect(phone.getByTestId('panic-button')).toBeVisible();
  await phone.evaluate(() => window.nawePreview.setLocation({ lat: -26.3001, lng: 27.9001, accuracyM: 8 }));
  await signInToConsole(page, servers.apiUrl);
  await getQueueRow(page, 'Thandi Duress').click();
  await expect(page.getByTestId('alert-coordinates')).toContainText('26.3001');
  await expect(page.getByTestId('alert-timeline')).toContainText('Duress PIN entered');
  expect(await inbox.getSmsBodies(lerato.phone)).toEqual([expect.stringMatching(TRACKING_LINK_PATTERN)]);
});

test('ending a check-in timer with the duress PIN raises a hidden alert', async ({
  phone,
  servers,
  inbox,
}) => {
  const [lerato] = await onboardWithContacts(phone, inbox, 'Thandi Timer');
  await setDuressPin(phone, DURESS_PIN, { raisesSilentAlert: false });
  await startCheckIn(phone);
  await phone.getByTestId('end-check-in').click();
  await enterPin(phone, DURESS_PIN);
  await phone.getByTestId('check-in-done').click();
  await expect(phone.getByTestId('panic-button')).toBeVisible();
  await expect(phone.getByTestId('hidden-alert-notice')).toBeHidden();
  await inbox.waitForSms(lerato.phone, TRACKING_LINK_PATTERN);
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Timer')).toMatchObject([
    { state: 'active', source: 'check_in', isDuress: true },
  ]);
});

test('a duress unlock raises a silent alert, which only the real PIN reveals and ends', async ({
  phone,
  servers,
  inbox,
}) => {
  const getAlerts = () => getQueuedAlerts(servers.apiUrl, 'Thandi Silent');
  await onboardWithContacts(phone, inbox, 'Thandi Silent');
  await setDuressPin(phone, DURESS_PIN, { raisesSilentAlert: true });
  await unlockFromCalculator(phone, DURESS_PIN);
  await expect.poll(getAlerts).toMatchObject([{ state: 'active', isDuress: true }]);
  await expect(phone.getByTestId('hidden-alert-notice')).toBeHidden();

  await unlockFromCalculator(phone);
  await phone.getByTestId('end-hidden-alert').click();
  await expect.poll(getAlerts).toMatchObject([{ state: 'resolved' }]);
});
