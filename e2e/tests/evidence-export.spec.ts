import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createGpsPhoto,
  downloadShare,
  enablePdfRendering,
  importFiles,
  takePhoto,
  waitForBackup,
  writeEntry,
} from '../support/evidence';
import { readPdfText, runGuide } from '../support/evidence-package';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterPin } from '../support/onboarding';
import { backUpPanicRecording } from '../support/vault';

const HOSTILE_TITLE = `../../<script>alert("x")</script> & 'a' $(id) \\`;
const PRIVATE_NOTE = 'I am staying at 12 Secret Street';

async function openExportSheet(phone: Page) {
  await phone.getByTestId('export-items').click();
  await phone.getByTestId('evidence-picker-confirm').click();
}

function shareExport(phone: Page) {
  return downloadShare(phone, () => phone.getByTestId('export-share').click());
}

test('a package verifies by the commands in its guide, and fails after one changed byte', async ({
  phone,
  inbox,
  servers,
}, { outputDir }) => {
  await completeOnboarding(phone, { inbox, language: 'zu' });
  await backUpPanicRecording(phone);
  await phone.reload();
  await enablePdfRendering(phone);
  await phone.getByTestId('tab-vault').click();
  await enterPin(phone);
  await takePhoto(phone, { title: 'Umnyango ophukile', note: PRIVATE_NOTE });
  await writeEntry(phone, 'Ufike ngehora leshumi.\nWaphula umnyango.', { title: 'NgoLwesihlanu' });
  await waitForBackup(phone, 3);
  await openExportSheet(phone);
  await phone.getByTestId('export-create').click();
  const zipPath = await shareExport(phone);

  const { output, packageDirectory } = runGuide(zipPath, join(outputDir, 'intact'));
  expect(output).not.toContain('FAILED');
  expect(output.match(/^(Exhibit|Timeline) \d+: OK/gm)).toEqual([
    'Exhibit 001: OK',
    'Exhibit 002: OK',
    'Exhibit 003: OK',
    'Timeline 001: OK',
  ]);
  const publishedKeys = await (await fetch(`${servers.apiUrl}/receipts/public-keys`)).text();
  expect(publishedKeys).toContain(/^MCow\S+$/m.exec(output)![0]);
  const pdfText = readPdfText(join(packageDirectory, 'evidence.pdf'));
  expect(pdfText).toContain('Exhibit / Ubufakazi 2: Umnyango ophukile');
  expect(pdfText + readFileSync(zipPath, 'latin1')).not.toContain('Secret Street');

  const changeByte = 'printf X | dd of="$(ls exhibits/003-*)" bs=1 seek=3 conv=notrunc';
  const changed = runGuide(zipPath, join(outputDir, 'changed'), changeByte);
  expect(changed.output.match(/^.*FAILED$/gm)).toEqual([
    'exhibits/003-ngolwesihlanu.txt: FAILED',
    'Exhibit 003: FAILED',
  ]);
  const backdated = runGuide(
    zipPath,
    join(outputDir, 'backdated'),
    "sed -i 's/received-at: 2/received-at: 1/' receipts/002.txt",
  );
  expect(backdated.output).toContain('Exhibit 002: FAILED');
});

test.describe('with a photo that holds GPS data', () => {
  let photoBytes: Buffer;

  test.beforeEach(async ({ phone, inbox }) => {
    await enablePdfRendering(phone);
    await completeOnboarding(phone, { inbox });
    await phone.getByTestId('tab-vault').click();
    const photo = await createGpsPhoto(phone);
    photoBytes = photo.buffer;
    await importFiles(phone, [photo], { title: HOSTILE_TITLE, note: PRIVATE_NOTE });
    await openExportSheet(phone);
  });

  test('the original is exported with its EXIF under a safe name, and the title stays text', async ({
    phone,
  }, { outputDir }) => {
    await phone.getByTestId('export-create').click();
    await expect(phone.getByTestId('export-gps-warning')).toContainText(HOSTILE_TITLE);
    const { packageDirectory } = runGuide(await shareExport(phone), outputDir);

    const original = readFileSync(join(packageDirectory, 'exhibits/001-script-alert-x-script-a-id.jpg'));
    expect(original.equals(photoBytes)).toBe(true);
    const manifest = JSON.parse(readFileSync(join(packageDirectory, 'manifest.json'), 'utf8'));
    expect(manifest.exhibits).toMatchObject([{ title: HOSTILE_TITLE, origin: 'imported', hasGpsData: true }]);
    const pdfText = readPdfText(join(packageDirectory, 'evidence.pdf'));
    expect(pdfText).toContain(`Exhibit 1: ${HOSTILE_TITLE}`);
    expect(pdfText).toContain('The original file holds GPS data.');
  });

  test('she can leave the original out', async ({ phone }, { outputDir }) => {
    await phone.getByTestId('export-create').click();
    await phone.getByTestId('export-withhold').click();
    await expect(phone.getByTestId('export-gps-warning')).toBeHidden();
    const { output, packageDirectory } = runGuide(await shareExport(phone), outputDir);

    expect(output).not.toContain('FAILED');
    expect(readdirSync(packageDirectory)).not.toContain('exhibits');
    expect(readFileSync(join(packageDirectory, 'evidence.pdf'), 'latin1')).not.toContain('Exif');
  });

  test('a summary has her note only if she includes it', async ({ phone }, testInfo) => {
    await phone.getByTestId('export-format-summary').click();
    await phone.getByTestId('export-include-notes').click();
    await phone.getByTestId('export-create').click();
    const pdfPath = testInfo.outputPath('summary.pdf');
    writeFileSync(pdfPath, readFileSync(await shareExport(phone)));

    expect(readPdfText(pdfPath)).toContain(PRIVATE_NOTE);
  });
});

test("the preview's own print stand-in makes a readable PDF", async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-vault').click();
  await takePhoto(phone, { title: HOSTILE_TITLE });
  await openExportSheet(phone);
  await phone.getByTestId('export-format-summary').click();
  await phone.getByTestId('export-include-contents').click();
  await phone.getByTestId('export-create').click();

  const pdfPath = await shareExport(phone);
  expect(execFileSync('pdfimages', ['-list', pdfPath], { encoding: 'utf8' })).toContain('jpeg');
});
