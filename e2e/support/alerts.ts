import { expect, type Page } from '@playwright/test';

import { callStaffApi } from './console';
import type { TestOptions } from './fixtures';
import { createPhoneNumber, type Inbox } from './inbox';
import { addContact, completeOnboarding, enterPin, getVisible, verifyPhoneNumber } from './onboarding';
import { openLockScreen } from './vault';

export const TRACKING_LINK_PATTERN = /http\S+\/t\/[\w-]+/;
/** The SMS stand-in reports every message to these numbers as failed or blocked. */
export const FAILING_PHONE = '+27825550198';
export const BLOCKED_PHONE = '+27825550199';
const NEW_VAULT_PIN = '905173';

interface QueuedAlert {
  id: string;
  displayName: string;
  state: string;
  source: string;
  isDuress: boolean;
}

/** Onboards with two contacts. `displayName` identifies the user's alerts in the shared console. */
export async function onboardWithContacts(
  phone: Page,
  inbox: Inbox,
  displayName: string,
  language?: TestOptions['language'],
) {
  const contacts = [
    { name: 'Lerato', phone: createPhoneNumber() },
    { name: 'Sipho', phone: createPhoneNumber() },
  ] as const;
  await completeOnboarding(phone, { inbox, language, displayName, contacts: [...contacts] });
  return contacts;
}

export async function pressDown(phone: Page, testId: string) {
  await getVisible(phone, testId).hover();
  await phone.mouse.down();
}

/** Holds `testId` until `resultTestId` appears. */
export async function holdUntilVisible(
  phone: Page,
  testId = 'panic-button',
  resultTestId = 'panic-active-screen',
) {
  await pressDown(phone, testId);
  await expect(phone.getByTestId(resultTestId)).toBeVisible();
  await phone.mouse.up();
}

export async function setOnline(phone: Page, isOnline: boolean) {
  await phone.evaluate((value) => window.nawePreview.setOnline(value), isOnline);
}

/** Returns the draft in the SMS composer stand-in, and closes it. */
export async function takeSmsDraft(phone: Page) {
  const recipients = await phone.getByTestId('sms-composer-recipients').innerText();
  const body = await phone.getByTestId('sms-composer-body').innerText();
  await phone.getByTestId('sms-composer-close').click();
  return { recipients: recipients.match(/\+\d+/g), body };
}

export async function getQueuedAlerts(apiUrl: string, displayName: string) {
  const alerts = await callStaffApi<QueuedAlert[]>(apiUrl, 'dispatcher1', '/alerts');
  return alerts.filter((alert) => alert.displayName === displayName);
}

/** Performs a console action on the user's open alert. */
export async function dispatchAlert(apiUrl: string, displayName: string, action: string, body: object = {}) {
  const alerts = await getQueuedAlerts(apiUrl, displayName);
  const alert = alerts.find(({ state }) => state === 'active' || state === 'acknowledged');
  await callStaffApi(apiUrl, 'dispatcher1', `/alerts/${alert?.id}/${action}`, body);
}

/** Makes every timer that this phone saves run for the server's minimum of one minute. */
export async function shortenCheckIns(phone: Page) {
  await phone.route(/\/check-ins\/[\w-]{36}$/, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), durationSeconds: 60 } }),
  );
}

export async function startCheckIn(phone: Page, note = '') {
  await getVisible(phone, 'open-check-in').click();
  await phone.getByTestId('check-in-note').fill(note);
  await phone.getByTestId('start-check-in').click();
  await expect(phone.getByTestId('check-in-running-screen')).toBeVisible();
}

/** Starts a second vault without the PIN, adds one contact to it, and returns that contact's number. */
export async function startNewVaultWithContact(phone: Page, inbox: Inbox) {
  const contact = { name: 'Vusi', phone: createPhoneNumber() };
  await openLockScreen(phone);
  await getVisible(phone, 'forgot-pin').click();
  await phone.getByTestId('start-new-vault').click();
  await verifyPhoneNumber(phone, inbox, createPhoneNumber());
  await enterPin(phone, NEW_VAULT_PIN + NEW_VAULT_PIN);
  await phone.getByTestId('recovery-code-postpone').click();
  await getVisible(phone, 'readiness-contacts-missing').click();
  await addContact(phone, contact);
  return contact.phone;
}
