import { randomUUID } from 'node:crypto';

import { defineRecordKind } from '../../src/vault/records/record-kind';
import { createPhone, MEBIBYTE, NOTE_RECORD } from './test-phone';

it('saves while locked and lists after the unlock', async () => {
  const phone = await createPhone();
  phone.vault.lock();
  await phone.saveNote('saved while locked');
  await expect(phone.listNotes()).rejects.toMatchObject({ code: 'vault_locked' });
  await phone.unlock();
  expect(await phone.listNotes()).toEqual(['saved while locked']);
});

it('lists only the requested kind', async () => {
  const phone = await createPhone();
  await phone.vault.records.save(defineRecordKind('other'), { id: randomUUID() });
  expect(await phone.listNotes()).toEqual([]);
});

it('keeps a deletion across a restart', async () => {
  const phone = await createPhone();
  await phone.vault.records.delete(await phone.saveNote('deleted'));
  await phone.start();
  await phone.unlock();
  expect(await phone.listNotes()).toEqual([]);
});

it('refuses a record that the server would not accept', async () => {
  const phone = await createPhone();
  await expect(phone.saveNote('x'.repeat(MEBIBYTE))).rejects.toMatchObject({ code: 'record_too_large' });
});

it('reports a record that fails to decode, never overwrites it, and opens the others', async () => {
  const phone = await createPhone();
  const id = await phone.saveNote('damaged');
  await phone.saveNote('intact');
  const uri = phone.findUri(`records/${id}`);
  phone.files.contents.set(uri, Uint8Array.of(1, 2, 3));
  await phone.start();
  await phone.unlock();

  expect(await phone.listNotes()).toEqual(['intact']);
  expect(phone.vault.getUnreadableCount()).toBe(1);
  await expect(phone.vault.records.save(NOTE_RECORD, { id, text: 'new' })).rejects.toMatchObject({
    code: 'data_damaged',
  });
  expect(phone.files.getContents(uri)).toEqual(Uint8Array.of(1, 2, 3));
});

it('reports a key index that fails to decode and refuses to overwrite it', async () => {
  const phone = await createPhone();
  phone.platform.secureStorage.items.set('vault.index', '{"version":2}');
  await phone.start();

  expect(phone.vault.state.get().status).toBe('error');
  await expect(phone.createVault()).rejects.toThrow('version=2');
  expect(phone.platform.secureStorage.items.get('vault.index')).toBe('{"version":2}');
});

it('keeps the old or the new record if the app is killed at any step of an edit', async () => {
  const phone = await createPhone();
  phone.platform.network.setOnline(false);
  const id = await phone.saveNote('old');
  let isSaved = false;
  for (let mutationCount = 0; !isSaved; mutationCount += 1) {
    await phone.vault.records.save(NOTE_RECORD, { id, text: 'old' });
    phone.files.remainingMutationCount = mutationCount;
    isSaved =
      (await Promise.allSettled([phone.vault.records.save(NOTE_RECORD, { id, text: 'new' })]))[0].status ===
      'fulfilled';
    phone.files.remainingMutationCount = Infinity;
    await phone.start();
    await phone.unlock();
    expect([['old'], ['new']]).toContainEqual(await phone.listNotes());
  }
});
