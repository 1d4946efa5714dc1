import type { Page } from '@playwright/test';

import { setOnline } from '../support/alerts';
import {
  chooseFiles,
  createGpsPhoto,
  importFiles,
  openItem,
  recordMedia,
  submitDetails,
  takePhoto,
  waitForBackup,
  writeEntry,
} from '../support/evidence';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterPin, getVisible } from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { backUpPanicRecording, lockVault } from '../support/vault';

const LETTER = { name: 'clinic-letter.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(184_000, 1) };
const NOTE = 'The lock was forced at about ten. Mrs Dlamini next door heard it.';

async function confirmRecoveryCode(phone: Page, recoveryCode: string) {
  await phone.getByTestId('notice-save-code').click();
  await phone.getByTestId('recovery-code-saved').click();
  await phone.getByTestId('recovery-code-ending').fill(recoveryCode.slice(-8));
  await phone.getByTestId('recovery-code-confirm').click();
}

test('adding evidence', async ({ phone, inbox, language }) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tab-vault').click();
  await captureScreen(phone, 'vault-recovery-reminder');
  await confirmRecoveryCode(phone, recoveryCode);
  await captureScreen(phone, 'vault-empty');
  await lockVault(phone);
  await captureScreenAt(phone, 'add-evidence-locked', 'vault-locked');

  await phone.getByTestId('add-evidence-locked').click();
  await captureScreen(phone, 'evidence-add');
  await phone.getByTestId('source-video').click();
  await phone.getByTestId('capture-start').click();
  await captureScreen(phone, 'evidence-camera');
  await phone.getByTestId('capture-stop').click();
  await expect(phone.getByTestId('evidence-details-step')).toBeVisible();
  await captureScreen(phone, 'evidence-details');
  await phone.getByTestId('incident-add').click();
  await captureScreenAt(phone, 'incident', 'evidence-details-date');
  await submitDetails(phone, {});

  await phone.getByTestId('source-audio').click();
  await phone.getByTestId('capture-start').click();
  await captureScreen(phone, 'evidence-audio');
  await phone.getByTestId('capture-stop').click();
  await submitDetails(phone, {});
  await chooseFiles(phone, [LETTER, { ...LETTER, name: 'empty.pdf', buffer: Buffer.alloc(0) }]);
  await expect(phone.getByTestId('save-failure')).toBeVisible();
  await captureScreen(phone, 'evidence-imported');
  await submitDetails(phone, {});

  await phone.evaluate(() => window.nawePreview.setPermission('camera', 'blocked'));
  await phone.getByTestId('source-photo').click();
  await captureScreenAt(phone, 'permission-refused', 'evidence-camera-refused');
  await phone.getByTestId('source-entry').click();
  await captureScreen(phone, 'evidence-entry');
});

test('the list and an item', async ({ phone, inbox, language }) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tab-vault').click();
  await confirmRecoveryCode(phone, recoveryCode);
  await importFiles(phone, [LETTER], { title: 'Clinic letter' });
  await recordMedia(phone, 'audio', { title: 'Phone call' });
  await takePhoto(phone, { title: 'Broken kitchen door', note: NOTE });
  await writeEntry(phone, NOTE, { title: 'Friday night' });
  await waitForBackup(phone, 4);
  await captureScreen(phone, 'vault-list');

  await openItem(phone, 'Broken kitchen door');
  await captureScreen(phone, 'evidence-covered');
  await phone.getByTestId('preview-cover').click();
  await captureScreen(phone, 'evidence-photo');
  await phone.getByTestId('preview-zoom').click();
  await captureScreen(phone, 'evidence-zoom');
  await phone.getByTestId('viewer-close').click();
  await phone.getByTestId('check-integrity').click();
  await captureScreenAt(phone, 'evidence-hash', 'evidence-proof');
  await captureScreenAt(phone, 'evidence-history', 'evidence-history');
  await phone.getByTestId('evidence-edit').click();
  await captureScreen(phone, 'evidence-edit');
  await phone.getByTestId('edit-sheet-close').click();
  await phone.getByTestId('evidence-delete').click();
  await captureScreen(phone, 'evidence-delete');
  await phone.getByTestId('delete-dialog-cancel').click();
  await getVisible(phone, 'header-back').click();
  await openItem(phone, 'Friday night');
  await phone.getByTestId('preview-cover').click();
  await captureScreen(phone, 'evidence-text');
  await getVisible(phone, 'header-back').click();
  await openItem(phone, 'Clinic letter');
  await phone.getByTestId('preview-cover').click();
  await captureScreen(phone, 'evidence-document');
  await getVisible(phone, 'header-back').click();

  await setOnline(phone, false);
  await importFiles(phone, [await createGpsPhoto(phone)], { title: 'Outside the gate' });
  await captureScreenAt(phone, 'backup-local', 'vault-offline');
  await phone.getByTestId('export-items').click();
  await captureScreen(phone, 'evidence-picker');
  await phone.getByTestId('evidence-picker-confirm').click();
  await captureScreen(phone, 'evidence-export');
  await phone.getByTestId('export-create').click();
  await captureScreenAt(phone, 'export-gps-warning', 'evidence-export-gps');
  await phone.getByTestId('export-sheet-close').click();
  await phone.getByTestId('evidence-search').fill('passport');
  await captureScreenAt(phone, 'filter-clear', 'vault-no-matches');
});

test('a panic recording', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await backUpPanicRecording(phone);
  await phone.reload();
  await phone.getByTestId('tab-vault').click();
  await enterPin(phone);
  await phone.getByTestId('evidence-row').click();
  await phone.getByTestId('preview-cover').click();
  await expect(phone.getByTestId('audio-duration')).toContainText(':');
  await captureScreen(phone, 'evidence-panic');
  await captureScreenAt(phone, 'alert-timeline', 'evidence-panic-timeline');
});
