import { holdUntilVisible, onboardWithContacts, setOnline } from '../support/alerts';
import { clickInOrder, fillCase } from '../support/cases';
import { importFiles, openItem, writeEntry } from '../support/evidence';
import { failExternalApps, failRequests, injectFileFault } from '../support/faults';
import { searchFromPlace } from '../support/find-help';
import { expect, test } from '../support/fixtures';
import { createPhoneNumber } from '../support/inbox';
import { addContact, completeOnboarding, enterPin, getVisible, signIn } from '../support/onboarding';
import { fillReport, waitForReference } from '../support/reports';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { goBack, openSettings, openWithPin } from '../support/settings';
import { lockVault, openLockScreen, submitRestore } from '../support/vault';

const DESCRIPTION = 'The officer at the desk said it was a family matter and would not open a case.';
/** The conversation scrolls to a new reply, which would undo an earlier scroll. */
const CHAT_SCROLL_DURATION_MS = 1_000;
const LETTER = { name: 'clinic-letter.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(2_000, 1) };

test('calls and the directory', async ({ phone, language }) => {
  await phone.getByTestId(`language-${language}`).click();
  await phone.evaluate(() => window.nawePreview.setPermission('location', 'granted'));
  await failExternalApps(phone);
  await getVisible(phone, 'emergency-call').click();
  await phone.getByTestId('emergency-call-112').click();
  await captureScreen(phone, 'error-emergency-call');
  await phone.getByTestId('emergency-sheet-close').click();

  await phone.getByTestId('onboarding-find-help').click();
  await phone.getByTestId('service-call-sp_demo_1').click();
  await captureScreenAt(phone, 'link-failed', 'error-service-call');
  await phone.getByTestId('service-open-sp_demo_1').click();
  await failRequests(phone, /\/flags$/, 429, 'rate_limited');
  await phone.getByTestId('flag-service').click();
  await phone.getByTestId('flag-closed').click();
  await captureScreenAt(phone, 'flag-failed', 'error-flag');
  await phone.getByTestId('flag-sheet-close').click();
  await goBack(phone);
  await setOnline(phone, false);
  await searchFromPlace(phone, 'Middelburg');
  await captureScreenAt(phone, 'place-failed', 'error-place-search');
});

test('unreadable and unsaved evidence', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await setOnline(phone, false);
  await phone.getByTestId('tab-vault').click();
  await writeEntry(phone, DESCRIPTION, { title: 'Friday night' });
  await injectFileFault(phone, 'failed-read');
  await openItem(phone, 'Friday night');
  await phone.getByTestId('preview-cover').click();
  await captureScreenAt(phone, 'preview-error', 'error-preview');
  await phone.getByTestId('check-integrity').click();
  await captureScreenAt(phone, 'integrity-error', 'error-integrity');
  await goBack(phone);
  await phone.getByTestId('export-items').click();
  await phone.getByTestId('evidence-picker-confirm').click();
  await phone.getByTestId('export-create').click();
  await captureScreenAt(phone, 'export-error', 'error-export', 'start');
  await phone.getByTestId('export-sheet-close').click();

  await getVisible(phone, 'add-evidence').click();
  await phone.getByTestId('source-photo').click();
  await phone.getByTestId('capture-start').click();
  await captureScreenAt(phone, 'unsaved-captures', 'error-unsaved-capture');
  await phone.getByTestId('unsaved-delete').click();
  await captureScreen(phone, 'error-unsaved-capture-delete');
});

test('reports and cases', async ({ phone, inbox, language }) => {
  const reportsUrl = /\/reports$/;
  await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tile-reports').click();
  await fillReport(phone, 'Moroka Police Station', DESCRIPTION);
  await phone.getByTestId('report-review').click();
  await failRequests(phone, reportsUrl, 503, 'service_unavailable');
  await phone.getByTestId('report-send').click();
  await captureScreenAt(phone, 'report-retrying', 'error-report-retrying');
  await failRequests(phone, reportsUrl, 422, 'incident_in_future');
  await phone.getByTestId('report-retry').click();
  await captureScreenAt(phone, 'report-refusal', 'error-report-refused', 'start');
  await phone.unroute(reportsUrl);
  await phone.getByTestId('report-send').click();
  await waitForReference(phone);
  await setOnline(phone, false);
  await phone.getByTestId('report-check-status').click();
  await captureScreenAt(phone, 'report-check-failed', 'error-report-status');
  await goBack(phone);
  await goBack(phone);

  await phone.getByTestId('tile-cases').click();
  await fillCase(phone, 'Protection order');
  await injectFileFault(phone, 'failed-write');
  await phone.getByTestId('record-save').click();
  await captureScreenAt(phone, 'record-error', 'error-case-save');
});

