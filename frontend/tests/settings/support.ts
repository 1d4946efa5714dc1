import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { contactSaved } from '../../src/contacts/slice';
import type { Runtime } from '../../src/runtime/runtime';
import { shareDataExport } from '../../src/settings/export/share-data-export';
import { EMPTY_EMERGENCY_PROFILE } from '../../src/settings/records';
import { getVault } from '../../src/vault/get-vault';
import { FakeHttpApi } from '../fakes/http-api';
import { createTestRuntime, TEST_TOKEN, type FakeAdapters } from '../support/runtime';

export const PIN = '482916';
export const DURESS_PIN = '730528';
export const NEW_PIN = '205817';
export const CONTACT = { id: 'contact', name: 'Lerato', phone: '+27825550111', notifyOnPanic: true };
export const PROFILE = { ...EMPTY_EMERGENCY_PROFILE, landmarks: 'Blue gate', hasFirearm: true };
export const REMINDER = { id: 'other:1', title: 'Reminder', body: 'Tomorrow', fireAtMs: Date.UTC(2100, 0) };

export class FakeSettingsApi extends FakeHttpApi {
  preferences = { isLocationSecret: false, emergencyProfile: EMPTY_EMERGENCY_PROFILE };
  contacts: (typeof CONTACT)[] = [];
  account = { language: 'en', displayName: '' };
  exportSections: object = { sms: [{ body: 'SERVER-MARKER' }] };

  constructor() {
    super();
    this.on('GET /contacts', () => ({ body: this.contacts }));
    this.on('PUT /contacts', ({ body }) => ({ body: (this.contacts = body) }));
    this.on('GET /account', () => ({ body: this.account }));
    this.on('PATCH /account', ({ body }) => ({ body: (this.account = body) }));
    this.on('GET /alerts/preferences', () => ({ body: this.preferences }));
    this.on('PUT /alerts/preferences', ({ body }) => ({ body: (this.preferences = body) }));
    this.on('GET /account/export', () => ({ body: { sections: this.exportSections } }));
    this.on('POST /account/deletion', () => ({ status: 204 }));
    this.on('DELETE /auth/sessions/current', () => ({ status: 204 }));
  }
}

/** For `prepare`: leaves the real vault open, with one contact. */
export async function createOpenVault(runtime: Runtime) {
  await getVault(runtime).account.createVault({ pin: PIN, sessionToken: TEST_TOKEN });
  runtime.store.dispatch(contactSaved(CONTACT));
}

export async function createOpenRuntime() {
  const api = new FakeSettingsApi();
  const context = await createTestRuntime({ api, prepare: createOpenVault });
  return { ...context, api, vault: getVault(context.runtime) };
}

export async function openDecoy(runtime: Runtime) {
  const vault = getVault(runtime);
  await vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  await vault.unlock(DURESS_PIN);
  await vault.records.waitUntilReady();
}

export function saveEntry(runtime: Runtime, text: string, title = 'Entry') {
  return getVault(runtime).evidence.save({
    content: { text },
    title,
    type: 'text',
    origin: 'written',
    fileName: 'entry.txt',
    mimeType: 'text/plain',
  });
}

/** Returns the summary, and the text of each file in the shared ZIP by its path. */
export async function exportData(runtime: Runtime) {
  const summary = await shareDataExport(runtime, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  const entries = unzipSync((runtime.adapters as FakeAdapters).evidence.sharing.sharedFiles.at(-1)!.bytes);
  return {
    summary,
    files: Object.fromEntries(Object.entries(entries).map(([path, bytes]) => [path, strFromU8(bytes)])),
  };
}

export async function pressControl(testID: string) {
  await fireEvent.press(await screen.findByTestId(testID));
}

export async function enterPin(pin: string) {
  await waitFor(() => expect(screen.getByTestId('pin-key-0')).toBeEnabled());
  for (const digit of pin) await fireEvent.press(screen.getByTestId(`pin-key-${digit}`));
}

export async function leaveAndReturn({ platform }: FakeAdapters) {
  await act(() => platform.appState.setStatus('background'));
  await act(() => platform.appState.setStatus('active'));
}
