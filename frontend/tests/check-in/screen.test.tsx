import { act, screen } from '@testing-library/react-native';

import type { CheckIn } from '../../src/api/generated';
import { timerConfirmed } from '../../src/check-in/slice';
import { advanceTime, DURESS_PIN, enterPin, PIN, pressControl, renderHome } from '../alerts/screen-support';
import { setUpAlertTests } from '../alerts/support';

setUpAlertTests();

const TIMER_ID = '00000000-0000-4000-8000-00000000000a';
const DURATION_MS = 60_000;

function createResponse(state: CheckIn['state'], alertId: string | null) {
  const now = new Date().toISOString();
  return { body: { id: TIMER_ID, state, alertId, note: '', deadlineAt: now, serverTime: now } };
}

async function renderRunningTimer() {
  const context = await renderHome();
  const timer = { id: TIMER_ID, startedAtMs: Date.now(), deadlineAtMs: Date.now() + DURATION_MS };
  await act(() => context.runtime.store.dispatch(timerConfirmed(timer)));
  await pressControl('open-check-in');
  return context;
}

it.each([PIN, DURESS_PIN])('shows the same ending and Home for pin=%s', async (pin) => {
  const { api } = await renderRunningTimer();
  api.on('POST /check-ins/:id/end', ({ body }) => createResponse('ended', body.isDuress ? TIMER_ID : null));
  await pressControl('end-check-in');
  await enterPin(pin);
  expect(await screen.findByTestId('check-in-ended-screen')).toHaveTextContent(/Timer ended/);
  await pressControl('check-in-done');
  expect(screen.getByTestId('panic-button')).toBeOnTheScreen();
});

it('says that the timer has not changed when the end fails', async () => {
  const { api } = await renderRunningTimer();
  api.on('POST /check-ins/:id/end', () => 'network-error');
  await pressControl('end-check-in');
  await enterPin(PIN);
  expect(await screen.findByTestId('check-in-error')).toHaveTextContent(/has not changed/);
});

it('moves to the alert when the timer expires', async () => {
  const { api } = await renderRunningTimer();
  api.on('GET /check-ins/current', () => createResponse('expired', TIMER_ID));
  await advanceTime(DURATION_MS + 3_000);
  expect(await screen.findByTestId('panic-active-screen')).toBeOnTheScreen();
});
