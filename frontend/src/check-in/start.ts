import { createRefresh, startServerRefresh, watchSignOut } from '../alerts/server-refresh';
import { logError } from '../runtime/log-error';
import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { syncCheckInReminders } from './reminders';
import { getCheckInService } from './service';
import { timerCleared } from './slice';

const DEADLINE_CHECK_INTERVAL_MS = 3_000;

export const startCheckIn: StartFeature = (runtime) => {
  const { store, adapters } = runtime;
  const service = getCheckInService(runtime);
  const logFailure = (error: unknown): void => logError('Updating the check-in timer', error);
  const refreshTimer = createRefresh(runtime, 'Refreshing the check-in timer', () => service.refreshTimer());
  let deadlineTimer: ReturnType<typeof setInterval> | undefined;

  const watchDeadline = (): void => {
    clearInterval(deadlineTimer);
    if (!store.getState().checkIn.timer) return;
    deadlineTimer = setInterval(
      () => void service.refreshIfOverdue().catch(logFailure),
      DEADLINE_CHECK_INTERVAL_MS,
    );
  };
  watchDeadline();

  const stopFunctions = [
    () => clearInterval(deadlineTimer),
    startServerRefresh(runtime, refreshTimer),
    adapters.alerts.location.subscribe((fix) => service.receiveTrackedFix(fix).catch(logFailure)),
    // The server ends a timer whose duress alert has arrived from the phone.
    watchStore(
      store,
      ({ alerts, checkIn }) =>
        alerts.items.some(({ id, serverAlert }) => id === checkIn.timer?.id && serverAlert !== null),
      (hasTimerAlert) => hasTimerAlert && refreshTimer(),
    ),
    // The timer keeps running on the server, and a sign-in to the same account shows it again.
    watchSignOut(store, () => store.dispatch(timerCleared())),
    watchStore(
      store,
      (state) => state.checkIn.timer,
      () => {
        watchDeadline();
        syncCheckInReminders(runtime).catch(logFailure);
      },
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
