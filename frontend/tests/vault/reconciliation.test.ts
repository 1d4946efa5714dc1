import { RECONCILIATION_INTERVAL_MS } from '../../src/vault/backup/reconciliation';
import {
  createBytes,
  createPhone,
  DURESS_PIN,
  flushMicrotasks,
  NOTE_RECORD,
  OTHER_PIN,
  PIN,
  TestPhone,
} from './test-phone';

async function unlockAgain(phone: TestPhone, pin = PIN) {
  phone.vault.lock();
  await phone.unlock(pin);
  await flushMicrotasks();
}

function eraseServerData({ account }: TestPhone) {
  account.records.clear();
  account.files.clear();
}

/** Returns the function that restores the server to its present state. */
function backUpServer({ account }: TestPhone) {
  const { key, records, files } = structuredClone(account);
  return () => Object.assign(account, { key, records, files });
}

async function restoreOnNewPhone(phone: TestPhone, pin = PIN) {
  const newPhone = await new TestPhone(phone.server).start();
  await newPhone.restore(phone.vault.credentials.getRecoveryCode(), { pin });
  return newPhone;
}

async function createPhoneWithFile() {
  const phone = await createPhone();
  const id = await phone.saveFile(createBytes(10));
  await phone.waitUntilSynced(id);
  return { phone, id };
}

it('uploads a lost item again, so that another phone can restore it', async () => {
  const { phone, id } = await createPhoneWithFile();
  const expectedHash = await phone.hashFile(id);
  eraseServerData(phone);
  await unlockAgain(phone);
  const newPhone = await restoreOnNewPhone(phone);
  expect(await newPhone.hashFile(id)).toBe(expectedHash);
});

it('keeps the original receipt', async () => {
  const { phone } = await createPhoneWithFile();
  eraseServerData(phone);
  await unlockAgain(phone);
  expect(phone.server.calls.filter((call) => call === 'createReceipt')).toHaveLength(1);
});

it('uploads a lost edit once the interval has elapsed', async () => {
  const phone = await createPhone();
  const id = await phone.saveNote('first');
  await unlockAgain(phone);
  const olderRecord = phone.account.records.get(id)!;
  await phone.vault.records.save(NOTE_RECORD, { id, text: 'second' });
  await flushMicrotasks();
  const expectedRecord = phone.account.records.get(id);
  phone.account.records.set(id, olderRecord);
  const { clock } = phone.platform;
  const laterTimeMs = clock.getWallTimeMs() + RECONCILIATION_INTERVAL_MS;
  jest.spyOn(clock, 'getWallTimeMs').mockReturnValue(laterTimeMs);
  await unlockAgain(phone);
  expect(phone.account.records.get(id)).toEqual(expectedRecord);
});

it('does not upload an item that is deleted during the comparison', async () => {
  const { phone, id } = await createPhoneWithFile();
  eraseServerData(phone);
  phone.server.afterListing = () => phone.vault.evidence.delete(id);
  await unlockAgain(phone);
  expect([phone.account.records.size, phone.account.files.size]).toEqual([0, 0]);
});

it('reports a lost file that the phone does not hold', async () => {
  const { phone, id } = await createPhoneWithFile();
  phone.files.contents.delete(phone.findUri(`/files/${id}`));
  eraseServerData(phone);
  await unlockAgain(phone);
  expect(phone.vault.backup.getState(id)?.failure).toBe('file_unavailable');
});

it('lists no records within the interval while the usage matches', async () => {
  const { phone } = await createPhoneWithFile();
  await unlockAgain(phone);
  phone.server.calls.length = 0;
  await unlockAgain(phone);
  expect(phone.server.calls).not.toContain('listRecords');
});

it('makes no request in the decoy', async () => {
  const { phone } = await createPhoneWithFile();
  await phone.vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  eraseServerData(phone);
  phone.server.calls.length = 0;
  await unlockAgain(phone, DURESS_PIN);
  expect(phone.server.calls).toEqual([]);
});

