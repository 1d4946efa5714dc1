import { createUuid } from '../../src/crypto/bytes';
import { REPORT_RECORD, type QueuedReport, type Report } from '../../src/reports/records';
import type { Runtime } from '../../src/runtime/runtime';
import type { EvidenceType } from '../../src/vault/evidence/types';
import { getVault } from '../../src/vault/get-vault';
import { FakeHttpApi } from '../fakes/http-api';
import type { FakeAdapters } from '../support/runtime';

export const RECEIPT = { reference: 'K7M2P-9QXRT', statusToken: 'ab'.repeat(32) };
export const DESCRIPTION = 'The officer refused to open a case.';

export function createReportsApi() {
  return new FakeHttpApi()
    .on('POST /reports', () => ({ body: RECEIPT }))
    .on('POST /reports/status', () => ({ body: { status: 'submitted', attachments: [] } }))
    .on('PUT /reports/attachments/:position', () => ({ body: {} }));
}

export async function switchVault(runtime: Runtime, pin: string) {
  const vault = getVault(runtime);
  vault.lock();
  await vault.unlock(pin);
  await vault.records.waitUntilReady();
}

export function getReports(runtime: Runtime) {
  return getVault(runtime).records.getList(REPORT_RECORD).records;
}

export function buildReport(runtime: Runtime, overrides: Partial<Report> = {}) {
  const { crypto } = runtime.adapters.vault;
  const report: QueuedReport = {
    id: createUuid(crypto),
    submissionId: createUuid(crypto),
    status: 'queued',
    updatedAt: '2026-03-03T08:00:00.000Z',
    officialType: 'police',
    institution: 'Moroka Police Station',
    incidentAt: '2026-03-01T22:00:00.000Z',
    place: 'Soweto',
    description: DESCRIPTION,
    evidenceIds: [],
    anonymous: true,
  };
  return { ...report, ...overrides } as Report;
}

export async function saveReport(runtime: Runtime, overrides: Partial<Report> = {}) {
  const report = buildReport(runtime, overrides);
  await getVault(runtime).records.save(REPORT_RECORD, report);
  return report;
}

export function saveEvidence(runtime: Runtime, type: EvidenceType, mimeType: string, bytes: Uint8Array) {
  const uri = (runtime.adapters as FakeAdapters).vault.files.addPickedFile('private-name', bytes);
  return getVault(runtime).evidence.save({
    content: { uri },
    type,
    origin: 'imported',
    fileName: 'private-name',
    mimeType,
    title: 'Private title',
  });
}
