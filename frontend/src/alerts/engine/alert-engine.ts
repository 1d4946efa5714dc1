import type { LocationFix } from '../../adapters/alerts';
import { logError } from '../../runtime/log-error';
import { FALLBACK_DELAY_MS } from '../constants';
import { alertActions } from '../slice';
import {
  hasServerEnded,
  isHiddenInSession,
  isOpen,
  isVisiblyOpen,
  needsServer,
  type AlertOrigin,
  type AlertsState,
} from '../state';
import { AudioQueue } from './audio-queue';
import type { AlertEngineDependencies } from './dependencies';
import { LocationTracker } from './location-tracker';
import { Recording } from './recording';
import { SmsFallback } from './sms-fallback';
import { Uplink } from './uplink';

const UPDATE_INTERVAL_MS = 500;
/** The calculator confirms nothing, so she may hold `=` several times for one emergency. */
const REPEATED_HOLD_WINDOW_MS = 60_000;

/**
 * Keeps the socket, location service, microphone and SMS fallback synchronized with the alerts in the
 * store. `requestUpdate` runs on a timer and on every event, because timers stop in the background.
 */
export class AlertEngine {
  private readonly uplink: Uplink;
  private readonly locationTracker: LocationTracker;
  private readonly audioQueue: AudioQueue;
  private readonly smsFallback: SmsFallback;
  private readonly recordings = new Map<string, Recording>();
  private microphoneStart = Promise.resolve();
  private updateTimer: ReturnType<typeof setInterval> | null = null;
  private batteryLevel: number | null = null;
  private unconfirmedTimerAlertId: string | undefined;
  private isRunning = false;
  private isPreparing = false;
  private isUpdating = false;
  private hasPendingUpdate = false;

  constructor(private readonly dependencies: AlertEngineDependencies) {
    this.locationTracker = new LocationTracker(dependencies);
    this.audioQueue = new AudioQueue(dependencies.audioStorage);
    this.smsFallback = new SmsFallback(dependencies, async () => {
      await this.locationTracker.waitForTransition();
      await this.microphoneStart;
    });
    this.uplink = new Uplink(dependencies, {
      getBatteryLevel: () => this.batteryLevel,
      getChunkSamples: (alertId, sequenceNumber) => this.audioQueue.getSamples(alertId, sequenceNumber),
      onChange: () => this.requestUpdate(),
    });
  }

  /** Resumes the stored alerts. The returned function stops the engine but ends no alert. */
  start(): () => void {
    const { store, network, appState, adapters, clock } = this.dependencies;
    const storedChunkNumbers = this.audioQueue.restoreChunks();
    store.dispatch(alertActions.processStarted({ storedChunkNumbers, wallTimeMs: clock.getWallTimeMs() }));
    const unsubscribeFunctions = [
      store.subscribe(() => this.requestUpdate()),
      adapters.location.subscribe((fix) => this.receiveTrackedFix(fix)),
      network.subscribe(() => this.retryNow()),
      appState.subscribe((status) => {
        if (status !== 'active') return;
        this.locationTracker.restartTracking();
        this.retryNow();
      }),
    ];
    this.isRunning = true;
    this.requestUpdate();

    return () => {
      this.isRunning = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.setUpdateTimer(false);
      this.uplink.disconnect();
      this.recordings.forEach((recording) => recording.stopCapture());
    };
  }

  /** Opens the socket and requests a fix while the button is held. No alert exists yet. */
  beginPreparation(): void {
    this.isPreparing = true;
    this.requestDeviceState();
    this.retryNow();
  }

  cancelPreparation(): void {
    this.isPreparing = false;
    this.requestUpdate();
  }

