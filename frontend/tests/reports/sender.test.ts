import { waitFor } from '@testing-library/react-native';

import { encodeUtf8 } from '../../src/crypto/bytes';
import { PART_SIZE_BYTES } from '../../src/reports/attachment-upload';
import { hasDataToSend } from '../../src/reports/records';
import { getReportSender } from '../../src/reports/report-sender';
import { ReportStore } from '../../src/reports/report-store';
import { getVault } from '../../src/vault/get-vault';
import { REENCODED_CONTENT } from '../fakes/evidence';
import { createTestRuntime, restartRuntime, TEST_TOKEN } from '../support/runtime';
import { TEST_PIN } from '../vault/screen-helpers';
import {
  buildReport,
  createOpenVault,
  createReportsApi,
  DESCRIPTION,
  DURESS_PIN,
  getReports,
  RECEIPT,
  saveEvidence,
  saveReport,
  switchVault,
} from './support';

const PART_ROUTE = 'PUT /reports/attachments/:position';

async function createPhone() {
  const context = await createTestRuntime({ api: createReportsApi(), prepare: createOpenVault });
  const { runtime, api } = context;
  const sender = getReportSender(runtime);
  return {
    ...context,
    sender,
    waitUntilSent: () => waitFor(() => expect(getReports(runtime).filter(hasDataToSend)).toEqual([])),
    waitForFailedAttempt: (route: string) =>
      waitFor(() => expect([api.getRequests(route).length, sender.activity.get()]).toEqual([1, null])),
    getUploadedBytes: () => Buffer.concat(api.getRequests(PART_ROUTE).map(({ body }) => Buffer.from(body))),
  };
}

it('keeps the reference and the status token in the vault', async () => {
  const { runtime, waitUntilSent } = await createPhone();
  await saveReport(runtime);
  await waitUntilSent();
  expect(getReports(runtime)).toMatchObject([{ status: 'submitted', ...RECEIPT }]);
});

