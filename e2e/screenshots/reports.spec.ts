import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../dev/scripts/processes';
import { signInToConsole } from '../support/console';
import {
  createGpsPhoto,
  downloadShare,
  enablePdfRendering,
  importFiles,
  writeEntry,
} from '../support/evidence';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { attachAllEvidence, fillReport, waitForReference } from '../support/reports';
import { captureScreen, captureScreenAt } from '../support/screenshots';

const DESCRIPTION =
  'I went to open a case at about 21:00. The officer at the desk said it was a family matter and told me to go home.\nHe would not give his name.';
const OTHER_REPORTS = [
  ['police', 'Moroka Police Station'],
  ['health', 'Chiawelo Community Health Centre'],
  ['court', "Protea Magistrate's Court"],
];

test('reports', async ({ phone, page, servers, inbox, language }) => {
  test.slow();
  const press = (testId: string) => getVisible(phone, testId).click();
  const capture = (testId: string, name: string) =>
    captureScreenAt(phone, testId, `reports-${name}`, 'nearest');
  const captureConsole = async (testId: string, name: string) => {
    await expect(page.getByTestId(testId).first()).toBeVisible();
    if (language === 'en') await captureScreen(page, `console-reports-${name}`);
  };
  await completeOnboarding(phone, { inbox, language });
  await press('tab-vault');
  await importFiles(phone, [await createGpsPhoto(phone)], { title: 'Front desk' });
  await writeEntry(phone, DESCRIPTION, { title: 'What he said' });
  await press('tab-home');
  await press('tile-reports');
  await capture('reports-empty', 'empty');

  await press('report-new');
  await phone.getByTestId('report-description').fill('Too short');
  await press('report-review');
  await capture('report-description-error', 'form-errors');
  await press('header-back');
  await fillReport(phone, 'Moroka Police Station', DESCRIPTION);
  await attachAllEvidence(phone);
  await capture('report-type-police', 'form');
  await capture('report-anonymous', 'form-end');
  await press('report-review');
  await capture('report-review-screen', 'review');
  await capture('report-attachment', 'review-attachments');
  await press('report-complaint-bodies');
  await capture('complaint-letter', 'complaint-bodies');
  await enablePdfRendering(phone);
  await copyFile(
    await downloadShare(phone, () => press('complaint-letter')),
    resolve(REPOSITORY_DIRECTORY, 'screenshots', language, 'reports-letter.pdf'),
  );
  await press('header-back');

  await phone.evaluate(() => window.nawePreview.setOnline(false));
  await press('report-send');
  await capture('report-queued-screen', 'queued');
  await press('report-withdraw');
  await capture('report-withdraw-dialog', 'withdraw');
  await press('report-withdraw-dialog-cancel');
  await phone.evaluate(() => window.nawePreview.setOnline(true));
  const reference = await waitForReference(phone);
  await expect(phone.getByTestId('report-attachment-sent')).toHaveCount(2);
  await capture('report-reference', 'sent');

  for (const [officialType, institution] of OTHER_REPORTS) {
    const fields = { officialType, institution, description: DESCRIPTION, anonymous: true };
    await page.request.post(`${servers.apiUrl}/reports`, {
      data: { ...fields, id: randomUUID(), incidentAt: '2024-03-01T00:00:00+02:00' },
    });
  }
  await servers.runCommand('backdate-reports');
  await signInToConsole(page, servers.apiUrl, 'reviewer');
  await page.getByRole('link', { name: reference }).click();
  await page.getByTestId('attachment-show-button').first().click();
  await page.getByTestId('attachment-show-button').last().click();
  await captureConsole('attachment-preview', 'detail');
  await page.getByTestId('report-receive-button').click();
  await expect(page.getByTestId('report-receive-button')).toBeHidden();
  await press('report-check-status');
  await capture('report-received-screen', 'received');
  await press('report-delete');
  await capture('report-delete-dialog', 'delete');
  await press('report-delete-dialog-cancel');
  await press('header-back');
  await capture('report-row', 'list');

  await page.getByTestId('report-back-link').click();
  await captureConsole('report-row', 'list');
  await page.getByTestId('report-reference-input').fill('000');
  await expect(page.getByTestId('report-row')).toHaveCount(0);
  await captureConsole('report-clear-button', 'empty');
});
