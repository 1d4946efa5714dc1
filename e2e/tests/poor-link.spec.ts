import type { Page } from '@playwright/test';

import zuluTexts from '../../frontend/src/i18n/locales/zu.json' with { type: 'json' };
import { holdUntilVisible, takeSmsDraft, TRACKING_LINK_PATTERN } from '../support/alerts';
import { getQueueRow, signInToConsole } from '../support/console';
import { openEmulatedLink } from '../support/emulated-link';
import { expect, test } from '../support/fixtures';
import { createPhoneNumber } from '../support/inbox';
import { addContact, enterPin, finishOnboarding, getVisible, waitForCode } from '../support/onboarding';
import { findTextDefects } from '../support/text-defects';

const POOR_LINK = { roundTripMs: 900, bitsPerSecond: 64_000 };
const RECONNECT_TIMEOUT_MS = 60_000;
const DISPLAY_NAME = 'Nomvula';

test.use({ phoneViewport: { width: 320, height: 568 } });

/** Waits for `testId`, checks the text on screen and attaches a screenshot to the report. */
async function inspectScreen(phone: Page, testId: string) {
  await expect(getVisible(phone, testId)).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
  const path = test.info().outputPath(`${test.info().attachments.length}-${testId}.png`);
  await phone.screenshot({ path });
  await test.info().attach(testId, { path });
  expect.soft(await phone.evaluate(findTextDefects), `Text defects at testId=${testId}`).toEqual([]);
}

test('a first-time isiZulu user on a poor link gets from install to a resolved alert', async ({
  openPhone,
  page,
  servers,
  inbox,
}) => {
  test.slow();
  const link = await openEmulatedLink(servers.apiUrl, POOR_LINK);
  page.on('close', link.close);
  const phone = await openPhone({ apiUrl: link.url });
  await phone.evaluate(() => window.nawePreview.setWifi(false));
  const phoneNumber = createPhoneNumber();
  const contact = { name: 'Sibusiso', phone: createPhoneNumber() };
  const continueOnboarding = () => phone.getByTestId('onboarding-continue').click();

  await test.step('she chooses isiZulu and reads the notice', async () => {
    await phone.getByTestId('language-zu').click();
    await inspectScreen(phone, 'onboarding-language');
    await continueOnboarding();
    await inspectScreen(phone, 'onboarding-notice');
    await continueOnboarding();
  });

  await test.step('a drop fails her code request in isiZulu, and keeps her number', async () => {
    await phone.getByTestId('phone-input').fill(phoneNumber);
    link.setDown(true);
    await phone.getByTestId('phone-submit').click();
    await inspectScreen(phone, 'phone-request-error');
    await expect(phone.getByTestId('phone-request-error')).toHaveText(zuluTexts.errors.network);
    await expect(phone.getByTestId('phone-request-error')).toBeInViewport({ ratio: 1 });
    await expect(phone.getByTestId('phone-input')).toHaveValue(phoneNumber);
    link.setDown(false);
  });

  await test.step('she signs in and sets her PIN', async () => {
    await phone.getByTestId('phone-submit').click();
    await inspectScreen(phone, 'onboarding-code');
    await phone.getByTestId('code-input').fill(await waitForCode(inbox, phoneNumber));
    await inspectScreen(phone, 'create-pin-screen');
    await enterPin(phone);
    await enterPin(phone);
    await inspectScreen(phone, 'recovery-code-screen');
    await phone.getByTestId('recovery-code-postpone').click();
  });

  await test.step('she finishes set-up during a second drop', async () => {
    await inspectScreen(phone, 'onboarding-name');
    link.setDown(true);
    await phone.getByTestId('name-input').fill(DISPLAY_NAME);
    await continueOnboarding();
    await addContact(phone, contact);
    await inspectScreen(phone, 'onboarding-contacts');
    await continueOnboarding();
    await inspectScreen(phone, 'onboarding-location');
    await finishOnboarding(phone);
    await inspectScreen(phone, 'home-screen');
    await phone.getByTestId('tile-settings').scrollIntoViewIfNeeded();
    await inspectScreen(phone, 'tile-settings');
    link.setDown(false);
  });

  await test.step('her alert reaches the console by name, and her contact', async () => {
    await signInToConsole(page, servers.apiUrl);
    await holdUntilVisible(phone);
    await inspectScreen(phone, 'alert-active');
    await getQueueRow(page, DISPLAY_NAME).click();
    await inbox.waitForSms(contact.phone, TRACKING_LINK_PATTERN);
  });

  await test.step('a third drop offers the SMS, and loses no audio', async () => {
    link.setDown(true);
    await inspectScreen(phone, 'alert-offline');
    expect((await takeSmsDraft(phone)).recipients).toEqual([contact.phone]);
    await inspectScreen(phone, 'alert-offline');
    await page.getByTestId('acknowledge-button').click();
    link.setDown(false);
    await inspectScreen(phone, 'alert-acknowledged');
    await expect(page.getByTestId('audio-status')).toContainText('20 of 20 s', {
      timeout: RECONNECT_TIMEOUT_MS,
    });
  });

  await test.step('the dispatcher resolves the alert, and she returns to Home', async () => {
    await page.getByTestId('resolve-button').click();
    await page.getByTestId('outcome-safe').check();
    await page.getByTestId('dialog-submit-button').click();
    await inspectScreen(phone, 'alert-closed');
    await phone.getByTestId('alert-done').click();
    await inspectScreen(phone, 'panic-button');
  });
});
