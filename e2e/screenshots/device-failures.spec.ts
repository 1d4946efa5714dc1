import { setOnline } from '../support/alerts';
import { clickInOrder } from '../support/cases';
import { importFiles, openItem } from '../support/evidence';
import { corruptFileReads, failExternalApps } from '../support/faults';
import { getServiceCards } from '../support/find-help';
import { test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { openSettings } from '../support/settings';

const LETTER = { name: 'clinic-letter.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(2_000, 1) };

test('a missing document viewer and a failed integrity check', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await setOnline(phone, false);
  await phone.getByTestId('tab-vault').click();
  await importFiles(phone, [LETTER], { title: 'Clinic letter' });
  await openItem(phone, 'Clinic letter');
  // The viewer stand-in opens a file by clicking a download link.
  await phone.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('No app handles the download');
    };
  });
  await clickInOrder(phone, 'preview-cover', 'preview-open');
  await captureScreenAt(phone, 'viewer-missing', 'device-viewer-missing');

  await corruptFileReads(phone);
  await phone.getByTestId('check-integrity').click();
  await captureScreenAt(phone, 'integrity-failed', 'device-integrity-failed');
});

test('a muted camera and the recording limit', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language, grantsPermissions: false });
  await phone.evaluate(() => {
    window.nawePreview.setPermission('microphone', 'blocked');
    // The app treats a recorder that stops without a request as one that reached its size limit.
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function (timesliceMs) {
      start.call(this, timesliceMs);
      setTimeout(() => this.stop(), 2_000);
    };
  });
  await clickInOrder(phone, 'tab-vault', 'add-evidence', 'source-video');
  await phone.getByTestId('camera-muted').waitFor();
  await captureScreen(phone, 'device-camera-muted');
  await phone.getByTestId('capture-start').click();
  await captureScreenAt(phone, 'limit-reached', 'device-recording-limit');
});

test('a failed contact picker', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await clickInOrder(phone, 'readiness-contacts-missing', 'contact-add');
  await phone.evaluate(() => window.nawePreview.setPermission('contacts', 'blocked'));
  await phone.getByTestId('contact-pick').click();
  await captureScreenAt(phone, 'contact-pick-failed', 'device-contact-picker');
});

test('a map that does not load', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tab-find-help').click();
  await getServiceCards(phone).first().waitFor();
  await getVisible(phone, 'map-toggle').click();
  await setOnline(phone, false);
  await phone.getByTestId('map-dialog-confirm').click();
  await captureScreenAt(phone, 'service-map', 'device-map-loading');
  await captureScreenAt(phone, 'map-failed', 'device-map-failed');
});

test('a failed disguise', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openSettings(phone);
  await failExternalApps(phone);
  await clickInOrder(phone, 'settings-disguise', 'disguise-switch');
  await captureScreenAt(phone, 'disguise-error', 'device-disguise-failed');
});
