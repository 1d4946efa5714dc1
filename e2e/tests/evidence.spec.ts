import { execFileSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  downloadShare,
  importFiles,
  openItem,
  readPhoneStorage,
  recordMedia,
  takePhoto,
  waitForBackup,
  writeEntry,
} from '../support/evidence';
import { expect, test } from '../support/fixtures';
import {
  completeOnboarding,
  enterCalculatorPin,
  enterPin,
  finishOnboarding,
  getVisible,
  signIn,
} from '../support/onboarding';
import { dumpDatabase } from '../support/server-storage';
import { lockVault, submitRestore } from '../support/vault';

const MARKER = 'PLAINTEXT-MARKER';

function createDocument(buffer: Buffer) {
  return { name: 'letter.pdf', mimeType: 'application/pdf', buffer };
}

test('check 7, evidence persistence: a photo has a hash and a capture time, and its deletion empties the list', async ({
  phone,
  inbox,
}) => {
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-vault').click();
  await takePhoto(phone, { title: 'Door' });
  await phone.reload();
  await phone.getByTestId('tab-vault').click();
  await enterPin(phone);

  await openItem(phone, 'Door');
  await expect(phone.getByTestId('evidence-hash')).toHaveText(/^([0-9a-f]{8} ?){8}$/);
  await expect(phone.getByTestId('fact-captured-at')).toHaveText(/\d{4}, \d\d:\d\d/);
  await phone.getByTestId('evidence-delete').click();
  await phone.getByTestId('delete-dialog-confirm').click();
  await expect(phone.getByTestId('vault-empty')).toBeVisible();
});

test('a restore on another phone and number gives identical bytes', async ({ phone, openPhone, inbox }) => {
  const bytes = randomBytes(5 * 1024 * 1024 + 17);
  const { recoveryCode } = await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-vault').click();
  await importFiles(phone, [createDocument(bytes)], { title: 'Clinic letter', note: 'From Dr Naidoo' });
  await waitForBackup(phone, 1);
  await phone.context().close();

  const newPhone = await openPhone();
  await signIn(newPhone, { inbox });
  await submitRestore(newPhone, recoveryCode);
  await newPhone.getByTestId('restore-done').click();
  await finishOnboarding(newPhone);
  await newPhone.getByTestId('tab-vault').click();
  await openItem(newPhone, 'Clinic letter');
  await newPhone.getByTestId('preview-cover').click();
  const path = await downloadShare(newPhone, () => newPhone.getByTestId('preview-open').click());

  expect((await readFile(path)).equals(bytes)).toBe(true);
  await expect(newPhone.getByTestId('fact-note')).toHaveText('From Dr Naidoo');
  const shownHash = await newPhone.getByTestId('evidence-hash').innerText();
  expect(shownHash.replace(/\s/g, '')).toBe(createHash('sha256').update(bytes).digest('hex'));
});

test('signing in with her number and the same PIN, but no recovery code, gives an empty vault', async ({
  phone,
  openPhone,
  inbox,
}) => {
  const { phoneNumber } = await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-vault').click();
  await writeEntry(phone, MARKER, {});
  await waitForBackup(phone, 1);

  const otherPhone = await openPhone();
  await completeOnboarding(otherPhone, { inbox, phoneNumber });
  await otherPhone.getByTestId('tab-vault').click();
  await expect(otherPhone.getByTestId('vault-empty')).toBeVisible();
});

test("marker text in a file, title and note is not in the phone's storage, the database, the media directory or the logs", async ({
  phone,
  inbox,
  servers,
}) => {
  const appLog: string[] = [];
  phone.on('console', (message) => appLog.push(message.text()));
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-vault').click();
  await importFiles(phone, [{ ...createDocument(Buffer.from(MARKER)), name: `${MARKER}.pdf` }], {
    title: MARKER,
    note: MARKER,
  });
  await waitForBackup(phone, 1);
  await openItem(phone, MARKER);
  await phone.getByTestId('preview-cover').click();
  await phone.getByTestId('preview-open').waitFor();
  expect(await readPhoneStorage(phone), 'the scan finds the open preview').toContain(MARKER);
  await phone.getByTestId('preview-hide').click();
  await phone.getByTestId('export-item').click();
  await phone.getByTestId('export-create').click();
  await downloadShare(phone, () => phone.getByTestId('export-share').click());
  // A shared file stays for 10 minutes or until the next start.
  await phone.reload();

  await expect.poll(async () => (await readPhoneStorage(phone)).includes(MARKER)).toBe(false);
  const serverFiles = execFileSync('find', [servers.directory, '-type', 'f', '-exec', 'cat', '{}', '+'], {
    encoding: 'latin1',
    maxBuffer: Infinity,
  });
  const database = dumpDatabase(servers);
  expect(database).toContain('COPY public.vault_records');
  const everything = [database, serverFiles, ...appLog].join();
  const encodings = [MARKER, Buffer.from(MARKER).toString('hex')];
  expect(encodings.filter((encoding) => everything.includes(encoding))).toEqual([]);
});

test('a video recorded while locked survives a quick exit and plays', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await lockVault(phone);
  await phone.getByTestId('tab-vault').click();
  await phone.getByTestId('add-evidence-locked').click();
  await phone.getByTestId('source-video').click();
  await phone.getByTestId('capture-start').click();
  await expect(phone.getByTestId('recording-time')).toContainText(/0:0[2-9]|0:[1-5]/);
  await getVisible(phone, 'quick-exit').click();

  await enterCalculatorPin(phone);
  await phone.getByTestId('tab-vault').click();
  await openItem(phone, 'Video');
  await phone.getByTestId('preview-cover').click();
  await expect(phone.locator('video')).toHaveJSProperty('videoWidth', 720);
});

test('an audio recording plays', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-vault').click();
  await recordMedia(phone, 'audio', { title: 'Phone call' });
  await openItem(phone, 'Phone call');
  await phone.getByTestId('preview-cover').click();
  await phone.getByTestId('audio-play').click();
  await expect(phone.getByTestId('audio-position')).toHaveText(/0:0[1-9]/);
});

test('an item captured at 00:30 SAST keeps its date on a phone in another time zone', async ({
  openPhone,
  inbox,
}) => {
  const phone = await openPhone({ timezoneId: 'America/Los_Angeles' });
  await completeOnboarding(phone, { inbox });
  await phone.clock.setFixedTime('2026-01-07T22:30:00Z');
  await phone.getByTestId('tab-vault').click();
  await takePhoto(phone, { title: 'Door' });

  await expect(phone.getByTestId('evidence-list')).toContainText('8 January 2026');
  await openItem(phone, 'Door');
  await expect(phone.getByTestId('fact-captured-at')).toHaveText('8 January 2026, 00:30');
});
