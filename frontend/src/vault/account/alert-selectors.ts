import { isVisiblyOpen } from '../../alerts/state';
import type { RootState } from '../../store/store';

/**
 * An open alert or a running check-in timer belongs to the current account. A refusal would
 * disclose a hidden alert, so that one continues on its own session instead.
 */
export function selectSwitchRefusalReason(state: RootState): 'alert' | 'timer' | null {
  if (state.alerts.items.some(isVisiblyOpen)) return 'alert';
  return state.checkIn.timer === null ? null : 'timer';
}
