import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { encodeUtf8 } from '../../src/crypto/bytes';
import { getVault } from '../../src/vault/get-vault';
import { renderApp } from '../support/render-app';
import { TEST_PIN } from '../vault/screen-helpers';
import {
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

const PREFILL = { officialType: 'police', institution: 'Moroka Police Station', description: DESCRIPTION };

async function openForm(params?: object) {
  const app = await renderApp({ api: createReportsApi(), prepare: createOpenVault });
  await app.navigate('ReportForm', params);
  return { ...app, press: async (testId: string) => app.user.press(await screen.findByTestId(testId)) };
}

it('spec check 10, report validation: a 10-character description is rejected with an error message', async () => {
  const { api, press } = await openForm();
  await press('report-type-police');
  await fireEvent.changeText(screen.getByTestId('report-institution'), 'Moroka Police Station');
  await fireEvent.changeText(screen.getByTestId('report-description'), '0123456789');
  await press('report-review');
  expect(await screen.findByTestId('report-description-error')).toHaveTextContent(/at least 20 characters/);
  expect(screen.queryByTestId('report-send')).toBeNull();
  expect(api.getRequests('POST /reports')).toEqual([]);
});

it('sends a report from a case interaction only after the review, with its date but no time', async () => {
  const { api, press } = await openForm({ prefill: { ...PREFILL, incidentAt: '2020-03-02T22:30:00Z' } });
  await press('report-review');
  expect(await screen.findByTestId('report-content')).toHaveTextContent(/Anonymous.*3 March 2020/);
  expect(screen.getByTestId('report-not-official')).toHaveTextContent(/not an official complaint.*IPID/);
  expect(api.getRequests('POST /reports')).toEqual([]);
  await press('report-send');
  expect(await screen.findByTestId('report-reference')).toHaveTextContent(RECEIPT.reference);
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
  const { runtime, press } = await openForm({ prefill: PREFILL });
  await fireEvent.changeText(screen.getByTestId('report-place'), 'Soweto');
  await press('report-delete');
  await press('report-delete-dialog-confirm');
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
  const { runtime, press } = await openForm({ prefill: PREFILL });
  await press('report-review');
  await screen.findByTestId('report-content');
  await act(() => switchVault(runtime, DURESS_PIN));
  expect(await screen.findByTestId('reports-empty')).toBeOnTheScreen();
});

it('says when a report queued offline will be sent, and lets her stop it', async () => {
  const { adapters, api, press } = await openForm({ prefill: PREFILL });
  await act(() => adapters.platform.network.setOnline(false));
  await press('report-review');
  await press('report-send');
  expect(await screen.findByTestId('report-queued-screen')).toHaveTextContent(/unlocked with your PIN/);
  await press('report-withdraw');
  await press('report-withdraw-dialog-confirm');
  await screen.findByTestId('report-review-screen');
  await act(() => adapters.platform.network.setOnline(true));
  expect(api.getRequests('POST /reports')).toEqual([]);
});

it('shows the reason of a refusal', async () => {
  const { api, press } = await openForm({ prefill: PREFILL });
  api.on('POST /reports', () => ({ status: 422, body: { code: 'incident_in_future' } }));
  await press('report-review');
  await press('report-send');
  expect(await screen.findByTestId('report-refusal')).toHaveTextContent(/cannot be in the future/);
});

it('shows in the list that a reviewer received it', async () => {
  const { api, press, navigate } = await openForm({ prefill: PREFILL });
  await press('report-review');
  await press('report-send');
  await screen.findByTestId('report-reference');
  api.on('POST /reports/status', () => ({ body: { status: 'received', attachments: [] } }));
  await navigate('Reports');
  expect(await screen.findByTestId('report-status-received')).toBeOnTheScreen();
});

it('shares a letter to the chosen body', async () => {
  const { adapters, user, press } = await openForm({ prefill: { ...PREFILL, officialType: 'health' } });
  await press('report-review');
  await press('report-complaint-bodies');
  await user.press(screen.getAllByTestId('complaint-letter')[0]!);
  await waitFor(() =>
    expect(adapters.evidence.sharing.sharedFiles).toMatchObject([{ fileName: 'letter.pdf' }]),
  );
  expect(adapters.evidence.printer.printedHtml[0]).toContain('Health Ombud');
});
