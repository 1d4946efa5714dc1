import { expect, type Page } from '@playwright/test';

import { enterPin, getVisible, TEST_PIN } from './onboarding';

export async function lockVault(page: Page) {
  await page.evaluate(() => {
    window.nawePreview.setAppStatus('background');
    window.nawePreview.setAppStatus('active');
  });
}

/** Goes from Home to the lock screen, in front of the trusted contacts. */
export async function openLockScreen(page: Page) {
  await lockVault(page);
  await page.getByTestId(/^readiness-contacts/).click();
  await expect(getVisible(page, 'lock-screen')).toBeVisible();
}

/** Starts at onboarding's vault step. Ends at `restore-done-screen` or `restore-deleted-screen`. */
export async function submitRestore(page: Page, recoveryCode: string, pin = TEST_PIN) {
  await page.getByTestId('choose-restore').click();
  await page.getByTestId('restore-code').fill(recoveryCode);
  await page.getByTestId('restore-continue').click();
  await enterPin(page, pin);
}

/** Raises and cancels an alert, which leaves a recording in the vault, and waits for its upload. */
export async function backUpPanicRecording(page: Page) {
  const upload = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/evidence/'),
  );
  await page.getByTestId('panic-button').hover();
  await page.mouse.down();
  await page.getByTestId('cancel-alert').waitFor();
  await page.mouse.up();
  await expect(page.getByTestId('recording-countdown')).toContainText(/1[0-8]/);
  await page.getByTestId('cancel-alert').click();
  expect(await (await upload).json()).toMatchObject({ isComplete: true });
}
