import { hex } from '@scure/base';

import { concatBytes, encodeUtf8 } from '../../src/crypto/bytes';
import { MAX_EVIDENCE_SIZE_BYTES } from '../../src/vault/evidence/types';
import { computeSha256 } from '../fakes/vault-server';
import { createBytes, createPhone, flushMicrotasks, MEBIBYTE } from './test-phone';

const MARKER = 'PLAINTEXT-MARKER';

it('returns the original bytes, whose hash equals the recorded one', async () => {
  const phone = await createPhone();
  const bytes = createBytes(2 * MEBIBYTE + 5);
  const id = await phone.saveFile(bytes);
  expect((await phone.vault.evidence.getItem(id)).sha256).toBe(computeSha256(bytes));
  expect(await phone.hashFile(id)).toBe(computeSha256(bytes));
});

it('labels an imported file as imported, with its import time', async () => {
  const phone = await createPhone();
  phone.platform.clock.setWallTime('2027-03-01T10:00:00Z');
  const id = await phone.saveFile(createBytes(10), { origin: 'imported' });
  expect(await phone.vault.evidence.getItem(id)).toMatchObject({
    origin: 'imported',
    capturedAt: expect.stringMatching(/^2027-03-01T10:0/),
  });
});

it('leaves a source outside the cache directory in place', async () => {
  const phone = await createPhone();
  phone.files.contents.set('file:///gallery/photo.jpg', createBytes(10));
  await phone.saveFile(createBytes(1), { content: { uri: 'file:///gallery/photo.jpg' } });
  expect(await phone.files.getSize('file:///gallery/photo.jpg')).toBe(10);
});

it('stores a written entry as a UTF-8 file', async () => {
  const phone = await createPhone();
  const id = await phone.vault.evidence.save({
    content: { text: 'Ngiyesaba ê 🙂' },
    type: 'text',
    origin: 'written',
    fileName: 'entry.txt',
    mimeType: 'text/plain',
  });
  expect(Buffer.from(await phone.readFile(id)).toString()).toBe('Ngiyesaba ê 🙂');
});

it('records a note edit and ignores a change of capturedAt', async () => {
  const phone = await createPhone();
  phone.platform.network.setOnline(false);
  const id = await phone.saveFile(createBytes(10), { capturedAt: '2027-01-01T00:00:00.000Z' });
  const changes = { note: 'edited', capturedAt: '2020-01-01T00:00:00.000Z' };
  await phone.vault.evidence.update(id, changes);
  expect(await phone.vault.evidence.getItem(id)).toMatchObject({
    note: 'edited',
    capturedAt: '2027-01-01T00:00:00.000Z',
    history: [{ type: 'added' }, { type: 'note-edited' }],
  });
});

it('holds a receipt for SHA-256(salt || sha256)', async () => {
  const phone = await createPhone();
  const id = await phone.saveFile(createBytes(10));
  await phone.waitUntilSynced(id);
  const { receipt, commitmentSalt, sha256 } = await phone.vault.evidence.getItem(id);
  expect(receipt?.commitment).toBe(
    computeSha256(concatBytes([hex.decode(commitmentSalt), hex.decode(sha256)])),
  );
});

it('fails the integrity check after one stored byte changes', async () => {
  const phone = await createPhone();
  const id = await phone.saveFile(createBytes(500));
  expect(await phone.vault.evidence.verifyIntegrity(id)).toBe(true);
  phone.files.getContents(phone.findUri(`files/${id}`))[200]! ^= 1;
  expect(await phone.vault.evidence.verifyIntegrity(id)).toBe(false);
});

it('leaves only empty tombstones of a deleted item', async () => {
  const phone = await createPhone();
  const id = await phone.saveFile(createBytes(10));
  await phone.waitUntilSynced(id);
  await phone.vault.evidence.delete(id);
  await flushMicrotasks();
  const nonEmptyUris = [...phone.files.contents].flatMap(([uri, bytes]) => (bytes.length > 0 ? [uri] : []));
  expect(nonEmptyUris).toEqual([expect.stringMatching(/\/version$/)]);
});

it('saves the file if a quick exit happens while it is being encrypted', async () => {
  const phone = await createPhone();
  const bytes = createBytes(2 * MEBIBYTE);
  const content = { uri: phone.files.addPickedFile('video.mp4', bytes) };
  const id = await phone.vault.evidence.save(
    { content, type: 'video', origin: 'captured', fileName: 'video.mp4', mimeType: 'video/mp4' },
    () => phone.vault.lock(),
  );
  await phone.unlock();
  expect(await phone.hashFile(id)).toBe(computeSha256(bytes));
});

it('stops a read when the vault locks', async () => {
  const phone = await createPhone();
  const segments = phone.vault.evidence.readSegments(await phone.saveFile(createBytes(2 * MEBIBYTE)));
  await segments.next();
  phone.vault.lock();
  await expect(segments.next()).rejects.toMatchObject({ code: 'vault_locked' });
});

