import { useLayoutEffect, type ReactElement } from 'react';

import { usePanicHold } from '../../src/alerts/use-panic-hold';
import { calculatorDismissed } from '../../src/quick-exit/slice';
import { useRuntime, useService } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { useAppDispatch, useAppSelector } from '../../src/store/hooks';
import { getVault } from '../../src/vault/get-vault';
import { Calculator } from './Calculator';

const MAX_TAP_DURATION_MS = 1_000;

export function CalculatorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const vault = useService(getVault);
  const { startHold, cancelHold } = usePanicHold({ preparationDelayMs: MAX_TAP_DURATION_MS });

  const { session } = useRuntime();
  // Before the account and the PIN exist, an alert could be neither delivered nor ended.
  const canRaiseAlert =
    useAppSelector((state) => state.onboarding.step !== 'vault') && session.getToken() !== null;

  useLayoutEffect(() => vault.lock(), [vault]);

  // A wrong PIN, a lockout and a failure all look like an ordinary calculation.
  const unlockWithPin = (pin: string): void => {
    vault.unlock(pin).then(
      ({ outcome }) => {
        if (outcome === 'correct' || outcome === 'duress') dispatch(calculatorDismissed());
      },
      (error: unknown) => logError('Unlocking from the calculator', error),
    );
  };

  return (
    <Calculator
      onPinEntered={unlockWithPin}
      onDisplayHeld={() => dispatch(calculatorDismissed())}
      onEqualsPressIn={canRaiseAlert ? startHold : undefined}
      onEqualsPressOut={cancelHold}
    />
  );
}
