import type { Page } from '@playwright/test';

import { onboardWithContacts } from '../support/alerts';
import { clickInOrder, fillCase, saveForm } from '../support/cases';
import { openItem, writeEntry } from '../support/evidence';
import { failExternalApps, injectFileFault } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterPin, getVisible, signIn, TEST_PIN } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';
import { goBack, openSettings, openWithPin } from '../support/settings';
import { openLockScreen } from '../support/vault';

/** Makes each write of the key-value and secure storage stand-ins fail, until the app restarts. */
async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = (key) => {
      throw new Error(`Injected write failure for key=${key}`);
    };
  });
}

/** Captures the error banner inside `testId` without scrolling. */
async function captureError(page: Page, testId: string, name: string) {
  const banner = page.getByTestId(testId).getByRole('alert');
  await banner.waitFor();
  await captureScreen(page, name);
  await expect.soft(banner).toBeInViewport({ ratio: 1 });
}

test('signing out', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openSettings(phone);
  await phone.getByTestId('settings-sign-out').click();
  await failStorageWrites(phone);
  await phone.getByTestId('sign-out-dialog-confirm').click();
  await captureError(phone, 'sign-out-dialog', 'dialog-error-sign-out');
});

test('replacing the recovery code', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openSettings(phone);
  await openWithPin(phone, 'settings-recovery-code');
  await failStorageWrites(phone);
  await clickInOrder(phone, 'recovery-code-replace', 'replace-code-dialog-confirm');
  await captureError(phone, 'replace-code-dialog', 'dialog-error-replace-code');
});

test('changing the language and the name', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openSettings(phone);
  await failStorageWrites(phone);
  // A selection applies even if its write fails, so the second one restores the project's language.
  await clickInOrder(phone, 'settings-language', 'language-af', `language-${language}`);
  await captureError(phone, 'language-sheet', 'sheet-error-language');
  await clickInOrder(phone, 'language-sheet-close', 'settings-name');
  await phone.getByTestId('name-input').fill('Lerato');
  await phone.getByTestId('name-save').click();
  await captureError(phone, 'name-sheet', 'sheet-error-name');
});

test('moving evidence to a case', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tile-cases').click();
  await fillCase(phone, 'Protection order');
  await saveForm(phone);
  await goBack(phone);
  await goBack(phone);
  await phone.getByTestId('tab-vault').click();
  await writeEntry(phone, 'He came to the house after dark.', { title: 'Friday night' });
  await openItem(phone, 'Friday night');
  await injectFileFault(phone, 'failed-write');
  await clickInOrder(phone, 'evidence-move', 'case-option');
  await captureError(phone, 'case-sheet', 'sheet-error-move-to-case');
});

test('enabling the disguise during onboarding', async ({ phone, inbox, language }) => {
  const clickInStep = (step: string, testId = 'onboarding-continue') =>
    phone.getByTestId(`onboarding-${step}`).getByTestId(testId).click();
  await signIn(phone, { inbox, language });
  await enterPin(phone, TEST_PIN + TEST_PIN);
  await phone.getByTestId('recovery-code-postpone').click();
  await phone.getByTestId('name-input').fill('Thandi');
  await clickInStep('name');
  await clickInStep('contacts');
  await clickInStep('location', 'permission-skip');
  await clickInStep('microphone', 'permission-skip');
  await clickInStep('quick-exit');
  await failExternalApps(phone);
  await clickInStep('disguise', 'disguise-enable');
  // With large text on a short screen, the footer that holds the banner scrolls with the content.
  await phone.getByTestId('onboarding-disguise').getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'onboarding-disguise-failed');
});

test('a new vault during a check-in timer', async ({ phone, inbox, language }) => {
  await onboardWithContacts(phone, inbox, 'Thandi', language);
  await clickInOrder(phone, 'open-check-in', 'start-check-in');
  await phone.getByTestId('check-in-running-screen').waitFor();
  await goBack(phone);
  await openLockScreen(phone);
  await clickInOrder(phone, 'forgot-pin', 'start-new-vault');
  await getVisible(phone, 'switch-unavailable-screen').waitFor();
  await captureScreen(phone, 'lock-switch-unavailable-timer');
});
