import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { computeSha256 } from '../fakes/vault-server';
import { MEBIBYTE, TestPhone } from './test-phone';

// These files stand for data on users' phones. Never regenerate them.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/v1');

it('opens a vault that was written in format version 1', async () => {
  const phone = new TestPhone();
  phone.platform.network.setOnline(false);
  for (const entry of readdirSync(join(FIXTURE_DIRECTORY, 'vaults'), {
    recursive: true,
    withFileTypes: true,
  })) {
    const path = join(entry.parentPath, entry.name);
    const uri = `${phone.files.documentDirectory}/${relative(FIXTURE_DIRECTORY, path)}`;
    if (entry.isFile()) phone.files.contents.set(uri, new Uint8Array(readFileSync(path)));
  }
  const secureValues = JSON.parse(
    readFileSync(join(FIXTURE_DIRECTORY, 'secure-storage.json'), 'utf8'),
  ) as Record<string, string>;
  Object.entries(secureValues).forEach(([key, value]) => phone.platform.secureStorage.items.set(key, value));
  await phone.start();
  await phone.unlock();

  const items = await phone.vault.evidence.list();
  const photo = items.find(({ type }) => type === 'photo')!;
  expect(items.map(({ source }) => source).sort()).toEqual(['manual', 'panic']);
  expect(await phone.hashFile(photo.id)).toBe(
    computeSha256(Uint8Array.from({ length: MEBIBYTE + 100 }, (_, index) => index % 251)),
  );
  expect(await phone.listNotes()).toEqual(['Format version 1']);
  expect(phone.vault.getUnreadableCount()).toBe(0);
});
