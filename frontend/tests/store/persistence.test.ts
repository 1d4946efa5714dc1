import { resetAccount } from '../../src/account/reset-account';
import { languageChanged } from '../../src/account/slice';
import { contactSaved } from '../../src/contacts/slice';
import { createRuntime, loadRuntime } from '../../src/runtime/load-runtime';
import { createFakeAdapters, createTestRuntime } from '../support/runtime';

const CONTACT = { id: 'contact-1', name: 'Lerato', phone: '+27835550192', notifyOnPanic: true };

async function createStoredState() {
  const adapters = createFakeAdapters();
  const { store, flushStore } = await createRuntime(adapters);
  store.dispatch(contactSaved(CONTACT));
  store.dispatch(languageChanged('zu'));
  await flushStore();
  return { adapters, store, flushStore, storage: adapters.platform.keyValueStorage };
}

it('restores flushed state after a restart', async () => {
  const { adapters } = await createStoredState();
  const { store, i18n } = await createRuntime(adapters);
  expect([store.getState().contacts.items, i18n.language]).toEqual([[CONTACT], 'zu']);
});

it('stores no plaintext', async () => {
  const { storage } = await createStoredState();
  const storedText = [...storage.items.values()]
    .map((value) => value + Buffer.from(value, 'base64').toString('latin1'))
    .join();
  expect(storedText).not.toMatch(/Lerato|835550192/);
});

it('reports a damaged slice and loads the others', async () => {
  const { adapters, storage } = await createStoredState();
  storage.items.set('persist:contacts', 'damaged');
  const { store } = await createRuntime(adapters);
  expect(store.getState()).toMatchObject({
    storageStatus: { hasUnreadableData: true },
    account: { language: 'zu' },
  });
});

it('keeps the ciphertext when the device key is lost', async () => {
  const { adapters, storage } = await createStoredState();
  const ciphertext = storage.items.get('persist:contacts');
  adapters.platform.secureStorage.items.clear();
  const { store, flushStore } = await createRuntime(adapters);
  store.dispatch(contactSaved({ ...CONTACT, name: 'Sipho' }));
  await flushStore();
  expect([...storage.items.values()]).toContain(ciphertext);
});

it('fails to load, and writes nothing, after a read error', async () => {
  const { adapters, storage } = await createStoredState();
  const itemsBefore = new Map(storage.items);
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await expect(loadRuntime(adapters)).rejects.toThrow('I/O error');
  expect(storage.items).toEqual(itemsBefore);
});

it('rejects a flush while writes fail, and saves the change on the next flush', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { adapters, store, flushStore, storage } = await createStoredState();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  store.dispatch(languageChanged('af'));
  await expect(flushStore()).rejects.toThrow('Disk full');
  setItem.mockRestore();
  await flushStore();
  expect((await createRuntime(adapters)).i18n.language).toBe('af');
});

it('keeps only the language when the account is reset', async () => {
  const { runtime, adapters } = await createTestRuntime();
  runtime.store.dispatch(contactSaved(CONTACT));
  runtime.store.dispatch(languageChanged('xh'));
  await resetAccount(runtime);
  const { store, session } = await createRuntime(adapters);
  expect(session.getToken()).toBeNull();
  expect(store.getState()).toMatchObject({
    account: { language: 'xh', phone: null, displayName: '' },
    contacts: { items: [] },
    onboarding: { step: 'language' },
  });
});
