import { copyFile } from 'node:fs/promises';

import { clickInOrder, fillCase, fillDate, fillInteraction, getSastDay, saveForm } from '../support/cases';
import { createGpsPhoto, downloadShare, enablePdfRendering, importFiles } from '../support/evidence';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('cases', async ({ phone, inbox, language }, testInfo) => {
  test.slow();
  await enablePdfRendering(phone);
  await completeOnboarding(phone, { inbox, language });
  await clickInOrder(phone, 'tile-cases');
  await captureScreen(phone, 'cases-empty');
  await fillCase(phone, 'Maintenance', '', 'Protea Magistrate’s Court');
  await saveForm(phone);
  await captureScreen(phone, 'cases-detail-empty');
  await clickInOrder(phone, 'header-back');
  await fillCase(phone, 'Protection order', 'CAS 123/01/2027', 'Protea Magistrate’s Court');
  await clickInOrder(phone, 'case-status-in-court');
  await captureScreen(phone, 'cases-form');
  await saveForm(phone);

  await clickInOrder(phone, 'case-add-entry');
  await captureScreen(phone, 'cases-add');
  await clickInOrder(phone, 'case-add-capture');
  await expect(phone.getByTestId('add-evidence-screen')).toBeVisible();
  await importFiles(phone, [await createGpsPhoto(phone)], { title: 'Broken kitchen door' });
  await fillDate(phone, 'Interim order granted', getSastDay(-3));
  await saveForm(phone);
  await fillInteraction(
    phone,
    'Sergeant Dlamini',
    'Took my statement.\nSaid that the case number would come by SMS.',
    getSastDay(-6),
  );
  await captureScreen(phone, 'cases-interaction');
  await saveForm(phone);
  await fillDate(phone, 'Return date for the final order', getSastDay(12));
  await captureScreen(phone, 'cases-date');
  await saveForm(phone);
  await getVisible(phone, 'case-heading').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'cases-detail');
  await phone.getByTestId('timeline-interaction').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'cases-timeline');

  await clickInOrder(phone, 'case-export', 'export-format-summary', 'export-create');
  await copyFile(
    await downloadShare(phone, () => clickInOrder(phone, 'export-share')),
    testInfo.outputPath('chronology.pdf'),
  );
  await clickInOrder(phone, 'case-edit', 'record-delete');
  await captureScreen(phone, 'cases-delete');
  await clickInOrder(phone, 'record-delete-dialog-cancel', 'header-back', 'header-back');
  await captureScreen(phone, 'cases-list');
  await phone.evaluate(() => window.nawePreview.setPermission('notifications', 'blocked'));
  await captureScreen(phone, 'cases-notifications-blocked');
  await clickInOrder(phone, 'open-legal-help');
  await expect(phone.getByTestId(/^service-open-/).first()).toBeVisible();
  await captureScreen(phone, 'cases-legal-help');
  await phone.getByTestId('legal-help-guide').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'cases-legal-help-end');
});
