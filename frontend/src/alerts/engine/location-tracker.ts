import type { LocationFix, TrackingMode } from '../../adapters/alerts';
import { logError } from '../../runtime/log-error';
import { isValidFix } from '../ping-queue';
import { alertActions } from '../slice';
import type { AlertEngineDependencies } from './dependencies';

const RETRY_INTERVAL_MS = 5_000;

/** Runs the location service in the requested mode, and puts its fixes in the store. */
export class LocationTracker {
  /** Null until the first call, because the service can outlive the previous process. */
  private mode: TrackingMode | 'off' | null = null;
  private pendingTransition = Promise.resolve();
  /** Monotonic time at which a failed start is tried again. */
  private retryAtMs = Infinity;
  private preparedFix: LocationFix | null = null;

  constructor(private readonly dependencies: AlertEngineDependencies) {}

  /** Requests the cached fix and a fresh one without waiting for either. */
  requestFixes(): void {
    const { location } = this.dependencies.adapters;
    for (const request of [location.getLastKnownFix(), location.getCurrentFix()]) {
      request
        .then((fix) => fix && this.receiveFix(fix))
        .catch((error: unknown) => logError('Requesting a location fix', error));
    }
  }

  /** Gives a new alert the newest fix that arrived before it. */
  applyPreparedFix(): void {
    if (this.preparedFix) this.receiveFix(this.preparedFix);
  }

  receiveFix(fix: LocationFix): void {
    if (!isValidFix(fix)) return;
    const { store, clock } = this.dependencies;
    const wallTimeMs = clock.getWallTimeMs();
    const preparedAtMs = this.preparedFix?.timestampMs ?? -Infinity;
    if (fix.timestampMs >= preparedAtMs || preparedAtMs > wallTimeMs) this.preparedFix = fix;
    store.dispatch(alertActions.fixReceived({ fix, wallTimeMs }));
  }

  /** Also retries a failed start: switching location on in the notification shade sends no event. */
  setMode(mode: TrackingMode | 'off'): void {
    const { clock, appState } = this.dependencies;
    const isRetryDue = clock.getMonotonicTimeMs() >= this.retryAtMs && appState.getStatus() === 'active';
    if (mode === this.mode && !isRetryDue) return;
    this.mode = mode;
    this.enqueueTransition();
  }

  /** Starts the service again: it may have been refused, or stopped by the system. */
  restartTracking(): void {
    if (this.mode !== 'off') this.enqueueTransition();
  }

  waitForTransition(): Promise<void> {
    return this.pendingTransition;
  }

  private enqueueTransition(): void {
    this.retryAtMs = Infinity;
    this.pendingTransition = this.pendingTransition.then(() => this.applyTracking());
  }

  private async applyTracking(): Promise<void> {
    const { adapters, clock, store } = this.dependencies;
    const mode = this.mode ?? 'off';
    let isAvailable = true;
    try {
      if (mode === 'off') await adapters.location.stopTracking();
      else await adapters.location.startTracking(mode, this.dependencies.getServiceNotification());
    } catch (error) {
      isAvailable = mode === 'off';
      logError('Switching location tracking', error);
    }
    this.retryAtMs = isAvailable ? Infinity : clock.getMonotonicTimeMs() + RETRY_INTERVAL_MS;
    store.dispatch(alertActions.locationAvailabilityChanged(isAvailable));
  }
}
