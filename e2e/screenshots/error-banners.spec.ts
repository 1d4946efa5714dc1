import { holdUntilVisible, onboardWithContacts, setOnline } from '../support/alerts';
import { fillCase } from '../support/cases';
import { openItem, writeEntry } from '../support/evidence';
import { failExternalApps, failRequests, injectFileFault } from '../support/faults';
import { searchFromPlace } from '../support/find-help';
import { test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { fillReport, waitForReference } from '../support/reports';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { goBack } from '../support/settings';
import { openLockScreen } from '../support/vault';

const DESCRIPTION = 'The officer at the desk said it was a family matter and would not open a case.';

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
