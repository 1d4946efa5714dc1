import { waitFor } from '@testing-library/react-native';

import { encodeUtf8 } from '../../src/crypto/bytes';
import { getAttachmentSender } from '../../src/reports/attachment-sender';
import { PART_SIZE_BYTES } from '../../src/reports/attachment-upload';
import { hasDataToSend, type Report } from '../../src/reports/records';
import { getReportSender } from '../../src/reports/report-sender';
import { ReportStore } from '../../src/reports/report-store';
import { getBackgroundSync } from '../../src/runtime/background-sync';
import { deleteAccount } from '../../src/vault/account/account-actions';
import { getVault } from '../../src/vault/get-vault';
import { REENCODED_CONTENT } from '../fakes/evidence';
import { createOpenVault, DURESS_PIN } from '../support/open-vault';
import { createTestRuntime, restartRuntime, TEST_TOKEN } from '../support/runtime';
import { TEST_PIN } from '../vault/screen-helpers';
import {
  buildReport,
  createReportsApi,
  DESCRIPTION,
  getReports,
  RECEIPT,
  saveEvidence,
  saveReport,
  switchVault,
} from './support';

const PART_ROUTE = 'PUT /reports/attachments/:position';

async function createSenderContext() {
  const context = await createTestRuntime({ api: createReportsApi(), prepare: createOpenVault });
  const { runtime, api } = context;
  const sender = getReportSender(runtime);
  return {
    ...context,
    sender,
    waitUntilSent: () => waitFor(() => expect(getReports(runtime).filter(hasDataToSend)).toEqual([])),
    waitForAttempt: (route: string) =>
      waitFor(() => {
        expect(api.getRequests(route)).toHaveLength(1);
        expect(sender.activeReportId.get() ?? getAttachmentSender(runtime).activity.get()).toBeNull();
      }),
    getUploadedBytes: () => Buffer.concat(api.getRequests(PART_ROUTE).map(({ body }) => Buffer.from(body))),
  };
}

it('keeps the reference and the status token in the vault', async () => {
  const { runtime, waitUntilSent } = await createSenderContext();
  await saveReport(runtime);
  await waitUntilSent();
  expect(getReports(runtime)).toMatchObject([{ status: 'submitted', ...RECEIPT }]);
});

it('sends no session token and no vault identifier with an anonymous report', async () => {
  const { runtime, api, waitUntilSent } = await createSenderContext();
  const evidenceId = await saveEvidence(runtime, 'audio', 'audio/mp4', encodeUtf8('audio'));
  const { sha256 } = await getVault(runtime).evidence.getItem(evidenceId);
  const report = await saveReport(runtime, { evidenceIds: [evidenceId] });
  await waitUntilSent();
  const requests = api.requests.filter(({ path }) => path.startsWith('/reports'));
  const privateValues = [TEST_TOKEN, report.id, evidenceId, sha256, 'private-name', 'Private title'];
  expect(requests).toHaveLength(3);
  expect(privateValues.filter((value) => JSON.stringify(requests).includes(value))).toEqual([]);
});

