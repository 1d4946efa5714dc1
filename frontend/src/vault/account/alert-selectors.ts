import { selectHasOpenAlert } from '../../alerts/selectors';
import type { RootState } from '../../store/store';

/** An open alert or a running check-in timer belongs to the current account. */
export function selectCanSwitchAccount(state: RootState): boolean {
  return !selectHasOpenAlert(state) && state.checkIn.timer === null;
}
