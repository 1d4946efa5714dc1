import { act, screen, waitFor } from '@testing-library/react-native';

import { LockScreen } from '../../app/lock/LockScreen';
import { NewPinForm } from '../../app/lock/NewPinForm';
import { RecoveryCodeFlow } from '../../app/lock/RecoveryCodeFlow';
import { timerConfirmed } from '../../src/check-in/slice';
import { getVault } from '../../src/vault/get-vault';
import { LOCKOUT_DURATION_MS } from '../../src/vault/lock/attempt-counter';
import { renderApp, renderWithRuntime } from '../support/render-app';
import { createLockedVault, enterPin, TEST_PIN } from './screen-helpers';

it('spec check 6, vault lockout: 5 wrong PINs keep the vault locked for 5 minutes', async () => {
  const { user, runtime, adapters, navigate } = await renderApp({ prepare: createLockedVault });
  let monotonicTimeMs = 0;
  jest.spyOn(adapters.platform.clock, 'getMonotonicTimeMs').mockImplementation(() => monotonicTimeMs);
  await navigate('RecoveryCode');
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(user, '000000');
  expect(await screen.findByTestId('pin-lockout-countdown')).toHaveTextContent('5:00');

  monotonicTimeMs = LOCKOUT_DURATION_MS - 1000;
  await waitFor(() => expect(screen.getByTestId('pin-lockout-countdown')).toHaveTextContent('0:01'));
  expect(await getVault(runtime).unlock(TEST_PIN)).toMatchObject({ outcome: 'locked-out' });

  monotonicTimeMs = LOCKOUT_DURATION_MS;
  await enterPin(user, TEST_PIN);
  expect(await screen.findByTestId('recovery-code-screen')).toBeOnTheScreen();
});

it('says how many tries are left', async () => {
  const { user } = await renderWithRuntime(<LockScreen />, { prepare: createLockedVault });
  await enterPin(user, '000000');
  expect(await screen.findByTestId('pin-error')).toHaveTextContent(/4 tries left/);
});

it('shows the lock instead of a gated screen after the app was in the background', async () => {
  const { user, adapters, navigate } = await renderApp({ prepare: createLockedVault });
  await navigate('RecoveryCode');
  await enterPin(user, TEST_PIN);
  await screen.findByTestId('recovery-code');
  await act(() => adapters.platform.appState.setStatus('background'));
  expect(screen.queryByTestId('recovery-code')).toBeNull();
  expect(screen.getByTestId('lock-screen')).toBeOnTheScreen();
});

it('starts a new PIN again if the two entries differ', async () => {
  const onSubmit = jest.fn();
  const { user } = await renderWithRuntime(<NewPinForm onSubmit={onSubmit} />);
  await enterPin(user, '482916');
  await enterPin(user, '482917');
  expect(screen.getByTestId('pin-error')).toHaveTextContent(/were different/);
  expect(onSubmit).not.toHaveBeenCalled();
});

it('confirms the recovery code only when its end is typed back', async () => {
  const { user, runtime } = await renderWithRuntime(<RecoveryCodeFlow onDone={jest.fn()} />, {
    async prepare(preparedRuntime) {
      await createLockedVault(preparedRuntime);
      await getVault(preparedRuntime).unlock(TEST_PIN);
    },
  });
  const vault = getVault(runtime);
  await user.press(screen.getByTestId('recovery-code-saved'));
  await user.press(screen.getByTestId('recovery-code-confirm'));
  await screen.findByText(/does not match/);
  expect(vault.state.get().isRecoveryCodeConfirmed).toBe(false);

  await user.paste(
    screen.getByTestId('recovery-code-ending'),
    vault.credentials.getRecoveryCode().slice(-8).toLowerCase(),
  );
  await user.press(screen.getByTestId('recovery-code-confirm'));
  await waitFor(() => expect(vault.state.get().isRecoveryCodeConfirmed).toBe(true));
});

it('refuses a new vault during a check-in timer', async () => {
  const { runtime, navigate } = await renderApp({ prepare: createLockedVault });
  await act(() =>
    runtime.store.dispatch(
      timerConfirmed({ id: 'timer', startedAtMs: Date.now(), deadlineAtMs: Date.now() + 3_600_000 }),
    ),
  );
  await navigate('NewVault');
  expect(await screen.findByTestId('switch-unavailable-screen')).toHaveTextContent(
    /check-in timer is running/,
  );
});
