import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CASE_RECORD } from '../../frontend/src/cases/records';
import { downloadShare, enablePdfRendering } from '../support/evidence';
import { readPdfText, runGuide } from '../support/evidence-package';
import { expect, test } from '../support/fixtures';
import { NodeVault, VAULT_PIN } from '../support/node-vault';
import { finishOnboarding, getVisible, signIn } from '../support/onboarding';
import { submitRestore } from '../support/vault';

const ITEM_COUNT = 300;
/** The newest items, whose files were still waiting when the phone was lost. */
const UNSENT_ITEM_COUNT = 2;
const ITEMS_PER_CASE_ITEM = 5;
const COLLECTION_PERIOD_MS = 365 * 24 * 60 * 60 * 1000;
const PREPARATION_TIMEOUT_MS = 120_000;
const ITEM_KINDS = [
  { type: 'photo', origin: 'captured', fileName: 'photo.jpg', mimeType: 'image/jpeg' },
  { type: 'text', origin: 'written', fileName: 'entry.txt', mimeType: 'text/plain' },
  { type: 'audio', origin: 'captured', fileName: 'recording.aac', mimeType: 'audio/aac' },
  { type: 'video', origin: 'captured', fileName: 'video.mp4', mimeType: 'video/mp4' },
  { type: 'document', origin: 'imported', fileName: 'letter.pdf', mimeType: 'application/pdf' },
  { type: 'photo', origin: 'imported', fileName: 'screenshot.jpg', mimeType: 'image/jpeg' },
] as const;

function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

function createContent(type: string, index: number, jpeg: Buffer) {
  if (type === 'text') return Buffer.from(`He came to the gate again, visit ${index}.`);
  // A JPEG decoder ignores trailing bytes, which give each photo its own hash.
  return type === 'photo'
    ? Buffer.concat([jpeg, Buffer.from(`${index}`)])
    : Buffer.from(randomBytes(10_000).toString('hex'));
}

/** Returns the SHA-256 of each item, the oldest first. */
async function collectEvidence(phone: NodeVault, jpeg: Buffer) {
  const { records, backup } = phone.vault;
  const startMs = Date.now() - COLLECTION_PERIOD_MS;
  const caseId = randomUUID();
  await records.save(CASE_RECORD, {
    id: caseId,
    title: 'Protection order',
    reference: 'DV 12/2026',
    venue: 'Protea Magistrate’s Court',
    status: 'in_court',
    createdAt: new Date(startMs).toISOString(),
  });
  const hashes: string[] = [];
  for (let index = 0; index < ITEM_COUNT; index += 1) {
    if (index === ITEM_COUNT - UNSENT_ITEM_COUNT) {
      await backup.sendPendingData();
      backup.setThrottled(true);
    }
    const kind = ITEM_KINDS[index % ITEM_KINDS.length]!;
    const content = createContent(kind.type, index, jpeg);
    const path = join(phone.directory, 'source');
    writeFileSync(path, content);
    hashes.push(computeSha256(content));
    await phone.saveFile(path, {
      ...kind,
      title: `Item ${index + 1}`,
      capturedAt: new Date(startMs + (index * COLLECTION_PERIOD_MS) / ITEM_COUNT).toISOString(),
      caseId: index % ITEMS_PER_CASE_ITEM === 0 ? caseId : null,
    });
  }
  await backup.sendPendingData();
  return hashes;
}

test('a year of evidence comes back on a new phone and number, and its package verifies', async ({
  phone: newPhone,
  inbox,
  servers,
}, { outputDir }) => {
  test.slow();
  using lostPhone = await NodeVault.start(servers, outputDir);
  const { recoveryCode } = await lostPhone.createVault();
  await newPhone.getByTestId('onboarding-language').waitFor();
  const hashes = await collectEvidence(lostPhone, await newPhone.screenshot({ type: 'jpeg' }));

  await enablePdfRendering(newPhone);
  await signIn(newPhone, { inbox });
  await submitRestore(newPhone, recoveryCode, VAULT_PIN);
  await expect(newPhone.getByTestId('restored-count')).toContainText(`${ITEM_COUNT}`, {
    timeout: PREPARATION_TIMEOUT_MS,
  });
  await expect(newPhone.getByTestId('restored-files-missing')).toContainText(`${UNSENT_ITEM_COUNT} files`);
  await newPhone.getByTestId('restore-done').click();
  await finishOnboarding(newPhone);
  await newPhone.getByTestId('tile-cases').click();
  await newPhone.getByTestId('case-card').click();
  await expect(newPhone.getByText('Item 296')).toBeVisible();
  await getVisible(newPhone, 'header-back').click();
  await getVisible(newPhone, 'header-back').click();

  await newPhone.getByTestId('tab-vault').click();
  await newPhone.getByTestId('export-items').click();
  await newPhone.getByTestId('evidence-picker-confirm').click();
  await newPhone.getByTestId('export-create').click();
  await expect(newPhone.getByTestId('export-error')).toContainText('Item 299, Item 300', {
    timeout: PREPARATION_TIMEOUT_MS,
  });
  await newPhone.getByTestId('export-withhold').click();
  await newPhone.getByTestId('export-share').waitFor({ timeout: PREPARATION_TIMEOUT_MS });
  const zipPath = await downloadShare(newPhone, () => newPhone.getByTestId('export-share').click());

  const { output, packageDirectory } = runGuide(zipPath, join(outputDir, 'verification'));
  expect(output).not.toContain('FAILED');
  expect(output.match(/^Exhibit \d+: OK/gm)).toHaveLength(ITEM_COUNT - UNSENT_ITEM_COUNT);
  const publishedKeys = await (await fetch(`${servers.apiUrl}/receipts/public-keys`)).text();
  expect(publishedKeys).toContain(/^MCow\S+$/m.exec(output)![0]);
  const { exhibits } = JSON.parse(readFileSync(join(packageDirectory, 'manifest.json'), 'utf8')) as {
    exhibits: { path: string | null }[];
  };
  expect(
    exhibits.map(({ path }) => path && computeSha256(readFileSync(join(packageDirectory, path)))),
  ).toEqual(hashes.map((hash, index) => (index < ITEM_COUNT - UNSENT_ITEM_COUNT ? hash : null)));
  const pdfText = readPdfText(join(packageDirectory, 'evidence.pdf'));
  expect(pdfText).toContain(`Exhibit ${ITEM_COUNT}: Item ${ITEM_COUNT}`);
  // Only the last photo, which was never uploaded, has no thumbnail.
  expect(pdfText.match(/The content is not shown/g)).toHaveLength(1);
});
