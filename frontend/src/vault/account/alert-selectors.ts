import { isOpen } from '../../alerts/state';
import type { RootState } from '../../store/store';

/** Includes an alert that the duress PIN has hidden. */
export function selectHasOpenAlert(state: RootState): boolean {
  return state.alerts.items.some(isOpen);
}

/** An open alert or a running check-in timer belongs to the current account. */
export function selectCanSwitchAccount(state: RootState): boolean {
  return !selectHasOpenAlert(state);
}
