import { computeSha256 } from '../fakes/vault-server';
import { loadFixtureValues, loadFixtureVaults } from './fixture-files';
import { MEBIBYTE, TestPhone } from './test-phone';

it('opens a vault that was written in format version 1', async () => {
  const phone = new TestPhone();
  phone.platform.network.setOnline(false);
  loadFixtureVaults(phone.files, 'v1');
  loadFixtureValues(phone.platform.secureStorage, 'v1/secure-storage.json');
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
