import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CASE_RECORD } from '../../src/cases/records';
import { computeSha256Hex, encodeUtf8 } from '../../src/crypto/bytes';
import { PENDING_EDIT_RECORD } from '../../src/evidence/details';
import { MAX_EVIDENCE_SIZE_BYTES } from '../../src/vault/evidence/types';
import { CAPTURED_CONTENT } from '../fakes/evidence';
import { findPlaintext, renderVault, TEST_CASE } from './support';

const DURESS_PIN = '205871';

type App = Awaited<ReturnType<typeof renderVault>>;

async function takePhoto({ press }: App, buttonTestId = 'add-evidence') {
  await press(buttonTestId);
  await press('source-photo');
  await waitFor(() => expect(screen.getByTestId('capture-start')).toBeEnabled());
  await press('capture-start');
}

async function typeText(testId: string, text: string) {
  await fireEvent.changeText(await screen.findByTestId(testId), text);
}

function pickFile({ adapters, files }: App, fileName: string, bytes: Uint8Array, mimeType = 'image/png') {
  adapters.evidence.pickers.nextFiles.push({ uri: files.addPickedFile(fileName, bytes), fileName, mimeType });
}

async function expectItems({ vault, unlock }: App, expected: object[]) {
  await unlock();
  await waitFor(async () => expect(await vault.evidence.list()).toMatchObject(expected));
}

it('check 7, evidence persistence: a photo appears with a hash and capturedAt, and its deletion empties the list', async () => {
  const app = await renderVault();
  app.adapters.platform.clock.setWallTime('2026-01-07T22:30:00Z');
  expect(await screen.findByText('No evidence yet — add a photo, recording or file.')).toBeOnTheScreen();
  await takePhoto(app);
  await app.press('details-save');

  await app.press('evidence-row');
  const sha256 = computeSha256Hex(app.adapters.vault.crypto, encodeUtf8(CAPTURED_CONTENT));
  expect(screen.getByTestId('evidence-hash').props.children.replace(/ /g, '')).toBe(sha256);
  expect(screen.getByTestId('fact-captured-at')).toHaveTextContent('8 January 2026, 00:30');

  await app.press('evidence-delete');
  await app.press('delete-dialog-confirm');
  expect(await screen.findByTestId('vault-empty')).toBeOnTheScreen();
});

it('adds the details typed while locked at the next unlock', async () => {
  const app = await renderVault({ isLocked: true });
  await takePhoto(app, 'add-evidence-locked');
  await typeText('evidence-title', ' TITLE-MARKER ');
  await app.press('details-save');
  await screen.findByText('To see it, open the vault with your PIN.');
  expect(findPlaintext(app.files)).toEqual([]);

  await expectItems(app, [{ title: 'TITLE-MARKER', origin: 'captured' }]);
  await waitFor(async () => expect(await app.vault.records.list(PENDING_EDIT_RECORD)).toEqual([]));
});

describe('a quick exit', () => {
  it('keeps the photo and the note typed so far', async () => {
    const app = await renderVault();
    await takePhoto(app);
    await typeText('evidence-note', 'He came at');
    await app.press('quick-exit');
    await expectItems(app, [{ type: 'photo', note: 'He came at' }]);
  });

  it.each(['audio', 'video'])('stops and saves a running %s recording', async (type) => {
    const app = await renderVault();
    await app.press('add-evidence');
    await app.press(`source-${type}`);
    await waitFor(() => expect(screen.getByTestId('capture-start')).toBeEnabled());
    await app.press('capture-start');
    await app.press('quick-exit');
    await expectItems(app, [{ type }]);
  });

  it('during encryption saves every picked file', async () => {
    const app = await renderVault();
    pickFile(app, 'first.png', encodeUtf8('first'));
    pickFile(app, 'second.png', encodeUtf8('second'));
    const { promise: readDelay, resolve: resumeRead } = Promise.withResolvers<void>();
    const openReader = app.files.openReader.bind(app.files);
    jest
      .spyOn(app.files, 'openReader')
      .mockImplementationOnce((uri) => readDelay.then(() => openReader(uri)));
    await app.press('add-evidence');
    await app.press('source-gallery');
    await screen.findByTestId('evidence-saving');
    await app.press('quick-exit');
    await act(() => resumeRead());
    await expectItems(app, [{ origin: 'imported' }, { origin: 'imported' }]);
  });
});