it('sends the session token with a named report', async () => {
  const { runtime, api, waitUntilSent } = await createSenderContext();
  await saveReport(runtime, { anonymous: false });
  await waitUntilSent();
  expect(api.getRequests('POST /reports')[0]?.headers.authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

describe('a report queued offline', () => {
  async function queueAndLock(overrides: Partial<Report> = {}) {
    const context = await createSenderContext();
    context.adapters.platform.network.setOnline(false);
    await saveReport(context.runtime, overrides);
    getVault(context.runtime).lock();
    await context.runtime.flushStore();
    return context;
  }

  async function runBackgroundTask({ adapters, runtime }: Awaited<ReturnType<typeof createSenderContext>>) {
    const restarted = (await restartRuntime(runtime)).runtime;
    adapters.platform.network.setOnline(true);
    await getBackgroundSync(restarted).run();
    return restarted;
  }

  it('is sent by the background task after a restart, without the PIN', async () => {
    const context = await queueAndLock();
    await runBackgroundTask(context);
    expect(context.api.getRequests('POST /reports')).toMatchObject([{ body: { description: DESCRIPTION } }]);
  });

  it('has its reference in the vault at the next unlock', async () => {
    const context = await queueAndLock();
    const runtime = await runBackgroundTask(context);
    context.adapters.platform.network.setOnline(false);
    await switchVault(runtime, TEST_PIN);
    expect(getReports(runtime)).toMatchObject([{ status: 'submitted', ...RECEIPT }]);
  });

  it('leaves nothing in the store once it is sent', async () => {
    const runtime = await runBackgroundTask(await queueAndLock());
    expect(runtime.store.getState().reports.outbox).toEqual([]);
  });

  it('is not stored as plaintext', async () => {
    const { platform, vault } = (await queueAndLock()).adapters;
    const keys = await platform.keyValueStorage.getAllKeys();
    const values = await Promise.all(keys.map((key) => platform.keyValueStorage.getItem(key)));
    expect(`${values.join()}${Buffer.concat([...vault.files.contents.values()])}`).not.toContain(DESCRIPTION);
  });

  it('is not sent in the name of an account that signs in later', async () => {
    const context = await queueAndLock({ anonymous: false });
    await context.runtime.session.setToken('later-token');
    await runBackgroundTask(context);
    expect(context.api.getRequests('POST /reports')[0]?.headers.authorization).toBe(`Bearer ${TEST_TOKEN}`);
  });

  it('sends its attachment at the next unlock', async () => {
    const context = await createSenderContext();
    const evidenceId = await saveEvidence(context.runtime, 'audio', 'audio/mp4', encodeUtf8('audio'));
    context.adapters.platform.network.setOnline(false);
    await saveReport(context.runtime, { evidenceIds: [evidenceId] });
    await context.runtime.flushStore();
    await switchVault(await runBackgroundTask(context), TEST_PIN);
    await waitFor(() => expect(context.getUploadedBytes().toString()).toBe('audio'));
  });

  it.each([
    ['the real vault', TEST_PIN],
    ['the decoy', DURESS_PIN],
  ])('leaves the outbox when the account is deleted in %s', async (_vaultName, pin) => {
    const { runtime, adapters } = await createSenderContext();
    adapters.platform.network.setOnline(false);
    await switchVault(runtime, pin);
    await saveReport(runtime);
    await deleteAccount(runtime);
    expect(runtime.store.getState().reports.outbox).toEqual([]);
  });
});

it.each([
  ['a lost response', 'network-error' as const],
  ['a server error', { status: 503, body: { code: 'service_unavailable' } }],
  ['a rate limit', { status: 429, body: { code: 'rate_limited' } }],
  ['a captive portal', { body: '<html>Buy data</html>' }],
])('repeats the same request after %s', async (_name, response) => {
  const { runtime, api, sender, waitUntilSent, waitForAttempt } = await createSenderContext();
  api.on('POST /reports', () => response);
  await saveReport(runtime);
  await waitForAttempt('POST /reports');
  api.on('POST /reports', () => ({ body: RECEIPT }));
  sender.retryNow();
  await waitUntilSent();
  const [firstRequest, ...retries] = api.getRequests('POST /reports');
  expect(retries).toEqual([firstRequest]);
});

it('turns a refused report back into a draft with its text', async () => {
  const { runtime, api, waitUntilSent } = await createSenderContext();
  api.on('POST /reports', () => ({ status: 403, body: { code: 'session_replaced' } }));
  await saveReport(runtime, { anonymous: false });
  await waitUntilSent();
  expect(getReports(runtime)).toMatchObject([
    { status: 'draft', refusalCode: 'session_replaced', description: DESCRIPTION },
  ]);
});

it('takes a new submission id after a conflict', async () => {
  const { runtime, api, waitUntilSent } = await createSenderContext();
  api.on('POST /reports', () => ({ status: 409, body: { code: 'report_conflict' } }));
  const { submissionId } = await saveReport(runtime);
  await waitUntilSent();
  expect(getReports(runtime)[0]?.submissionId).not.toBe(submissionId);
});

describe('attachments', () => {
  it.each([
    ['anonymous', 'photo' as const, REENCODED_CONTENT],
    ['anonymous', 'document' as const, REENCODED_CONTENT],
    ['named', 'photo' as const, 'EXIF-MARKER'],
  ])('in a(n) %s report, an image stored as a %s is sent as %s', async (kind, type, expectedContent) => {
    const { runtime, waitUntilSent, getUploadedBytes } = await createSenderContext();
    const evidenceId = await saveEvidence(runtime, type, 'image/jpeg', encodeUtf8('EXIF-MARKER'));
    await saveReport(runtime, { anonymous: kind === 'anonymous', evidenceIds: [evidenceId] });
    await waitUntilSent();
    expect(getUploadedBytes().toString()).toBe(expectedContent);
  });

  it('never sends the original of an image that cannot be re-encoded', async () => {
    const { runtime, adapters, api, waitUntilSent } = await createSenderContext();
    jest.spyOn(adapters.evidence.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('undecodable'));
    const evidenceId = await saveEvidence(runtime, 'photo', 'image/heic', encodeUtf8('EXIF-MARKER'));
    await saveReport(runtime, { evidenceIds: [evidenceId] });
    await waitUntilSent();
    expect(api.getRequests(PART_ROUTE)).toEqual([]);
    expect(getReports(runtime)).toMatchObject([{ attachmentStates: ['failed'] }]);
  });

  it("resumes from the server's offset", async () => {
    const { runtime, api, waitUntilSent, getUploadedBytes } = await createSenderContext();
    const file = Buffer.alloc(5 * PART_SIZE_BYTES + 7, 'abcdefg');
    const attachments = [{ position: 0, receivedBytes: 3 * PART_SIZE_BYTES, isComplete: false }];
    api.on('POST /reports/status', () => ({ body: { status: 'submitted', attachments } }));
    await saveReport(runtime, { evidenceIds: [await saveEvidence(runtime, 'video', 'video/mp4', file)] });
    await waitUntilSent();
    expect(api.getRequests(PART_ROUTE).map(({ query }) => Number(query.offset) / PART_SIZE_BYTES)).toEqual([
      3, 4, 5,
    ]);
    expect(getUploadedBytes().equals(file.subarray(3 * PART_SIZE_BYTES))).toBe(true);
  });

  it('keeps the reference while an attachment waits for a connection', async () => {
    const { runtime, api, waitForAttempt } = await createSenderContext();
    api.on(PART_ROUTE, () => 'network-error');
    const evidenceId = await saveEvidence(runtime, 'audio', 'audio/mp4', encodeUtf8('audio'));
    await saveReport(runtime, { evidenceIds: [evidenceId] });
    await waitForAttempt(PART_ROUTE);
    expect(getReports(runtime)).toMatchObject([{ ...RECEIPT, attachmentStates: ['pending'] }]);
  });
});

describe('the decoy', () => {
  it('sends a named report anonymously', async () => {
    const { runtime, api, waitUntilSent } = await createSenderContext();
    await switchVault(runtime, DURESS_PIN);
    await saveReport(runtime, { anonymous: false });
    await waitUntilSent();
    const [request] = api.getRequests('POST /reports');
    expect([request?.body.anonymous, request?.headers.authorization]).toEqual([true, undefined]);
  });

  it('leaves no outbox entry after it was erased', async () => {
    const { runtime, adapters } = await createSenderContext();
    adapters.platform.network.setOnline(false);
    await switchVault(runtime, DURESS_PIN);
    await saveReport(runtime);
    await switchVault(runtime, TEST_PIN);
    await getVault(runtime).credentials.setDuressPin('482913', { raisesSilentAlert: false });
    adapters.platform.network.setOnline(true);
    await waitFor(() => expect(runtime.store.getState().reports.outbox).toEqual([]));
  });

  it('does not get a response that arrives for the real vault', async () => {
    const { runtime, api, waitForAttempt } = await createSenderContext();
    api.on('POST /reports', async () => {
      await switchVault(runtime, DURESS_PIN);
      return { body: RECEIPT };
    });
    await saveReport(runtime);
    await waitForAttempt('POST /reports');
    expect(getReports(runtime)).toEqual([]);
  });

  it("does not get a late save of the real vault's draft", async () => {
    const { runtime } = await createSenderContext();
    const store = new ReportStore(getVault(runtime));
    await switchVault(runtime, DURESS_PIN);
    await store.saveReport(buildReport(runtime));
    await switchVault(runtime, DURESS_PIN);
    expect(getReports(runtime)).toEqual([]);
  });

  it('does not save its draft into the real vault after a lock', async () => {
    const { runtime } = await createSenderContext();
    await switchVault(runtime, DURESS_PIN);
    const store = new ReportStore(getVault(runtime));
    getVault(runtime).lock();
    await store.saveReport(buildReport(runtime));
    await switchVault(runtime, TEST_PIN);
    expect(getReports(runtime)).toEqual([]);
  });
});
