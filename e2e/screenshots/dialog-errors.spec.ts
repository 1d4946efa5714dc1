import type { Page } from '@playwright/test';

import { setOnline } from '../support/alerts';
import { clickInOrder } from '../support/cases';
import { openItem, writeEntry } from '../support/evidence';
import { injectFileFault } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';
import { fillReport, waitForReference } from '../support/reports';
import { captureScreen } from '../support/screenshots';
import { openSettings, openWithPin, setDuressPin } from '../support/settings';

const DESCRIPTION = 'The officer at the desk said it was a family matter and would not open a case.';

/** Confirms the dialog `testId` while the file stand-in fails, and captures it without scrolling. */
async function captureDialogError(page: Page, testId: string, name: string) {
  await injectFileFault(page, 'failed-write');
  await injectFileFault(page, 'failed-delete');
  await page.getByTestId(`${testId}-confirm`).click();
  await expect(page.getByTestId(testId).getByRole('alert')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, `dialog-error-${name}`);
}

test.beforeEach(({ phone, inbox, language }) => completeOnboarding(phone, { inbox, language }));

test('deleting evidence', async ({ phone }) => {
  await phone.getByTestId('tab-vault').click();
  await writeEntry(phone, DESCRIPTION, { title: 'Friday night' });
  await openItem(phone, 'Friday night');
  await phone.getByTestId('evidence-delete').click();
  await captureDialogError(phone, 'delete-dialog', 'evidence');
});

test('deleting a conversation', async ({ phone }) => {
  await clickInOrder(phone, 'tab-chat', 'chat-suggestion-1');
  await phone
    .getByTestId(/^service-open-/)
    .first()
    .waitFor();
  await clickInOrder(phone, 'chat-menu', 'chat-clear');
  await captureDialogError(phone, 'chat-clear-dialog', 'chat');
});

test('withdrawing a report', async ({ phone }) => {
  await setOnline(phone, false);
  await phone.getByTestId('tile-reports').click();
  await fillReport(phone, 'Moroka Police Station', DESCRIPTION);
  await clickInOrder(phone, 'report-review', 'report-send', 'report-withdraw');
  await captureDialogError(phone, 'report-withdraw-dialog', 'report-withdraw');
});

test('removing the duress PIN', async ({ phone }) => {
  await setDuressPin(phone);
  await openSettings(phone);
  await openWithPin(phone, 'settings-duress-pin');
  await phone.getByTestId('duress-remove').click();
  await captureDialogError(phone, 'duress-remove-dialog', 'duress-remove');
});

test('deleting a report', async ({ phone }) => {
  await phone.getByTestId('tile-reports').click();
  await fillReport(phone, 'Moroka Police Station', DESCRIPTION);
  await clickInOrder(phone, 'report-review', 'report-send');
  await waitForReference(phone);
  await phone.getByTestId('report-delete').click();
  await captureDialogError(phone, 'report-delete-dialog', 'report-delete');
});

test('deleting the safety plan', async ({ phone }) => {
  await clickInOrder(phone, 'home-safety-plan', 'plan-start', 'sign-stalking', 'plan-continue');
  await clickInOrder(phone, 'choose-leaving', 'plan-delete');
  await captureDialogError(phone, 'plan-delete-dialog', 'safety-plan');
});
