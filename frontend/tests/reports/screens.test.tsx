import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { encodeUtf8 } from '../../src/crypto/bytes';
import { getVault } from '../../src/vault/get-vault';
import { createOpenVault, DURESS_PIN } from '../support/open-vault';
import { renderApp } from '../support/render-app';
import { TEST_PIN } from '../vault/screen-helpers';
import {
  createReportsApi,
  DESCRIPTION,
  getReports,
  RECEIPT,
  saveEvidence,
  saveReport,
  switchVault,
} from './support';

const PREFILL = { officialType: 'police', institution: 'Moroka Police Station', description: DESCRIPTION };

async function openForm(params?: object) {
  const app = await renderApp({ api: createReportsApi(), prepare: createOpenVault });
  await app.navigate('ReportForm', params);
  return {
    ...app,
    pressByTestId: async (testId: string) => app.user.press(await screen.findByTestId(testId)),
  };
}

it('spec check 10, report validation: a 10-character description is rejected with an error message', async () => {
  const { api, pressByTestId } = await openForm();
  await pressByTestId('report-type-police');
  await fireEvent.changeText(screen.getByTestId('report-institution'), 'Moroka Police Station');
  await fireEvent.changeText(screen.getByTestId('report-description'), '0123456789');
  await pressByTestId('report-review');
  expect(await screen.findByTestId('report-description-error')).toHaveTextContent(/at least 20 characters/);
  expect(screen.queryByTestId('report-send')).toBeNull();
  expect(api.getRequests('POST /reports')).toEqual([]);
});

it('shows the review before it sends anything', async () => {
  const { api, pressByTestId } = await openForm({ prefill: PREFILL });
  await pressByTestId('report-review');
  expect(await screen.findByTestId('report-content')).toHaveTextContent(/Anonymous.*Moroka Police Station/);
  expect(api.getRequests('POST /reports')).toEqual([]);
});

it('names the bodies that take an official complaint', async () => {
  const { pressByTestId } = await openForm({ prefill: PREFILL });
  await pressByTestId('report-review');
  expect(await screen.findByTestId('report-not-official')).toHaveTextContent(
    /not an official complaint.*IPID/,
  );
});

it('shows the reference of a sent report', async () => {
  const { pressByTestId } = await openForm({ prefill: PREFILL });
  await pressByTestId('report-review');
  await pressByTestId('report-send');
  expect(await screen.findByTestId('report-reference')).toHaveTextContent(RECEIPT.reference);
});

it('sends the date of a prefilled incident without its time', async () => {
  const { api, pressByTestId } = await openForm({
    prefill: { ...PREFILL, incidentAt: '2020-03-02T22:30:00Z' },
  });
  await pressByTestId('report-review');
  await pressByTestId('report-send');
  await screen.findByTestId('report-reference');
  expect(api.getRequests('POST /reports')[0]?.body.incidentAt).toBe('2020-03-02T22:00:00.000Z');
});

it('shows her name and number in the review of a named report', async () => {
  const { runtime, navigate } = await openForm();
  const { id } = await act(() =>
    saveReport(runtime, { status: 'draft', refusalCode: null, anonymous: false }),
  );
  await navigate('Report', { reportId: id });
  expect(screen.getByTestId('report-content')).toHaveTextContent(/Thandi, 082 555 0147/);
});

it('says what a file other than an image may reveal', async () => {
  const { runtime, navigate } = await openForm();
  const evidenceId = await act(() => saveEvidence(runtime, 'audio', 'audio/mp4', encodeUtf8('audio')));
  const { id } = await act(() =>
    saveReport(runtime, { status: 'draft', refusalCode: null, evidenceIds: [evidenceId] }),
  );
  await navigate('Report', { reportId: id });
  expect(screen.getByTestId('report-attachment')).toHaveTextContent(/may reveal your voice/);
});

it('keeps what she typed just before a lock', async () => {
  const { runtime } = await openForm();
  await fireEvent.changeText(screen.getByTestId('report-description'), 'Half a sentence');
  await act(() => getVault(runtime).lock());
  await act(() => switchVault(runtime, TEST_PIN));
  expect(await screen.findByTestId('report-description')).toHaveDisplayValue('Half a sentence');
});

it('stores no draft for an untouched form', async () => {
  const { runtime, goBack } = await openForm();
  await goBack();
  await act(() => switchVault(runtime, TEST_PIN));
  expect(getReports(runtime)).toEqual([]);
});

it('does not save a deleted draft again', async () => {
  const { runtime, pressByTestId } = await openForm({ prefill: PREFILL });
  await fireEvent.changeText(screen.getByTestId('report-place'), 'Soweto');
  await pressByTestId('report-delete');
  await pressByTestId('report-delete-dialog-confirm');
  await waitFor(() => expect(screen.queryByTestId('report-form')).toBeNull());
  await act(() => switchVault(runtime, TEST_PIN));
  expect(getReports(runtime)).toEqual([]);
});

it('shows an empty form when the decoy opens over a prefilled one', async () => {
  const { runtime } = await openForm({ prefill: PREFILL });
  await screen.findByTestId('report-delete');
  await act(() => switchVault(runtime, DURESS_PIN));
  expect(await screen.findByTestId('report-description')).toHaveDisplayValue('');
  expect(getReports(runtime)).toEqual([]);
});

it('shows an empty list when the decoy opens over a report', async () => {
  const { runtime, pressByTestId } = await openForm({ prefill: PREFILL });
  await pressByTestId('report-review');
  await screen.findByTestId('report-content');
  await act(() => switchVault(runtime, DURESS_PIN));
  expect(await screen.findByTestId('reports-empty')).toBeOnTheScreen();
});

it('does not send a report that was withdrawn while offline', async () => {
  const { adapters, api, pressByTestId } = await openForm({ prefill: PREFILL });
  await act(() => adapters.platform.network.setOnline(false));
  await pressByTestId('report-review');
  await pressByTestId('report-send');
  await pressByTestId('report-withdraw');
  await pressByTestId('report-withdraw-dialog-confirm');
  await screen.findByTestId('report-review-screen');
  await act(() => adapters.platform.network.setOnline(true));
  expect(api.getRequests('POST /reports')).toEqual([]);
});

it('shows the reason of a refusal', async () => {
  const { api, pressByTestId } = await openForm({ prefill: PREFILL });
  api.on('POST /reports', () => ({ status: 422, body: { code: 'incident_in_future' } }));
  await pressByTestId('report-review');
  await pressByTestId('report-send');
  expect(await screen.findByTestId('report-refusal')).toHaveTextContent(/cannot be in the future/);
});

it('shows in the list that a reviewer received it', async () => {
  const { api, pressByTestId, navigate } = await openForm({ prefill: PREFILL });
  await pressByTestId('report-review');
  await pressByTestId('report-send');
  await screen.findByTestId('report-reference');
  api.on('POST /reports/status', () => ({ body: { status: 'received', attachments: [] } }));
  await navigate('Reports');
  expect(await screen.findByTestId('report-status-received')).toBeOnTheScreen();
});

it('shares a letter to the chosen body', async () => {
  const { adapters, user, pressByTestId } = await openForm({
    prefill: { ...PREFILL, officialType: 'health' },
  });
  await pressByTestId('report-review');
  await pressByTestId('report-complaint-bodies');
  await user.press(screen.getAllByTestId('complaint-letter')[0]!);
  await waitFor(() =>
    expect(adapters.evidence.sharing.sharedFiles).toMatchObject([{ fileName: 'letter.pdf' }]),
  );
  expect(adapters.evidence.printer.printedHtml[0]).toContain('Health Ombud');
});