describe('a deletion that the server lost', () => {
  async function createPhoneWithDeletedFile() {
    const { phone, id } = await createPhoneWithFile();
    const restoreServer = backUpServer(phone);
    await phone.vault.evidence.delete(id);
    await flushMicrotasks();
    return { phone, id, restoreServer };
  }

  it('is repeated for the file', async () => {
    const { phone, id, restoreServer } = await createPhoneWithDeletedFile();
    restoreServer();
    await phone.start();

    await unlockAgain(phone);

    expect(phone.account.files.get(id)?.isDeleted).toBe(true);
  });

  it('does not bring the item back on a new phone', async () => {
    const { phone, restoreServer } = await createPhoneWithDeletedFile();
    restoreServer();

    await unlockAgain(phone);

    expect(await (await restoreOnNewPhone(phone)).vault.evidence.list()).toEqual([]);
  });

  it('is repeated by a phone that was restored after the deletion', async () => {
    const { phone, id, restoreServer } = await createPhoneWithDeletedFile();
    const newPhone = await restoreOnNewPhone(phone);
    restoreServer();

    await unlockAgain(newPhone);

    expect([phone.account.records.get(id), phone.account.files.get(id)]).toMatchObject([
      { isDeleted: true },
      { isDeleted: true },
    ]);
  });

  it('is not repeated after she has brought the item back', async () => {
    const { phone, id } = await createPhoneWithDeletedFile();
    await phone.restore(phone.vault.credentials.getRecoveryCode(), { shouldUndelete: true });

    await unlockAgain(phone);

    expect([phone.account.records.get(id), phone.account.files.get(id)]).toMatchObject([
      { isDeleted: false },
      { isDeleted: false },
    ]);
  });

  it('is found by the record count before the interval has elapsed', async () => {
    const phone = await createPhone();
    const id = await phone.saveNote('deleted');
    await unlockAgain(phone);
    const restoreServer = backUpServer(phone);
    await phone.vault.records.delete(id);
    await flushMicrotasks();
    restoreServer();
    phone.platform.clock.advance(RECONCILIATION_INTERVAL_MS / 2);

    await unlockAgain(phone);

    expect(phone.account.records.get(id)?.isDeleted).toBe(true);
  });
});

it("keeps the server's copy of a record that the phone lost without a deletion", async () => {
  const phone = await createPhone();
  const id = await phone.saveNote('kept');
  await flushMicrotasks();
  phone.files.contents.delete(phone.findUri(`/records/${id}`));
  await phone.start();

  await unlockAgain(phone);

  expect(phone.account.records.get(id)?.isDeleted).toBe(false);
});

describe('a PIN change that the server lost', () => {
  async function createPhoneWithLostPinChange() {
    const phone = await createPhone();
    await phone.saveNote('case');
    await flushMicrotasks();
    const restoreServer = backUpServer(phone);
    await phone.vault.credentials.changePin(OTHER_PIN);
    await flushMicrotasks();
    restoreServer();
    return phone;
  }

  it('is repeated, so that the current PIN restores the vault', async () => {
    const phone = await createPhoneWithLostPinChange();

    await unlockAgain(phone, OTHER_PIN);

    expect(await (await restoreOnNewPhone(phone, OTHER_PIN)).listNotes()).toEqual(['case']);
  });

  it('does not block the deletion of the account', async () => {
    const phone = await createPhoneWithLostPinChange();

    await phone.vault.account.deleteAccount();
    await flushMicrotasks();

    expect(phone.account.isDeleted).toBe(true);
  });
});

describe('an undeletion that the server lost', () => {
  async function createPhoneWithLostUndeletion() {
    const { phone, id } = await createPhoneWithFile();
    await phone.vault.evidence.delete(id);
    await flushMicrotasks();
    const restoreServer = backUpServer(phone);
    await phone.restore(phone.vault.credentials.getRecoveryCode(), { shouldUndelete: true });
    restoreServer();
    phone.platform.clock.advance(RECONCILIATION_INTERVAL_MS / 2);
    return { phone, id };
  }

  it('is repeated, so that the server does not purge the only copy', async () => {
    const { phone, id } = await createPhoneWithLostUndeletion();

    await unlockAgain(phone);

    expect([phone.account.records.get(id), phone.account.files.get(id)]).toMatchObject([
      { isDeleted: false },
      { isDeleted: false },
    ]);
  });

  it('is not repeated for an item that is deleted during the comparison', async () => {
    const { phone, id } = await createPhoneWithLostUndeletion();
    phone.server.afterListing = async () => {
      phone.server.afterListing = async () => {};
      await phone.vault.evidence.delete(id);
      await flushMicrotasks();
    };

    await unlockAgain(phone);

    expect([phone.account.records.get(id), phone.account.files.get(id)]).toMatchObject([
      { isDeleted: true },
      { isDeleted: true },
    ]);
  });
});