it('sends no session token and no vault identifier with an anonymous report', async () => {
  const { runtime, api, waitUntilSent } = await createPhone();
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
  const { runtime, api, waitUntilSent } = await createPhone();
  await saveReport(runtime, { anonymous: false });
  await waitUntilSent();
  expect(api.getRequests('POST /reports')[0]?.headers.authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

it('sends a report queued offline after a restart and the PIN, and stores no plaintext meanwhile', async () => {
  const { runtime, adapters, api } = await createPhone();
  adapters.platform.network.setOnline(false);
  await saveReport(runtime);
  const restarted = await restartRuntime(runtime);
  adapters.platform.network.setOnline(true);
  await getVault(restarted.runtime).waitUntilIdle();
  const storedFiles = Buffer.concat([...adapters.vault.files.contents.values()]);
  expect([api.getRequests('POST /reports'), storedFiles.includes(DESCRIPTION)]).toEqual([[], false]);
  await switchVault(restarted.runtime, TEST_PIN);
  await waitFor(() => expect(getReports(restarted.runtime)).toMatchObject([{ status: 'submitted' }]));
});

it.each([
  ['a lost response', 'network-error' as const],
  ['a server error', { status: 503, body: { code: 'service_unavailable' } }],
  ['a rate limit', { status: 429, body: { code: 'rate_limited' } }],
  ['a captive portal', { body: '<html>Buy data</html>' }],
])('repeats the same request after %s', async (_name, response) => {
  const { runtime, api, sender, waitUntilSent, waitForFailedAttempt } = await createPhone();
  api.on('POST /reports', () => response);
  await saveReport(runtime);
  await waitForFailedAttempt('POST /reports');
  api.on('POST /reports', () => ({ body: RECEIPT }));
  sender.retryNow();
  await waitUntilSent();
  const [firstRequest, ...retries] = api.getRequests('POST /reports');
  expect(retries).toEqual([firstRequest]);
});

it('turns a refused report back into a draft with its text', async () => {
  const { runtime, api, waitUntilSent } = await createPhone();
  api.on('POST /reports', () => ({ status: 403, body: { code: 'session_replaced' } }));
  await saveReport(runtime, { anonymous: false });
  await waitUntilSent();
  expect(getReports(runtime)).toMatchObject([
    { status: 'draft', refusalCode: 'session_replaced', description: DESCRIPTION },
  ]);
});

it('takes a new submission id after a conflict', async () => {
  const { runtime, api, waitUntilSent } = await createPhone();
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
    const { runtime, waitUntilSent, getUploadedBytes } = await createPhone();
    const evidenceId = await saveEvidence(runtime, type, 'image/jpeg', encodeUtf8('EXIF-MARKER'));
    await saveReport(runtime, { anonymous: kind === 'anonymous', evidenceIds: [evidenceId] });
    await waitUntilSent();
    expect(getUploadedBytes().toString()).toBe(expectedContent);
  });

  it('never sends the original of an image that cannot be re-encoded', async () => {
    const { runtime, adapters, api, waitUntilSent } = await createPhone();
    jest.spyOn(adapters.evidence.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('undecodable'));
    const evidenceId = await saveEvidence(runtime, 'photo', 'image/heic', encodeUtf8('EXIF-MARKER'));
    await saveReport(runtime, { evidenceIds: [evidenceId] });
    await waitUntilSent();
    expect(api.getRequests(PART_ROUTE)).toEqual([]);
    expect(getReports(runtime)).toMatchObject([{ attachmentStates: ['failed'] }]);
  });

  it("resumes from the server's offset", async () => {
    const { runtime, api, waitUntilSent, getUploadedBytes } = await createPhone();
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
    const { runtime, api, waitForFailedAttempt } = await createPhone();
    api.on(PART_ROUTE, () => 'network-error');
    const evidenceId = await saveEvidence(runtime, 'audio', 'audio/mp4', encodeUtf8('audio'));
    await saveReport(runtime, { evidenceIds: [evidenceId] });
    await waitForFailedAttempt(PART_ROUTE);
    expect(getReports(runtime)).toMatchObject([{ ...RECEIPT, attachmentStates: ['pending'] }]);
  });
});

describe('the decoy', () => {
  it("does not send the real vault's queued report, nor its own in her name", async () => {
    const { runtime, adapters, api, waitUntilSent } = await createPhone();
    adapters.platform.network.setOnline(false);
    await saveReport(runtime);
    await switchVault(runtime, DURESS_PIN);
    adapters.platform.network.setOnline(true);
    await saveReport(runtime, { institution: 'Decoy', anonymous: false });
    await waitUntilSent();
    const requests = api.getRequests('POST /reports');
    expect(
      requests.map(({ body, headers }) => [body.institution, body.anonymous, headers.authorization]),
    ).toEqual([['Decoy', true, undefined]]);
  });

  it('does not get a response that arrives for the real vault', async () => {
    const { runtime, api, waitForFailedAttempt } = await createPhone();
    api.on('POST /reports', async () => {
      await switchVault(runtime, DURESS_PIN);
      return { body: RECEIPT };
    });
    await saveReport(runtime);
    await waitForFailedAttempt('POST /reports');
    expect(getReports(runtime)).toEqual([]);
  });

  it("does not get a late save of the real vault's draft", async () => {
    const { runtime } = await createPhone();
    const store = new ReportStore(getVault(runtime));
    await switchVault(runtime, DURESS_PIN);
    await store.saveReport(buildReport(runtime));
    await switchVault(runtime, DURESS_PIN);
    expect(getReports(runtime)).toEqual([]);
  });

  it('does not save its draft into the real vault after a lock', async () => {
    const { runtime } = await createPhone();
    await switchVault(runtime, DURESS_PIN);
    const store = new ReportStore(getVault(runtime));
    getVault(runtime).lock();
    await store.saveReport(buildReport(runtime));
    await switchVault(runtime, TEST_PIN);
    expect(getReports(runtime)).toEqual([]);
  });
});
