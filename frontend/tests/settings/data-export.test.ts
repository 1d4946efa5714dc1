import { shareDataExport } from '../../src/settings/export/share-data-export';
import { updatePreferences } from '../../src/settings/preferences';
import { saveEmergencyProfile } from '../../src/settings/records';
import { getVault } from '../../src/vault/get-vault';
import { defineRecordKind } from '../../src/vault/records/record-kind';
import { restartRuntime } from '../support/runtime';
import { CONTACT, createOpenRuntime, exportData, openDecoy, PROFILE, saveEntry } from './support';

const NOTE_RECORD = defineRecordKind<{ id: string; summary: string; createdAt: string }>('court-note');
const NOTE = {
  id: '6f1c2a94-3b7e-4d15-8a60-2c9e5b7d1f03',
  summary: '<script>alert(1)</script>',
  createdAt: '2027-01-07T22:30:00Z',
};

it('holds each original, and links to it from the index page', async () => {
  const { runtime } = await createOpenRuntime();
  await saveEntry(runtime, 'What happened', 'Broken door');
  const { files } = await exportData(runtime);
  expect(files['evidence/1-broken-door.txt']).toBe('What happened');
  expect(files['index.html']).toContain('href="evidence/1-broken-door.txt"');
});

it('holds records of any kind, the contacts and the server data as JSON', async () => {
  const { runtime, api, vault } = await createOpenRuntime();
  await vault.records.save(NOTE_RECORD, NOTE);
  const { files } = await exportData(runtime);
  expect(JSON.parse(files['data/phone.json'])).toMatchObject({
    contacts: [CONTACT],
    records: { 'court-note': [NOTE] },
  });
  expect(JSON.parse(files['data/server.json'])).toEqual(api.exportSections);
});

it('shows text as text and dates in SAST on the index page', async () => {
  const { runtime, vault } = await createOpenRuntime();
  await vault.records.save(NOTE_RECORD, NOTE);
  const page = (await exportData(runtime)).files['index.html'];
  expect(page).toContain('&lt;script&gt;alert(1)');
  expect(page).toContain('8 January 2027');
});

it("converts the server's alert audio to WAV", async () => {
  const { runtime, api } = await createOpenRuntime();
  api.exportSections = { alerts: { alerts: [{ audioMuLaw8kHzBase64: '////' }] } };
  const { files } = await exportData(runtime);
  expect(files['alert-audio/1.wav']).toMatch(/^RIFF/);
  expect(JSON.parse(files['data/server.json']).alerts.alerts).toEqual([{ audioFile: 'alert-audio/1.wav' }]);
});

it('holds no recovery code or session token', async () => {
  const { runtime, vault } = await createOpenRuntime();
  const text = Object.values((await exportData(runtime)).files).join();
  expect(text).not.toMatch(new RegExp(`${vault.credentials.getRecoveryCode()}|test-token`));
});

it("says that the server's part is missing if the request fails", async () => {
  const { runtime, api } = await createOpenRuntime();
  api.on('GET /account/export', () => ({ status: 429 }));
  const { summary, files } = await exportData(runtime);
  expect(summary.hasServerData).toBe(false);
  expect(files['index.html']).toContain('part is not in this copy');
});

it('leaves out and reports a damaged file, and keeps the others', async () => {
  const { runtime, adapters } = await createOpenRuntime();
  const damagedId = await saveEntry(runtime, 'First', 'Damaged');
  await saveEntry(runtime, 'Second', 'Whole');
  const [, bytes] = [...adapters.vault.files.contents].find(([uri]) => uri.endsWith(`/files/${damagedId}`))!;
  bytes[bytes.length - 1] ^= 1;
  const { summary, files } = await exportData(runtime);
  expect(summary.missingItemCount).toBe(1);
  expect(Object.keys(files).filter((path) => path.startsWith('evidence/'))).toEqual(['evidence/1-whole.txt']);
});

it('leaves no plaintext on the phone after the next start', async () => {
  const { runtime, adapters } = await createOpenRuntime();
  await saveEntry(runtime, 'PLAINTEXT-MARKER');
  await exportData(runtime);
  await getVault((await restartRuntime(runtime)).runtime).waitUntilIdle();
  expect(
    [...adapters.vault.files.contents.values()].map((bytes) => Buffer.from(bytes).toString('latin1')).join(),
  ).not.toContain('MARKER');
});

it('shares nothing if the vault locks during the export', async () => {
  const { runtime, adapters, vault } = await createOpenRuntime();
  await saveEntry(runtime, 'What happened');
  const result = shareDataExport(runtime, {
    signal: new AbortController().signal,
    onProgress: () => vault.lock(),
  });
  await expect(result).rejects.toMatchObject({ code: 'vault_locked' });
  expect(adapters.evidence.sharing.sharedFiles).toEqual([]);
});

describe('in the decoy', () => {
  async function exportDecoy() {
    const { runtime, api } = await createOpenRuntime();
    await saveEntry(runtime, 'PLAINTEXT-MARKER');
    await saveEmergencyProfile(runtime, PROFILE);
    await updatePreferences(runtime, { isLocationSecret: true });
    await openDecoy(runtime);
    await updatePreferences(runtime, { displayName: 'Other' });
    return { api, ...(await exportData(runtime)) };
  }

  it('holds nothing real and asks the server for nothing', async () => {
    const { api, files } = await exportDecoy();
    expect(Object.values(files).join()).not.toMatch(
      /MARKER|Lerato|Blue gate|"isLocationSecret": true|decoy|duress/i,
    );
    expect(api.getRequests('GET /account/export')).toEqual([]);
  });

  it('looks complete', async () => {
    const { summary, files } = await exportDecoy();
    expect(summary).toEqual({ hasServerData: true, missingItemCount: 0 });
    expect(JSON.parse(files['data/phone.json']).records).toEqual({});
  });
});
