import { mulaw } from 'alawmulaw';
import { randomUUID } from 'node:crypto';

import { getServerCopyId } from '../../src/vault/panic/panic-evidence';
import { createBytes, createPhone, DURESS_PIN, flushMicrotasks, TestPhone, waitUntil } from './test-phone';

const STARTED_AT = '2027-01-10T19:42:00.000Z';
const TIMELINE = { text: '{"events":[]}', signature: 'signature', publicKeyPem: 'key' };
const alertId = randomUUID();
const audio = createBytes(20 * 8000);

async function appendChunks(phone: TestPhone, startSequence: number, endSequence: number) {
  for (let sequence = startSequence; sequence < endSequence; sequence += 1) {
    const muLaw = audio.subarray(sequence * 8000, (sequence + 1) * 8000);
    await phone.vault.panicRecordings.appendChunk({ alertId, startedAt: STARTED_AT, sequence, muLaw });
  }
}

async function getDurationSeconds(phone: TestPhone, id: string = alertId) {
  const wav = Buffer.from(await phone.readFile(id));
  return wav.readUInt32LE(40) / wav.readUInt32LE(28);
}

function addHandover(phone: TestPhone, hasAudio: boolean) {
  phone.account.handovers.set(alertId, {
    alertId,
    startedAt: STARTED_AT,
    hasAudio,
    audio: audio.subarray(0, 5 * 8000),
    timeline: TIMELINE,
  });
}

it('joins chunks recorded while locked into one WAV item of exactly 20 s', async () => {
  const phone = await createPhone();
  phone.vault.lock();
  await appendChunks(phone, 0, 20);
  await phone.vault.panicRecordings.finish(alertId);
  await phone.vault.panicRecordings.finish(alertId);
  await phone.unlock();

  expect(await phone.vault.evidence.list()).toMatchObject([
    { id: alertId, type: 'audio', source: 'panic', capturedAt: STARTED_AT },
  ]);
  expect(await getDurationSeconds(phone)).toBe(20);
  expect(
    Buffer.from(await phone.readFile(alertId))
      .subarray(44)
      .equals(Buffer.from(mulaw.decode(audio).buffer)),
  ).toBe(true);
});

it('joins the chunks of a killed app at the next unlock', async () => {
  const phone = await createPhone();
  await appendChunks(phone, 0, 7);
  await phone.start();
  await phone.unlock();
  expect(await getDurationSeconds(phone)).toBe(7);
  expect(phone.dumpStorage()).not.toContain('/recordings/');
});

it('keeps the chunks from before a restart if the recording continues', async () => {
  const phone = await createPhone();
  await appendChunks(phone, 0, 3);
  await phone.start();
  await appendChunks(phone, 3, 5);
  await phone.vault.panicRecordings.finish(alertId);
  await phone.unlock();
  expect(
    Buffer.from(await phone.readFile(alertId))
      .subarray(44)
      .equals(Buffer.from(mulaw.decode(audio.subarray(0, 40_000)).buffer)),
  ).toBe(true);
});

it('does not cut a running recording short at an unlock', async () => {
  const phone = await createPhone();
  phone.vault.lock();
  await appendChunks(phone, 0, 2);
  await phone.unlock();
  await appendChunks(phone, 2, 4);
  await phone.vault.panicRecordings.finish(alertId);
  expect(await getDurationSeconds(phone)).toBe(4);
});

it('saves to the real vault while the decoy is open', async () => {
  const phone = await createPhone();
  await phone.vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: true });
  await phone.unlock(DURESS_PIN);
  await appendChunks(phone, 0, 1);
  await phone.vault.panicRecordings.finish(alertId);
  expect(await phone.vault.evidence.list()).toEqual([]);
  await phone.unlock();
  expect(await phone.vault.evidence.list()).toHaveLength(1);
});

describe('import at unlock', () => {
  it("attaches the timeline to the alert's one audio item", async () => {
    const phone = await createPhone();
    await appendChunks(phone, 0, 20);
    addHandover(phone, true);
    await phone.start();
    await phone.unlock();
    expect(await phone.vault.evidence.list()).toMatchObject([{ alertTimeline: TIMELINE }]);
    expect(await getDurationSeconds(phone)).toBe(20);
  });

  it('adds audio that reached only the server', async () => {
    const phone = await createPhone();
    addHandover(phone, true);
    await phone.start();
    await phone.unlock();
    expect(await getDurationSeconds(phone)).toBe(5);
  });

  it('keeps an alert with no audio as its timeline', async () => {
    const phone = await createPhone();
    addHandover(phone, false);
    await phone.start();
    await phone.unlock();
    expect(Buffer.from(await phone.readFile(alertId)).toString()).toBe(TIMELINE.text);
  });

  it('confirms the hand-over only after the item is backed up', async () => {
    const phone = await createPhone();
    addHandover(phone, true);
    phone.server.beforePart = () => Promise.reject(new Error('reset'));
    await phone.start();
    await phone.unlock();
    await flushMicrotasks();
    expect(phone.account.handovers.size).toBe(1);
    phone.server.beforePart = async () => {};
    phone.vault.backup.retryNow();
    await waitUntil(() => phone.account.handovers.size === 0);
  });

  describe('after a restore of an item whose recording never left the earlier phone', () => {
    async function restoreWithoutFile() {
      const phone = await createPhone();
      phone.server.beforePart = () => Promise.reject(new Error('reset'));
      await appendChunks(phone, 0, 20);
      await phone.vault.panicRecordings.finish(alertId);
      await flushMicrotasks();
      phone.stop();
      addHandover(phone, true);
      const newPhone = await new TestPhone(phone.server).start();
      await newPhone.restore(phone.vault.credentials.getRecoveryCode());
      newPhone.vault.importPanicEvidence();
      await newPhone.vault.waitUntilIdle();
      await flushMicrotasks();
      return newPhone;
    }

    it("adds the server's audio", async () => {
      expect(await getDurationSeconds(await restoreWithoutFile(), getServerCopyId(alertId))).toBe(5);
    });

    it('confirms the hand-over only after that copy is backed up', async () => {
      const phone = await restoreWithoutFile();
      expect(phone.account.handovers.size).toBe(1);
      phone.server.beforePart = async () => {};
      phone.vault.backup.retryNow();
      await waitUntil(() => phone.account.handovers.size === 0);
    });
  });

  it('imports later alerts if an earlier one fails', async () => {
    const phone = await createPhone();
    const handover = {
      alertId: 'not-a-uuid',
      startedAt: STARTED_AT,
      hasAudio: false,
      audio,
      timeline: TIMELINE,
    };
    phone.account.handovers.set(handover.alertId, handover);
    addHandover(phone, true);
    await phone.start();
    await phone.unlock();
    expect(await getDurationSeconds(phone)).toBe(5);
  });

  it('does not import an alert whose item she deleted', async () => {
    const phone = await createPhone();
    phone.platform.network.setOnline(false);
    await appendChunks(phone, 0, 1);
    await phone.vault.panicRecordings.finish(alertId);
    await phone.vault.evidence.delete(alertId);
    addHandover(phone, true);
    phone.platform.network.setOnline(true);
    await phone.start();
    await phone.unlock();
    expect(await phone.vault.evidence.list()).toEqual([]);
  });
});