  /** Sends the start synchronously if the socket is open. Nothing is awaited before it. */
  raiseAlert(): void {
    const activatedAtMonotonicMs = this.dependencies.clock.getMonotonicTimeMs();
    const sessionToken = this.dependencies.getSessionToken();
    const isRepeatedHold = this.getState().items.some(
      (alert) =>
        isVisiblyOpen(alert) &&
        alert.sessionToken === sessionToken &&
        activatedAtMonotonicMs - (alert.activatedAtMonotonicMs ?? -Infinity) < REPEATED_HOLD_WINDOW_MS,
    );
    if (isRepeatedHold) return this.cancelPreparation();
    this.openAlert({ ...this.createOrigin(), activatedAtMonotonicMs }, { shouldRecord: true });
  }

  /** Raises a hidden duress alert, unless one is open. With `alertId`, it merges with that server alert. */
  raiseSilentAlert(alertId?: string): void {
    const sessionToken = this.dependencies.getSessionToken();
    if (!alertId && this.getState().items.some((alert) => isHiddenInSession(alert, sessionToken))) return;
    const hasTimerId = alertId !== undefined;
    this.openAlert({ ...this.createOrigin(alertId), isDuress: true, hasTimerId }, { shouldRecord: true });
  }

  /** Shows an alert that the server raised, and sends it this phone's location. */
  joinAlert(alertId: string, startedAtMs: number): void {
    this.openAlert({ ...this.createOrigin(alertId), startedAtMs }, { shouldRecord: false });
  }

  /** Does nothing once the cancel window has closed. */
  cancelAlert(alertId: string): void {
    const monotonicTimeMs = this.dependencies.clock.getMonotonicTimeMs();
    this.dependencies.store.dispatch(alertActions.alertCancelled({ alertId, monotonicTimeMs }));
    void this.persistState();
  }

  /** "I'm safe". The caller has verified the PIN, and passes which PIN it was. */
  declareSafety({ isDuress }: { isDuress: boolean }): void {
    const sessionToken = this.dependencies.getSessionToken();
    this.dependencies.store.dispatch(alertActions.safetyDeclared({ isDuress, sessionToken }));
    void this.persistState();
  }

  /** Call after the location permission is granted during an alert. */
  restartTracking(): void {
    this.locationTracker.restartTracking();
  }

  private getState(): AlertsState {
    return this.dependencies.store.getState().alerts;
  }

  private createOrigin(id = this.dependencies.createAlertId()): AlertOrigin {
    const startedAtMs = this.dependencies.clock.getWallTimeMs();
    const sessionToken = this.dependencies.getSessionToken() ?? '';
    const contacts = this.dependencies.getContacts();
    return {
      id,
      sessionToken,
      contacts,
      earlierAccounts: this.dependencies.getEarlierAccounts(),
      isCovert: this.dependencies.isCalculatorShown(),
      startedAtMs,
      activatedAtMonotonicMs: null,
      isDuress: false,
    };
  }

  private openAlert(origin: AlertOrigin, { shouldRecord }: { shouldRecord: boolean }): void {
    // Without an account there is no control room or contact to alert, and no PIN to end it.
    if (origin.sessionToken === '') return this.cancelPreparation();
    if (this.getState().items.some(({ id }) => id === origin.id)) return;
    this.batchUpdates(() => {
      if (!this.isPreparing) this.requestDeviceState();
      this.isPreparing = false;
      this.uplink.retryNow();
      this.dependencies.store.dispatch(alertActions.alertRaised(origin));
      this.locationTracker.applyPreparedFix();
    });
    if (shouldRecord) this.startRecording(origin);
    void this.persistState();
  }

  private retryNow(): void {
    this.uplink.retryNow();
    this.requestUpdate();
  }

  /** Never rejects: a full disk must not end the location task before its ping is sent. */
  private persistState(): Promise<void> {
    return this.dependencies.flushStore().catch((error: unknown) => logError('Saving an alert', error));
  }

  private requestDeviceState(): void {
    this.locationTracker.requestFixes();
    this.refreshBatteryLevel();
  }

  private refreshBatteryLevel(): void {
    this.dependencies.adapters.battery
      .getLevel()
      .then((level) => (this.batteryLevel = level))
      .catch((error: unknown) => logError('Reading the battery level', error));
  }

