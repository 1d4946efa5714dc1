import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { signInToConsole } from '../support/console';
import { createGpsPhoto, downloadShare, importFiles } from '../support/evidence';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterPin, getVisible } from '../support/onboarding';
import { attachAllEvidence, fillReport, waitForReference } from '../support/reports';

const INSTITUTION = '<b>Moroka</b> Police Station';
const DESCRIPTION = '<img src=x onerror="document.title=1"> He refused.\nThen he laughed & left.';

test('an anonymous report queued offline in another time zone reaches a reviewer, and its status returns', async ({
  openPhone,
  page,
  servers,
  inbox,
}) => {
  const phone = await openPhone({ timezoneId: 'America/Los_Angeles' });
  const authorizationHeaders: (string | undefined)[] = [];
  phone.on('request', (request) => {
    if (new URL(request.url()).pathname.startsWith('/reports')) {
      authorizationHeaders.push(request.headers().authorization);
    }
  });
  const pdf = { name: 'statement.pdf', mimeType: 'application/pdf', buffer: randomBytes(1_200_000) };

  await test.step('she queues it offline', async () => {
    await completeOnboarding(phone, { inbox });
    await phone.getByTestId('tab-vault').click();
    await importFiles(phone, [await createGpsPhoto(phone), pdf]);
    await phone.getByTestId('tab-home').click();
    await phone.getByTestId('tile-reports').click();
    await fillReport(phone, INSTITUTION, DESCRIPTION);
    await phone.getByTestId('report-incident-date').click();
    await phone.getByTestId('date-time-picker').fill('2024-03-01');
    await attachAllEvidence(phone);
    await phone.getByTestId('report-review').click();
    await expect(phone.getByTestId('report-content')).toContainText('1 March 2024');
    await phone.evaluate(() => window.nawePreview.setOnline(false));
    await phone.getByTestId('report-send').click();
    await expect(phone.getByTestId('report-queued-screen')).toBeVisible();
  });

  await phone.evaluate(() => window.nawePreview.setOnline(true));
  const reference = await waitForReference(phone);
  await expect(phone.getByTestId('report-attachment-sent')).toHaveCount(2);

  await test.step('the reviewer reads it as text', async () => {
    await servers.runCommand('backdate-reports');
    await signInToConsole(page, servers.apiUrl, 'reviewer');
    await page.getByTestId('institution-count').filter({ hasText: INSTITUTION }).click();
    await page.getByRole('link', { name: reference }).click();
    expect(await page.getByTestId('report-description').innerText()).toBe(DESCRIPTION);
    await expect(page.getByTestId('report-facts')).toContainText(/1 Mar 2024.*Anonymous/);
  });

  await test.step('the photo has no metadata, and the document is unchanged', async () => {
    const downloadAttachment = async (extension: string) => {
      const row = page.getByTestId('report-attachment').filter({ hasText: extension });
      return readFile(await downloadShare(page, () => row.getByTestId('attachment-download-link').click()));
    };
    await page.getByTestId('attachment-show-button').click();
    await expect(page.getByTestId('attachment-preview')).not.toHaveJSProperty('naturalWidth', 0);
    expect((await downloadAttachment('.jpg')).includes('Exif')).toBe(false);
    expect((await downloadAttachment('.pdf')).equals(pdf.buffer)).toBe(true);
  });

  await test.step('she sees that it was received', async () => {
    await page.getByTestId('report-receive-button').click();
    await expect(page.getByTestId('report-facts')).toContainText('Received');
    await getVisible(phone, 'report-check-status').click();
    await expect(phone.getByTestId('report-received-screen')).toBeVisible();
  });

  expect(new Set(authorizationHeaders)).toEqual(new Set([undefined]));
});

test('a report queued offline is sent after a restart, without the PIN', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tile-reports').click();
  await fillReport(phone, INSTITUTION, DESCRIPTION);
  await phone.getByTestId('report-review').click();
  await phone.route('**/reports', (route) => route.abort());
  await phone.getByTestId('report-send').click();
  await expect(phone.getByTestId('report-retrying')).toBeVisible();
  await phone.reload();
  await expect(phone.getByTestId('tile-reports')).toBeVisible();

  const submission = phone.waitForResponse(
    (response) => response.url().endsWith('/reports') && response.ok(),
  );
  await phone.unroute('**/reports');
  await submission;

  await phone.getByTestId('tile-reports').click();
  await enterPin(phone);
  await expect(phone.getByTestId('report-status-submitted')).toBeVisible();
});
