import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CASE_RECORD } from '../../src/cases/records';
import { EvidencePicker } from '../../src/evidence/components/EvidencePicker';
import type { Runtime } from '../../src/runtime/runtime';
import { getVault } from '../../src/vault/get-vault';
import { renderWithRuntime } from '../support/render-app';
import { createOpenVault, findPlaintext, renderVault, savePhoto, TEST_CASE } from './support';

const ALERT_ID = 'c1b9f4a2-3d5e-4f60-8a71-92b3c4d5e6f7';

async function addItems(runtime: Runtime) {
  await getVault(runtime).records.save(CASE_RECORD, TEST_CASE);
  await savePhoto(runtime, {
    title: 'Door',
    note: 'At the café',
    capturedAt: '2026-01-03T10:00:00.000Z',
    incidentAt: '2026-01-01T22:30:00.000Z',
  });
  await savePhoto(runtime, {
    title: 'Letter',
    type: 'document',
    caseId: TEST_CASE.id,
    capturedAt: '2026-01-02T10:00:00.000Z',
  });
}

async function openItem(title: string) {
  const app = await renderVault({ addItems });
  await app.user.press(await screen.findByText(title));
  return app;
}

function getListedTitles() {
  return screen.queryAllByText(/^(Door|Letter)$/).map(({ props }) => props.children);
}

it('check 3, panic recording saved: the vault lists one audio item with source panic and its timeline', async () => {
  const app = await renderVault({
    async addItems(runtime) {
      const { panicRecordings } = getVault(runtime);
      await panicRecordings.appendChunk({
        alertId: ALERT_ID,
        startedAt: '2026-01-02T19:42:00.000Z',
        sequence: 0,
        muLaw: new Uint8Array(20 * 8000),
      });
      await panicRecordings.finish(ALERT_ID);
    },
  });
  expect(await screen.findByTestId('evidence-row')).toHaveTextContent(/Panic recording21:42/);
  expect(await app.vault.evidence.list()).toMatchObject([{ type: 'audio', source: 'panic' }]);

  const text = JSON.stringify({ events: [{ kind: 'acknowledged', at: '2026-01-02T19:43:00.123456Z' }] });
  await act(() =>
    app.vault.evidence.attachAlertTimeline(ALERT_ID, { text, signature: '', publicKeyPem: '' }),
  );
  await app.press('evidence-row');
  expect(screen.getByTestId('alert-timeline')).toHaveTextContent(
    /Dispatcher acknowledged2 January 2026, 21:43/,
  );
});

describe('the list', () => {
  it('shows the newest capture first, under its date', async () => {
    await renderVault({ addItems });
    expect(await screen.findByTestId('evidence-list')).toHaveTextContent(
      /3 January 2026Door.*2 January 2026Letter/,
    );
  });

  it('filters by type', async () => {
    const { press } = await renderVault({ addItems });
    await press('filter-document');
    expect(getListedTitles()).toEqual(['Letter']);
  });

  it.each([
    ['Incident on 2 January 2026', 'Door'],
    ['Protection order', 'Letter'],
  ])('filters by %s', async (label, expectedTitle) => {
    const { press, user } = await renderVault({ addItems });
    await press('filter-scope');
    await user.press(screen.getByText(label));
    expect(getListedTitles()).toEqual([expectedTitle]);
  });

  it('searches titles and notes, ignoring case, accents and word order', async () => {
    await renderVault({ addItems });
    await fireEvent.changeText(await screen.findByTestId('evidence-search'), ' CAFE  door');
    expect(getListedTitles()).toEqual(['Door']);
  });
});