test('a new vault during an alert', async ({ phone, inbox, language }) => {
  await onboardWithContacts(phone, inbox, 'Thandi', language);
  await holdUntilVisible(phone);
  await goBack(phone);
  await openLockScreen(phone);
  await getVisible(phone, 'forgot-pin').click();
  await getVisible(phone, 'start-new-vault').click();
  await phone.getByTestId('switch-unavailable-screen').waitFor();
  await captureScreen(phone, 'lock-switch-unavailable');
});

test('failed writes', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await injectFileFault(phone, 'failed-write');
  await clickInOrder(phone, 'tab-chat', 'chat-suggestion-1');
  await phone
    .getByTestId(/^service-open-/)
    .first()
    .waitFor();
  await phone.waitForTimeout(CHAT_SCROLL_DURATION_MS);
  await captureScreenAt(phone, 'chat-not-saved', 'error-chat-save');
  await clickInOrder(phone, 'tab-home', 'home-safety-plan', 'plan-start', 'sign-stalking');
  await captureScreenAt(phone, 'plan-error', 'error-plan-save');
});

test('an unsaved report draft', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await injectFileFault(phone, 'failed-write');
  await phone.getByTestId('tile-reports').click();
  await fillReport(phone, 'Moroka Police Station', DESCRIPTION);
  await captureScreenAt(phone, 'report-save-failed', 'error-report-save');
});

test('a full backup and unreadable records', async ({ phone, inbox, language }) => {
  await phone.route(/\/vault\/usage$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), quotaBytes: 0 } });
  });
  await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tab-vault').click();
  await importFiles(phone, [LETTER], { title: 'Clinic letter' });
  await lockVault(phone);
  await enterPin(phone);
  await getVisible(phone, 'add-evidence').click();
  await captureScreenAt(phone, 'quota-full', 'error-quota');

  await phone.reload();
  await phone.getByTestId('tab-vault').click();
  await injectFileFault(phone, 'failed-read');
  await enterPin(phone);
  await phone.getByTestId(/^(error-state|notice-unreadable)$/).scrollIntoViewIfNeeded();
  await expect(phone.getByTestId('vault-empty')).toBeHidden();
  await captureScreen(phone, 'error-vault-records');
});

test('a failed data export', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openSettings(phone);
  await openWithPin(phone, 'settings-export');
  await injectFileFault(phone, 'failed-write');
  await phone.getByTestId('data-export-create').click();
  await captureScreenAt(phone, 'settings-error', 'error-data-export');
});

test('unsent changes', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await setOnline(phone, false);
  await phone.getByTestId('readiness-contacts-missing').click();
  await addContact(phone, { name: 'Lerato', phone: createPhoneNumber() });
  await captureScreenAt(phone, 'contacts-unsynced', 'error-contacts-unsynced');
  await goBack(phone);
  await phone.getByTestId('tile-reports').click();
  await fillReport(phone, 'Moroka Police Station', DESCRIPTION);
  await clickInOrder(phone, 'report-review', 'report-send');
  await phone.getByTestId('report-queued-screen').waitFor();
  await goBack(phone);
  await goBack(phone);
  await openSettings(phone);
  await phone.getByTestId('settings-sign-out').click();
  await captureScreenAt(phone, 'sign-out-unsent-report', 'error-sign-out-unsent');
});

test('a check-in timer and an alert without a connection', async ({ phone, inbox, language }) => {
  await onboardWithContacts(phone, inbox, 'Thandi', language);
  await clickInOrder(phone, 'open-check-in', 'start-check-in');
  await phone.getByTestId('check-in-running-screen').waitFor();
  await setOnline(phone, false);
  await phone.getByTestId('end-check-in').click();
  await enterPin(phone);
  await captureScreenAt(phone, 'check-in-error', 'error-check-in-end');
  await goBack(phone);

  await failExternalApps(phone);
  await holdUntilVisible(phone);
  await phone.getByTestId(/^sms-/).first().click();
  await phone.getByRole('alert').last().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'error-sms-composer');
});

test('a file that was not backed up', async ({ phone, openPhone, inbox, language }) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tab-vault').click();
  await failRequests(phone, /\/evidence\//, 503, 'service_unavailable');
  const recordUpload = phone.waitForResponse(
    (response) => response.url().includes('/vault/records') && response.request().method() !== 'GET',
  );
  await importFiles(phone, [LETTER], { title: 'Clinic letter' });
  await recordUpload;
  await openItem(phone, 'Clinic letter');
  await captureScreenAt(phone, 'backup-retry', 'error-backup');

  const newPhone = await openPhone();
  await signIn(newPhone, { inbox, language });
  await submitRestore(newPhone, recoveryCode);
  await captureScreenAt(newPhone, 'restored-files-missing', 'error-restore-files-missing');
});
