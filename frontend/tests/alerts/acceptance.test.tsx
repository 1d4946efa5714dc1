import { act, screen } from '@testing-library/react-native';

import { concatBytes } from '../../src/crypto/bytes';
import {
  advanceTime,
  getAlerts,
  holdControl,
  PIN,
  pressControl,
  renderHome,
  renderOpenAlert,
} from './screen-support';
import { LERATO, setOnline, setUpAlertTests, SIPHO } from './support';

setUpAlertTests();

const WAV_HEADER_BYTES = 44;
const WAV_BYTES_PER_SECOND = 16_000;

it('check 1, early release: a 3 s hold creates no alert and resets the ring', async () => {
  const { runtime, server } = await renderHome();
  await holdControl('panic-button', 3_000);
  await advanceTime(10_000);
  expect(getAlerts(runtime)).toEqual([]);
  expect(server.getReceivedEvents('alert.start')).toEqual([]);
  expect(screen.getByTestId('panic-button')).toHaveTextContent(/Hold for 5 s/);
});

it('check 2, full activation: a 5 s hold makes an active alert and counts down from 20 s', async () => {
  const { server } = await renderOpenAlert();
  expect(server.getLatestAlert()).toMatchObject({
    state: 'active',
    contacts: [{ name: 'Lerato' }, { name: 'Sipho' }],
  });
  expect(screen.getByTestId('alert-active')).toBeOnTheScreen();
  expect(screen.getByTestId('recording-countdown')).toHaveTextContent('20');
  await advanceTime(8_000);
  expect(screen.getByTestId('recording-countdown')).toHaveTextContent('12');
});

it('check 3, panic recording saved: the locked vault gains one item that decrypts to exactly 20 s', async () => {
  const { vault } = await renderOpenAlert();
  await advanceTime(20_000);
  await screen.findByText('Recording saved in your vault');
  await act(() => vault.unlock(PIN));

  const items = await act(() => vault.evidence.list());
  expect(items).toEqual([expect.objectContaining({ type: 'audio', source: 'panic' })]);
  const segments: Uint8Array[] = [];
  for await (const segment of vault.evidence.readSegments(items[0]!.id)) segments.push(segment);
  expect((concatBytes(segments).length - WAV_HEADER_BYTES) / WAV_BYTES_PER_SECOND).toBe(20);
});

it('check 4, cancel window: a cancel within 10 s needs no PIN and cancels the alert', async () => {
  const { server } = await renderOpenAlert();
  await advanceTime(9_000);
  await pressControl('cancel-alert');
  expect(server.getLatestAlert().state).toBe('cancelled');
  expect(screen.getByTestId('ending-contacts')).toHaveTextContent(/false alarm/);
});

it('check 5, offline panic: an SMS with the coordinates is composed and the audio stays local', async () => {
  const { adapters, runtime, vault, smsComposer } = await renderHome();
  await act(() => setOnline(adapters, false));
  await holdControl('panic-button', 5_000);
  expect(smsComposer.drafts).toEqual([
    { recipients: [LERATO.phone, SIPHO.phone], body: expect.stringContaining('?q=-26.20410,28.04730') },
  ]);
  await advanceTime(20_000);
  await screen.findByText('Recording saved in your vault');
  expect(vault.backup.getState(getAlerts(runtime)[0]!.id)?.syncState).toBe('local');
});
