import { IDLE_TIMEOUT_MS, MAX_SUSPENSION_MS } from '../../src/vault/lock/auto-lock';
import { createBytes, createPhone, flushMicrotasks, NOTE_RECORD, PIN, type TestPhone } from './test-phone';

const getStatus = (phone: TestPhone) => phone.vault.state.get().status;

it('locks in the background and drops the decrypted records', async () => {
  const phone = await createPhone();
  await phone.saveNote('private');
  phone.platform.appState.setStatus('background');
  expect(phone.vault.records.getList(NOTE_RECORD)).toEqual({ status: 'locked', records: [] });
});

it('locks 2 minutes after the last activity', async () => {
  jest.useFakeTimers();
  const phone = await createPhone();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  phone.vault.autoLock.recordActivity();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  expect(getStatus(phone)).toBe('unlocked');
  jest.advanceTimersByTime(1);
  expect(getStatus(phone)).toBe('locked');
});

it('stays open while a picker that the app opened is shown', async () => {
  jest.useFakeTimers();
  const phone = await createPhone();
  await phone.vault.autoLock.runSuspended(async () => {
    phone.platform.appState.setStatus('background');
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS * 2);
  });
  phone.platform.appState.setStatus('active');
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  expect(getStatus(phone)).toBe('unlocked');
});

it('locks on return from a picker that was left open for 10 minutes with timers stopped', async () => {
  const phone = await createPhone();
  await phone.vault.autoLock.runSuspended(async () => phone.platform.clock.advance(MAX_SUSPENSION_MS));
  expect(getStatus(phone)).toBe('locked');
});

it('locks on return if a share sheet ended in another app', async () => {
  const phone = await createPhone();
  await phone.vault.autoLock.runSuspended(async () => phone.platform.appState.setStatus('background'));
  phone.platform.clock.advance(30_000);
  phone.platform.appState.setStatus('active');
  expect(getStatus(phone)).toBe('locked');
});

it('stays locked after a quick exit during key derivation', async () => {
  const phone = await createPhone();
  phone.vault.lock();
  const unlocking = phone.vault.unlock(PIN);
  phone.vault.lock();
  await unlocking;
  expect(getStatus(phone)).toBe('locked');
});

it('removes a plaintext preview on lock', async () => {
  const phone = await createPhone();
  const uri = await phone.vault.evidence.decryptToTemporaryFile(await phone.saveFile(createBytes(10)));
  phone.vault.lock();
  await flushMicrotasks();
  expect(await phone.files.getSize(uri)).toBeNull();
});
