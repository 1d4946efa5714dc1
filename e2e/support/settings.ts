import { expect, type Page } from '@playwright/test';

import { enterPin, getVisible, TEST_PIN } from './onboarding';

export const DURESS_PIN = '731905';

export async function goBack(page: Page) {
  await getVisible(page, 'header-back').click();
}

/** Starts on Home with a vault open. */
export async function openSettings(page: Page) {
  await page.getByTestId('tile-settings').click();
  await expect(page.getByTestId('settings-screen')).toBeVisible();
}

/** Starts in Settings, and opens a row that asks for the PIN again. */
export async function openWithPin(page: Page, rowTestId: string, pin = TEST_PIN) {
  await page.getByTestId(rowTestId).click();
  await enterPin(page, pin);
  await expect(page.getByTestId('pin-confirmation-screen')).toBeHidden();
}

/** Starts and ends on Home with the real vault open. */
export async function setDuressPin(page: Page, pin = DURESS_PIN, { raisesSilentAlert = false } = {}) {
  await openSettings(page);
  await openWithPin(page, 'settings-duress-pin');
  await page.getByTestId('duress-set-up').click();
  await page.getByTestId(raisesSilentAlert ? 'duress-silent-alert' : 'duress-no-alert').click();
  await page.getByTestId('duress-continue').click();
  await enterPin(page, pin + pin);
  await expect(page.getByTestId('duress-active-screen')).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

/** Starts in Settings and ends on onboarding's first screen. */
export async function deleteAccount(page: Page, pin = TEST_PIN) {
  await openWithPin(page, 'settings-delete-account', pin);
  await page.getByTestId('delete-account').click();
  await page.getByTestId('delete-account-dialog-confirm').click();
  await expect(page.getByTestId('onboarding-language')).toBeVisible();
}