  /** The location task awaits this, which keeps a background process running until it is sent. */
  private async receiveTrackedFix(fix: LocationFix): Promise<void> {
    this.locationTracker.receiveFix(fix);
    this.refreshBatteryLevel();
    this.requestUpdate();
    await Promise.all([this.persistState(), this.uplink.waitForHttpRequests()]);
  }

  private startRecording(origin: AlertOrigin): void {
    this.recordings.forEach((recording) => recording.finishRecording());
    const recording = new Recording(this.dependencies, origin, {
      onChunk: ({ sequenceNumber, samples }) => {
        const chunkId = { alertId: origin.id, sequenceNumber };
        this.audioQueue.addChunk({ ...chunkId, samples });
        this.dependencies.store.dispatch(alertActions.chunkRecorded(chunkId));
      },
      onBuffer: () => this.requestUpdate(),
    });
    this.recordings.set(origin.id, recording);
    this.microphoneStart = recording.startCapture();
  }

  private requestUpdate(): void {
    this.batchUpdates(() => undefined);
  }

  /** Runs `change`, then updates until nothing changes. Nested calls join the outer one. */
  private batchUpdates(change: () => void): void {
    this.hasPendingUpdate = true;
    if (this.isUpdating) return change();
    this.isUpdating = true;
    try {
      change();
      while (this.hasPendingUpdate && this.isRunning) {
        this.hasPendingUpdate = false;
        this.applyState();
      }
    } finally {
      this.isUpdating = false;
    }
  }

  private applyState(): void {
    this.replaceClosedTimerAlert();
    this.uplink.deliverEvents({ isPreparing: this.isPreparing });
    const { items } = this.getState();
    const idleTrackingMode = this.dependencies.isCheckInRunning() ? 'low-power' : 'off';
    this.locationTracker.setMode(items.some(isOpen) ? 'precise' : idleTrackingMode);
    this.setUpdateTimer(this.isPreparing || items.some(needsServer));
    this.updateRecordings();
    this.audioQueue.removeSettledChunks(this.getState().items);
    this.updateLinkStatus();
    this.smsFallback.openComposerIfDue();
  }

  /** The server ignores a start for a closed alert, so a duress alert then needs a new id. */
  private replaceClosedTimerAlert(): void {
    const { items } = this.getState();
    const previousId = this.unconfirmedTimerAlertId;
    this.unconfirmedTimerAlertId = items.find(
      (alert) => alert.hasTimerId && isOpen(alert) && alert.serverAlert === null,
    )?.id;
    if (previousId && !items.some((alert) => alert.id === previousId && !hasServerEnded(alert))) {
      this.raiseSilentAlert();
    }
  }

  private setUpdateTimer(isEnabled: boolean): void {
    if (isEnabled) {
      this.updateTimer ??= setInterval(() => this.requestUpdate(), UPDATE_INTERVAL_MS);
    } else if (this.updateTimer !== null) {
      clearInterval(this.updateTimer);
      this.updateTimer = null;
    }
  }

  private updateRecordings(): void {
    for (const [alertId, recording] of this.recordings) {
      const alert = this.getState().items.find(({ id }) => id === alertId);
      if (!alert || !isOpen(alert) || recording.isStalled()) recording.finishRecording();
      if (!alert) this.recordings.delete(alertId);
    }
  }

  private updateLinkStatus(): void {
    const { items, isLinkDown: wasLinkDown } = this.getState();
    const { linkMonitor } = this.uplink;
    // A confirmed alert gets the full delay, which covers a handover from Wi-Fi to mobile data.
    const isKnownOffline =
      !this.dependencies.network.getState().isOnline &&
      items.some((alert) => needsServer(alert) && alert.serverAlert === null);
    const isLinkDown =
      isKnownOffline ||
      linkMonitor.getUnansweredMs() >= FALLBACK_DELAY_MS ||
      items.some((alert) => isVisiblyOpen(alert) && alert.isRefused);
    if (isLinkDown !== wasLinkDown) {
      this.dependencies.store.dispatch(alertActions.linkStatusChanged({ isLinkDown }));
    }
  }
}
