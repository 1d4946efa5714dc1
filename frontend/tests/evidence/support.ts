import { act, screen } from '@testing-library/react-native';

import type { Case } from '../../src/cases/records';
import { decodeUtf8, encodeUtf8 } from '../../src/crypto/bytes';
import type { Runtime } from '../../src/runtime/runtime';
import type { SaveEvidenceRequest } from '../../src/vault/evidence/types';
import { getVault } from '../../src/vault/get-vault';
import type { FakeFiles } from '../fakes/vault';
import { renderApp } from '../support/render-app';
import { createLockedVault, TEST_PIN } from '../vault/screen-helpers';

export const TEST_CASE: Case = {
  id: '7d0c2f0e-52c3-4a55-9d0e-0c1f6f0b8a11',
  title: 'Protection order',
  reference: '',
  venue: '',
  status: 'open',
  createdAt: '2026-01-01T08:00:00.000Z',
};

export async function createOpenVault(runtime: Runtime) {
  await createLockedVault(runtime);
  await getVault(runtime).unlock(TEST_PIN);
}

export function savePhoto(
  runtime: Runtime,
  fields: Partial<SaveEvidenceRequest> = {},
  bytes = encodeUtf8('PHOTO-MARKER'),
) {
  const uri = (runtime.adapters.vault.files as FakeFiles).addPickedFile('source', bytes);
  const details = {
    type: 'photo',
    origin: 'captured',
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
  } as const;
  return getVault(runtime).evidence.save({ content: { uri }, ...details, ...fields });
}

/** Returns the URIs of the files that contain a test's marker text. */
export function findPlaintext(files: FakeFiles) {
  return [...files.contents].filter(([, bytes]) => decodeUtf8(bytes).includes('MARKER')).map(([uri]) => uri);
}

export async function renderVault({
  isLocked = false,
  addItems = async (_runtime: Runtime): Promise<unknown> => undefined,
} = {}) {
  const app = await renderApp({ prepare: createLockedVault });
  const vault = getVault(app.runtime);
  const press = async (testId: string) => app.user.press((await screen.findAllByTestId(testId)).at(-1)!);
  const unlock = () => act(() => vault.unlock(TEST_PIN).then(() => vault.records.waitUntilReady()));
  await act(() => addItems(app.runtime));
  if (!isLocked) await unlock();
  await press('tab-vault');
  return { ...app, vault, press, unlock, files: app.adapters.vault.files };
}