describe('a session that the server lost', () => {
  async function reconnect(phone: TestPhone, pin = PIN) {
    await unlockAgain(phone, pin);
    const link = await phone.vault.account.linkOpenVault(phone.server.signIn());
    phone.token = link.sessionToken;
    if (link.result === 'restored') {
      const summary = await phone.vault.restore.downloadRecords();
      await phone.vault.restore.finish(summary, { shouldUndelete: false });
    }
    await phone.vault.waitUntilIdle();
    await flushMicrotasks();
  }

  it('is replaced with the PIN after a recovery code change that the server lost too', async () => {
    const { phone, id } = await createPhoneWithFile();
    const restoreServer = backUpServer(phone);
    await phone.vault.credentials.replaceRecoveryCode(PIN);
    await flushMicrotasks();
    restoreServer();
    phone.server.dropSession(phone.token);
    const expectedHash = await phone.hashFile(id);

    await reconnect(phone);

    expect(await (await restoreOnNewPhone(phone)).hashFile(id)).toBe(expectedHash);
  });

  it('is replaced by a new account if the server lost the whole account', async () => {
    const { phone, id } = await createPhoneWithFile();
    await unlockAgain(phone);
    phone.account.key = null;
    phone.server.dropSession(phone.token);
    const expectedHash = await phone.hashFile(id);

    await reconnect(phone);

    expect(await (await restoreOnNewPhone(phone)).hashFile(id)).toBe(expectedHash);
  });

  it('is replaced without reverting an edit that the server lost too', async () => {
    const phone = await createPhone();
    const id = await phone.saveNote('first');
    await flushMicrotasks();
    const restoreServer = backUpServer(phone);
    await phone.vault.records.save(NOTE_RECORD, { id, text: 'second' });
    await flushMicrotasks();
    restoreServer();
    phone.server.dropSession(phone.token);

    await reconnect(phone);

    expect(await (await restoreOnNewPhone(phone)).listNotes()).toEqual(['second']);
  });

  it('is not replaced if another phone has changed the PIN', async () => {
    const phone = await createPhone();
    await (await restoreOnNewPhone(phone)).vault.credentials.changePin(OTHER_PIN);
    await flushMicrotasks();
    phone.server.dropSession(phone.token);

    await expect(reconnect(phone)).rejects.toMatchObject({ code: 'credentials_refused' });
  });
});

it('starts no second account on a signed-out phone whose recovery code was replaced elsewhere', async () => {
  const phone = await createPhone();
  const recoveryCode = phone.vault.credentials.getRecoveryCode();
  await phone.vault.account.signOut();
  const newPhone = await new TestPhone(phone.server).start();
  await newPhone.restore(recoveryCode);
  await newPhone.vault.credentials.replaceRecoveryCode(PIN);
  await flushMicrotasks();
  await phone.unlock();

  await expect(phone.vault.account.linkOpenVault(phone.server.signIn())).rejects.toMatchObject({
    code: 'credentials_refused',
  });
});

it('opens a vault with a pending deletion although its tombstone cannot be written', async () => {
  const phone = await createPhone();
  await phone.saveNote('kept');
  const id = await phone.saveNote('deleted');
  phone.platform.network.setOnline(false);
  await phone.vault.records.delete(id);
  const openWriter = phone.files.openWriter.bind(phone.files);
  jest
    .spyOn(phone.files, 'openWriter')
    .mockImplementation((uri) =>
      uri.includes('/deleted/') ? Promise.reject(new Error('ENOSPC')) : openWriter(uri),
    );
  await phone.start();

  await phone.unlock();

  expect(await phone.listNotes()).toEqual(['kept']);
});
