import { expect, type Page } from '@playwright/test';

import type {} from '../../dev/preview/types';
import type { TestOptions } from './fixtures';
import { createPhoneNumber, type Inbox } from './inbox';

export const TEST_PIN = '482913';

export interface ContactInput {
  name: string;
  phone: string;
}

interface SignInOptions {
  inbox: Inbox;
  language?: TestOptions['language'];
  /** E.164. */
  phoneNumber?: string;
}

interface OnboardingOptions extends SignInOptions {
  displayName?: string;
  pin?: string;
  contacts?: ContactInput[];
  grantsPermissions?: boolean;
}

/** Screens below the top of the stack stay in the DOM, so one testID can match hidden elements. */
export function getVisible(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

export async function enterPin(page: Page, pin = TEST_PIN) {
  for (const digit of pin) await getVisible(page, `pin-key-${digit}`).click();
}

/** Types `pin` and = in the calculator. */
export async function enterCalculatorPin(page: Page, pin = TEST_PIN) {
  for (const key of [...pin, 'equals']) await page.getByTestId(`calculator-key-${key}`).click();
}

export async function addContact(page: Page, { name, phone }: ContactInput) {
  await getVisible(page, 'contact-add').click();
  await page.getByTestId('contact-name').fill(name);
  await page.getByTestId('contact-phone').fill(phone);
  await page.getByTestId('contact-save').click();
  await expect(page.getByTestId('contact-editor')).toBeHidden();
}

export async function waitForCode(inbox: Inbox, phoneNumber: string, count = 1) {
  return /\b\d{6}\b/.exec(await inbox.waitForSms(phoneNumber, /\b\d{6}\b/, count))![0];
}

/** Goes from the phone number screen through the SMS code. */
export async function verifyPhoneNumber(page: Page, inbox: Inbox, phoneNumber: string) {
  const previousCodes = (await inbox.getSmsBodies(phoneNumber)).filter((body) => /\b\d{6}\b/.test(body));
  await page.getByTestId('phone-input').fill(phoneNumber);
  await page.getByTestId('phone-submit').click();
  await page.getByTestId('code-input').fill(await waitForCode(inbox, phoneNumber, previousCodes.length + 1));
  await expect(page.getByTestId('onboarding-code')).toBeHidden();
}

/** Goes from the first screen to the vault step. */
export async function signIn(
  page: Page,
  { inbox, language = 'en', phoneNumber = createPhoneNumber() }: SignInOptions,
) {
  await page.getByTestId(`language-${language}`).click();
  await page.getByTestId('onboarding-language').getByTestId('onboarding-continue').click();
  await page.getByTestId('onboarding-notice').getByTestId('onboarding-continue').click();
  await verifyPhoneNumber(page, inbox, phoneNumber);
  return phoneNumber;
}

/** Goes from the location step, where a restore also ends, to Home. */
export async function finishOnboarding(page: Page, grantsPermissions = true) {
  for (const name of ['location', 'microphone']) {
    await page
      .getByTestId(`onboarding-${name}`)
      .getByTestId(grantsPermissions ? 'permission-allow' : 'permission-skip')
      .click();
  }
  await page.getByTestId('onboarding-quick-exit').getByTestId('onboarding-continue').click();
  await page.getByTestId('onboarding-disguise').getByTestId('onboarding-continue').click();
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

/** Ends on Home with the vault unlocked. */
export async function completeOnboarding(page: Page, options: OnboardingOptions) {
  const { displayName = 'Thandi', pin = TEST_PIN, contacts = [], grantsPermissions } = options;
  const phoneNumber = await signIn(page, options);
  await enterPin(page, pin);
  await enterPin(page, pin);
  const recoveryCode = (await page.getByTestId('recovery-code').innerText()).replace(/[^0-9A-Z]/g, '');
  await page.getByTestId('recovery-code-postpone').click();
  await page.getByTestId('name-input').fill(displayName);
  await page.getByTestId('onboarding-name').getByTestId('onboarding-continue').click();
  for (const contact of contacts) await addContact(page, contact);
  await page.getByTestId('onboarding-contacts').getByTestId('onboarding-continue').click();
  await finishOnboarding(page, grantsPermissions);
  return { phoneNumber, pin, recoveryCode };
}