describe('an item', () => {
  it('is decrypted only while its cover is open', async () => {
    const { press, files } = await openItem('Door');
    expect(findPlaintext(files)).toEqual([]);
    await press('preview-cover');
    expect(findPlaintext(files)).toEqual([(await screen.findByTestId('fake-photo')).props.id]);
    await press('preview-hide');
    await waitFor(() => expect(findPlaintext(files)).toEqual([]));
  });

  it('has a quick exit in the zoomed view, which removes the plaintext', async () => {
    const { press, files } = await openItem('Door');
    for (const testId of ['preview-cover', 'preview-zoom', 'viewer-quick-exit']) await press(testId);
    await waitFor(() => expect(findPlaintext(files)).toEqual([]));
  });

  it('says so if no app can open a document', async () => {
    const { press, adapters } = await openItem('Letter');
    jest.spyOn(adapters.evidence.sharing, 'viewFile').mockRejectedValue(new Error('no activity'));
    await press('preview-cover');
    await press('preview-open');
    expect(await screen.findByTestId('viewer-missing')).toBeOnTheScreen();
  });

  it('passes the integrity check, and fails it after one stored byte changes', async () => {
    const { press, files, vault } = await openItem('Door');
    await press('check-integrity');
    await screen.findByTestId('integrity-passed');
    const [{ id }] = (await vault.evidence.list()) as [{ id: string }];
    const [, ciphertext] = [...files.contents].find(([uri]) => uri.includes(`/files/${id}`))!;
    ciphertext[ciphertext.length - 1]! ^= 1;
    await press('check-integrity');
    expect(await screen.findByTestId('integrity-failed')).toBeOnTheScreen();
  });

  it('shows an edited note and records the edit', async () => {
    const { press } = await openItem('Door');
    await press('evidence-edit');
    await fireEvent.changeText(screen.getByTestId('evidence-note'), 'At home');
    await press('details-save');
    await waitFor(() => expect(screen.getByTestId('fact-note')).toHaveTextContent('At home'));
    expect(screen.getByTestId('evidence-history')).toHaveTextContent(/Added.*Note edited/);
  });

  it('moves to a case', async () => {
    const { press } = await openItem('Door');
    await press('evidence-move');
    await press('case-option');
    await waitFor(() => expect(screen.getByTestId('evidence-move')).toHaveTextContent(/Protection order/));
  });

  it('keeps the screen on only while its export is prepared', async () => {
    const { press, adapters } = await openItem('Door');
    const { printer } = adapters.evidence;
    const { printToFile } = printer;
    const { promise: printDelay, resolve: resumePrint } = Promise.withResolvers<void>();
    printer.printToFile = (html) => printDelay.then(() => printToFile(html));
    for (const testId of ['export-item', 'export-create']) await press(testId);
    expect(screen.getByTestId('fake-wake-lock')).toBeOnTheScreen();

    await act(() => resumePrint());
    await screen.findByTestId('export-share');

    expect(screen.queryByTestId('fake-wake-lock')).toBeNull();
  });

  it('records an export and leaves no plaintext but the shared file', async () => {
    const { press, files, adapters } = await openItem('Door');
    for (const testId of ['export-item', 'export-create', 'export-share']) await press(testId);
    await waitFor(() => expect(screen.getByTestId('evidence-history')).toHaveTextContent(/Exported/));
    await waitFor(() => expect(screen.queryByTestId('export-share')).toBeNull());
    expect(findPlaintext(files)).toEqual([expect.stringMatching(/nawe-package\.zip$/)]);
    expect(adapters.evidence.sharing.sharedFiles).toMatchObject([{ fileName: 'nawe-package.zip' }]);
  });
});

it('shows nothing in the evidence picker while locked', async () => {
  const { runtime } = await renderWithRuntime(
    <EvidencePicker isVisible title="Attach" selectedIds={[]} onConfirm={jest.fn()} onClose={jest.fn()} />,
    {
      prepare: (preparedRuntime) => createOpenVault(preparedRuntime).then(() => addItems(preparedRuntime)),
    },
  );
  expect(await screen.findAllByTestId('evidence-option')).toHaveLength(2);
  await act(() => getVault(runtime).lock());
  expect(screen.queryByTestId('evidence-picker')).toBeNull();
});