describe('a written entry', () => {
  async function startEntry() {
    const app = await renderVault();
    await app.press('add-evidence');
    await app.press('source-entry');
    return app;
  }

  it('is saved once and leaves the screen when the vault locks', async () => {
    const app = await startEntry();
    await typeText('entry-text', 'He came at ten');
    await act(() => app.adapters.platform.appState.setStatus('background'));
    await screen.findByTestId('evidence-saved');
    expect(screen.queryByTestId('entry-text')).toBeNull();
    await expectItems(app, [{ type: 'text', sizeBytes: 14 }]);
  });

  it('is not saved after she discards it', async () => {
    const app = await startEntry();
    await typeText('entry-text', 'He came at ten');
    await app.press('header-back');
    await app.press('discard-dialog-confirm');
    await screen.findByTestId('source-entry');
    expect(await app.vault.evidence.list()).toEqual([]);
  });

  it('stays in the decoy if a quick exit interrupts it there', async () => {
    const app = await renderVault();
    await act(async () => {
      await app.vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
      await app.vault.unlock(DURESS_PIN);
    });
    await app.press('add-evidence');
    await app.press('source-entry');
    await typeText('entry-text', 'Shopping list');
    await app.press('quick-exit');

    await act(() => app.vault.unlock(DURESS_PIN));
    await waitFor(async () => expect(await app.vault.evidence.list()).toHaveLength(1));
    await expectItems(app, []);
  });

  it('needs text', async () => {
    const app = await startEntry();
    await typeText('entry-text', '  ');
    await app.press('details-save');
    expect(await screen.findByText('Please write something first.')).toBeOnTheScreen();
  });
});

it('stays unlocked while the picker is in front, and says that the original remains', async () => {
  const app = await renderVault();
  const { pickers } = app.adapters.evidence;
  pickFile(app, 'screenshot.png', encodeUtf8('image'));
  const { pickMedia } = pickers;
  pickers.pickMedia = async () => {
    app.adapters.platform.appState.setStatus('background');
    app.adapters.platform.appState.setStatus('active');
    return pickMedia();
  };
  await app.press('add-evidence');
  await app.press('source-gallery');
  expect(await screen.findByTestId('original-notice')).toHaveTextContent(/still in your gallery/);
  expect(app.vault.state.get().status).toBe('unlocked');
});

it('names each refused file with its cause, saves the rest and leaves no copy', async () => {
  const app = await renderVault();
  pickFile(app, 'empty.png', new Uint8Array(0));
  pickFile(app, 'large.mp4', new Uint8Array(MAX_EVIDENCE_SIZE_BYTES + 1), 'video/mp4');
  pickFile(app, 'letter.pdf', encodeUtf8('letter'), 'application/pdf');
  await app.press('add-evidence');
  await app.press('source-files');

  const [empty, large] = await screen.findAllByTestId('save-failure');
  expect(empty).toHaveTextContent(/empty\.png.*is empty/);
  expect(large).toHaveTextContent(/large\.mp4.*bigger than 200 MB/);
  expect(await app.vault.evidence.list()).toMatchObject([{ type: 'document', fileName: 'letter.pdf' }]);
  expect(await app.files.listDirectory(`${app.files.cacheDirectory}/DocumentPicker`)).toEqual([]);
});

it('reports a full disk before the camera opens', async () => {
  const app = await renderVault();
  app.files.capacityBytes = 10 * 1024 * 1024;
  await app.press('add-evidence');
  await app.press('source-video');
  expect(await screen.findByTestId('add-error')).toHaveTextContent(/out of space/);
});

it('keeps a capture whose save failed until a retry succeeds', async () => {
  const app = await renderVault();
  jest.spyOn(app.vault.evidence, 'save').mockRejectedValueOnce(new Error('write failed'));
  await takePhoto(app);
  await app.press('unsaved-retry');
  await screen.findByTestId('evidence-saved');
  expect(await app.vault.evidence.list()).toHaveLength(1);
});

it('reports a full backup before anything is captured', async () => {
  const app = await renderVault();
  jest.spyOn(app.vault.backup, 'hasQuotaFor').mockReturnValue(false);
  await app.press('add-evidence');
  expect(await screen.findByTestId('quota-full')).toBeOnTheScreen();
});

it('asks for the camera only on first use, and offers the settings after a refusal', async () => {
  const app = await renderVault();
  const { permissions, linking } = app.adapters.platform;
  permissions.setStatus('camera', 'undetermined');
  const request = jest.spyOn(permissions, 'request').mockResolvedValue('denied');
  await app.press('add-evidence');
  expect(request).not.toHaveBeenCalled();

  await app.press('source-photo');
  await app.press('open-settings');
  expect(request.mock.calls).toEqual([['camera']]);
  await waitFor(() => expect(linking.openedUrls).toEqual(['app-settings:']));
});

it('links the item to the case that the route names', async () => {
  const app = await renderVault();
  pickFile(app, 'order.png', encodeUtf8('image'));
  await app.navigate('AddEvidence', { caseId: 'case-id' });
  await app.press('source-gallery');
  await screen.findByTestId('evidence-saved');
  expect(await app.vault.evidence.list()).toMatchObject([{ caseId: 'case-id' }]);
});

it('lists no case while locked', async () => {
  const app = await renderVault({ isLocked: true });
  await act(() => app.vault.records.save(CASE_RECORD, TEST_CASE));
  await takePhoto(app, 'add-evidence-locked');
  await screen.findByTestId('evidence-title');
  expect(screen.queryByText(TEST_CASE.title)).toBeNull();
});
