import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  DURESS_PIN,
  enterPin,
  getAlerts,
  holdControl,
  PIN,
  pressControl,
  renderHome,
} from './screen-support';
import { LERATO, setUpAlertTests } from './support';

setUpAlertTests();

async function renderPracticeAlert() {
  const context = await renderHome();
  await pressControl('open-practice');
  await holdControl('practice-button', 5_000);
  return context;
}

it('uses no network, sensor or stored alert', async () => {
  const { runtime, api, server, location, microphone } = await renderPracticeAlert();
  await advanceTime(15_000);
  expect(screen.getByTestId('alert-responder-sent')).toBeOnTheScreen();
  expect([getAlerts(runtime), server.receivedEvents, api.getRequests('POST /alerts')]).toEqual([[], [], []]);
  expect([location.requestCount, microphone.isCapturing]).toEqual([0, false]);
});

it('says that nobody is coming, and shows no real name', async () => {
  await renderPracticeAlert();
  await advanceTime(15_000);
  expect(screen.getByTestId('practice-banner')).toHaveTextContent(/nobody is coming/);
  expect(screen.getByTestId('alert-contacts')).toHaveTextContent(/Contact 1, Contact 2/);
});

it("simulates I'm safe with the PIN", async () => {
  await renderPracticeAlert();
  await pressControl('declare-safe');
  await enterPin(PIN);
  expect(await screen.findByTestId('practice-done-screen')).toBeOnTheScreen();
});

it('does not block a real alert', async () => {
  const { server } = await renderPracticeAlert();
  await pressControl('practice-real-help');
  await holdControl('panic-button', 5_000);
  expect(server.getLatestAlert().state).toBe('active');
});

describe('practice messages', () => {
  it('show the reason for a refusal', async () => {
    const { api, vault, navigate } = await renderHome();
    api.on('POST /alerts/practice-messages', () => ({
      status: 429,
      body: { code: 'practice_limit_reached' },
    }));
    await act(() => vault.unlock(PIN));
    await navigate('PracticeMessages');
    await pressControl('send-practice-message-0');
    expect(await screen.findByText(/Real alerts still work/)).toBeOnTheScreen();
  });

  it('show no real contact after a duress unlock', async () => {
    const { vault, navigate } = await renderHome();
    await act(() => vault.unlock(DURESS_PIN));
    await navigate('PracticeMessages');
    expect(await screen.findByTestId('practice-messages-screen')).not.toHaveTextContent(
      new RegExp(LERATO.name),
    );
  });
});
