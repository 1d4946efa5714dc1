import { waitFor } from '@testing-library/react-native';

import { contactSaved } from '../../src/contacts/slice';
import { BACKGROUND_SYNC_TIMEOUT_MS, getBackgroundSync } from '../../src/runtime/background-sync';
import type { Runtime } from '../../src/runtime/runtime';
import { deleteAccountAndLocalData } from '../../src/settings/leave-account';
import { createHttpVaultServer } from '../../src/vault/backup/http-vault-server';
import { getVault } from '../../src/vault/get-vault';
import { FakeVaultServer } from '../fakes/vault-server';
import { CONTACT, openDecoy, PIN, saveEntry } from '../settings/support';
import { createFakeAdapters, createTestRuntime, restartRuntime } from '../support/runtime';
import { flushMicrotasks } from '../vault/test-phone';

jest.mock('../../src/vault/backup/http-vault-server');

function runTask(runtime: Runtime) {
  return getBackgroundSync(runtime).run();
}

/** Returns an unlocked phone that has nothing to send and has just lost its connection. */
async function createOfflinePhone() {
  const adapters = createFakeAdapters();
  const server = new FakeVaultServer();
  const sessionToken = server.signIn();
  jest.mocked(createHttpVaultServer).mockReturnValue(server.connect(adapters.vault.files));
  const { runtime, api } = await createTestRuntime({ adapters });
  await getVault(runtime).account.createVault({ pin: PIN, sessionToken });
  await runTask(runtime);
  const { network, backgroundTask, secureStorage } = adapters.platform;
  network.setOnline(false);

  /** Starts a new, locked process with a connection, as the operating system does for the task. */
  async function relaunchOnline() {
    const restarted = (await restartRuntime(runtime)).runtime;
    network.setOnline(true);
    return restarted;
  }
  const account = server.getAccount(sessionToken);
  return { runtime, api, server, account, backgroundTask, secureStorage, relaunchOnline };
}

it('schedules the task when an item is saved', async () => {
  const { runtime, backgroundTask } = await createOfflinePhone();
  expect(backgroundTask.isScheduled).toBe(false);

  await saveEntry(runtime, 'What happened');

  await waitFor(() => expect(backgroundTask.isScheduled).toBe(true));
});

it('does not schedule the task for an item in the decoy', async () => {
  const { runtime, backgroundTask } = await createOfflinePhone();
  await openDecoy(runtime);

  await saveEntry(runtime, 'Shopping list');
  await flushMicrotasks();

  expect(backgroundTask.isScheduled).toBe(false);
});

describe('with an item that was saved offline', () => {
  async function createPhoneWithItem() {
    const phone = await createOfflinePhone();
    return { ...phone, id: await saveEntry(phone.runtime, 'What happened') };
  }

  it('backs up its file, record and receipt before the task ends, without the PIN', async () => {
    const { account, id, relaunchOnline } = await createPhoneWithItem();

    await runTask(await relaunchOnline());

    expect([account.files.get(id)?.isComplete, account.records.size]).toEqual([true, 2]);
  });

  it('cancels the task once nothing is pending', async () => {
    const { backgroundTask, relaunchOnline } = await createPhoneWithItem();

    await runTask(await relaunchOnline());

    expect(backgroundTask.isScheduled).toBe(false);
  });

  it('uploads it once if the app is opened during the task', async () => {
    const { server, relaunchOnline } = await createPhoneWithItem();
    const runtime = await relaunchOnline();

    await Promise.all([runTask(runtime), getVault(runtime).unlock(PIN), runTask(runtime)]);

    expect(server.uploadedParts).toHaveLength(1);
  });

  it('keeps the task after a failed upload', async () => {
    const { server, backgroundTask, relaunchOnline } = await createPhoneWithItem();
    server.beforePart = () => Promise.reject(new Error('reset'));

    await runTask(await relaunchOnline());

    expect(backgroundTask.isScheduled).toBe(true);
  });

  it('ends a stalled run at its timeout and keeps the task', async () => {
    const { server, backgroundTask, relaunchOnline } = await createPhoneWithItem();
    server.beforePart = () => new Promise(() => {});
    const runtime = await relaunchOnline();
    jest.useFakeTimers();

    await Promise.all([runTask(runtime), jest.advanceTimersByTimeAsync(BACKGROUND_SYNC_TIMEOUT_MS)]);

    expect(backgroundTask.isScheduled).toBe(true);
  });

  it("keeps the task if the vault's keys cannot be read", async () => {
    const { secureStorage, backgroundTask, relaunchOnline } = await createPhoneWithItem();
    secureStorage.items.set('vault.index', 'damaged');

    await runTask(await relaunchOnline());

    expect(backgroundTask.isScheduled).toBe(true);
  });
});

it('sends a contact that was added offline', async () => {
  const { runtime, api, relaunchOnline } = await createOfflinePhone();
  runtime.store.dispatch(contactSaved(CONTACT));

  await runTask(await relaunchOnline());

  expect(api.getRequests('PUT /contacts')).toMatchObject([{ body: [CONTACT] }]);
});

it('sends an account deletion that was requested offline', async () => {
  const { runtime, account, backgroundTask, relaunchOnline } = await createOfflinePhone();
  await deleteAccountAndLocalData(runtime);
  expect(backgroundTask.isScheduled).toBe(true);

  await runTask(await relaunchOnline());

  expect(account.isDeleted).toBe(true);
});