describe('the history of an export', () => {
  async function createPhoneWithItems() {
    const phone = await createPhone();
    phone.platform.network.setOnline(false);
    return { phone, ids: [await phone.saveFile(createBytes(10)), await phone.saveFile(createBytes(10))] };
  }

  it('notifies listeners once for all items', async () => {
    const { phone, ids } = await createPhoneWithItems();
    const listener = jest.fn();
    phone.vault.records.changes.subscribe(listener);

    await phone.vault.evidence.recordExports(ids);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is complete if the vault locks after the first item', async () => {
    const { phone, ids } = await createPhoneWithItems();
    const unsubscribe = phone.vault.backup.changes.subscribe(() => {
      unsubscribe();
      phone.vault.lock();
    });

    await phone.vault.evidence.recordExports(ids);
    await phone.unlock();

    const items = await phone.vault.evidence.list();
    expect(items.map(({ history }) => history.at(-1)?.type)).toEqual(['exported', 'exported']);
  });
});

describe('limits', () => {
  it.each([
    ['file_empty', 0, Infinity],
    ['file_too_large', MAX_EVIDENCE_SIZE_BYTES + 1, Infinity],
    ['disk_full', MEBIBYTE, 2 * MEBIBYTE],
  ])('refuses with %s before writing anything', async (code, sizeBytes, capacityBytes) => {
    const phone = await createPhone();
    phone.files.capacityBytes = capacityBytes;
    const openWriter = jest.spyOn(phone.files, 'openWriter');
    await expect(phone.saveFile(new Uint8Array(sizeBytes))).rejects.toMatchObject({ code });
    expect(openWriter).not.toHaveBeenCalled();
  });

  it('keeps the source and no partial file if the disk fills during a save', async () => {
    const phone = await createPhone();
    const uri = phone.files.addPickedFile('video.mp4', createBytes(3 * MEBIBYTE));
    const saving = phone.vault.evidence.save(
      { content: { uri }, type: 'video', origin: 'captured', fileName: 'video.mp4', mimeType: 'video/mp4' },
      () => {
        phone.files.capacityBytes = 5 * MEBIBYTE;
      },
    );
    await expect(saving).rejects.toMatchObject({ code: 'disk_full' });
    expect([...phone.files.contents.keys()]).toEqual([expect.stringMatching(/\/version$/), uri]);
  });
});

describe('crashes', () => {
  it('has the whole item or its source after the app is killed at any step of a save', async () => {
    const bytes = createBytes(MEBIBYTE + 1);
    const outcomes = new Set<string>();
    let hasCrashed = true;
    for (let mutationCount = 0; hasCrashed; mutationCount += 1) {
      const phone = await createPhone();
      phone.platform.network.setOnline(false);
      phone.files.remainingMutationCount = mutationCount;
      await Promise.allSettled([phone.saveFile(bytes, { title: 'Door' })]);
      hasCrashed = phone.files.remainingMutationCount === 0;
      const hasSource = phone.findUri('.jpg') !== undefined;
      const hasJournal = [...phone.files.contents.keys()].some((uri) =>
        /queue\/save-[\w-]+(\.new)?$/.test(uri),
      );
      phone.files.remainingMutationCount = Infinity;
      if (hasSource && !hasJournal) {
        outcomes.add('not started');
        continue;
      }

      await phone.start();
      phone.platform.network.setOnline(true);
      await phone.unlock();
      const items = await phone.vault.evidence.list();
      expect(items).toMatchObject([{ title: 'Door' }]);
      expect(await phone.hashFile(items[0]!.id)).toBe(computeSha256(bytes));
      expect(phone.findUri('.jpg')).toBeUndefined();
      await phone.waitUntilSynced(items[0]!.id);
      outcomes.add('saved');
    }
    expect([...outcomes]).toEqual(['not started', 'saved']);
  });

  it('has the whole item or none of it after the app is killed at any step of a deletion', async () => {
    const phone = await createPhone();
    phone.platform.network.setOnline(false);
    let hasCrashed = true;
    for (let mutationCount = 0; hasCrashed; mutationCount += 1) {
      const id = await phone.saveFile(createBytes(10));
      phone.files.remainingMutationCount = mutationCount;
      const [{ status }] = await Promise.allSettled([phone.vault.evidence.delete(id)]);
      hasCrashed = status === 'rejected';
      phone.files.remainingMutationCount = Infinity;
      await phone.start();
      await phone.unlock();
      const isListed = (await phone.vault.evidence.list()).some((item) => item.id === id);
      expect(await phone.vault.evidence.isOnPhone(id)).toBe(isListed);
    }
  });

  it('leaves no marker plaintext in storage or on the server after a preview, a crash and a restart', async () => {
    const phone = await createPhone();
    const id = await phone.saveFile(encodeUtf8(MARKER), {
      title: MARKER,
      note: MARKER,
      fileName: `${MARKER}.jpg`,
    });
    await phone.waitUntilSynced(id);
    await phone.vault.evidence.decryptToTemporaryFile(id);
    phone.files.addPickedFile('abandoned.jpg', encodeUtf8(MARKER));
    expect(phone.dumpStorage()).toContain(MARKER);
    await phone.start();

    const { records, files } = phone.account;
    const uploaded = [
      ...[...records.values()].map(({ ciphertext }) => ciphertext),
      ...[...files.values()].map(({ bytes }) => bytes),
    ];
    expect(phone.dumpStorage() + Buffer.concat(uploaded).toString('latin1')).not.toContain(MARKER);
  });
});
