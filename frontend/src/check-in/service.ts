import type { LocationFix } from '../adapters/alerts';
import { getCurrentLocation } from '../alerts/current-location';
import { selectEarlierAccounts } from '../alerts/earlier-accounts';
import { toApiFix } from '../alerts/engine/protocol';
import { isValidFix } from '../alerts/ping-queue';
import { getAlertEngine } from '../alerts/service';
import { getErrorCode } from '../api/errors';
import {
  endCheckIn,
  getCurrentCheckIn,
  saveCheckIn,
  updateCheckInLocation,
  type CheckIn,
} from '../api/generated';
import { createUuid } from '../crypto/bytes';
import { logError } from '../runtime/log-error';
import { defineService, type Runtime } from '../runtime/runtime';
import { deliverOverdueReminders } from './reminders';
import { timerCleared, timerConfirmed, type CheckInTimer } from './slice';

const MAX_DURATION_SECONDS = 24 * 3_600;
const MIN_LOCATION_INTERVAL_MS = 50_000;

interface PinOutcome {
  isDuress: boolean;
}

/** The server holds the deadline. The store changes only on the server's answer. */
class CheckInService {
  private lastLocationAtMs = -Infinity;
  /** Counts applied changes, so that a refresh that overlapped one is discarded. */
  private changeCount = 0;

  constructor(private readonly runtime: Runtime) {}

  async startTimer(durationMs: number, note: string): Promise<void> {
    const id = createUuid(this.runtime.adapters.vault.crypto);
    try {
      await this.saveTimer(id, durationMs, note.trim());
    } catch (error) {
      if (getErrorCode(error) !== 'check_in_already_running') throw error;
      // An earlier attempt reached the server and its response was lost.
      await this.refreshTimer();
      const timer = this.getTimer();
      if (!timer) throw error;
      await this.saveTimer(timer.id, durationMs, note.trim());
    }
    getCurrentLocation(this.runtime.adapters)
      .then((fix) => fix && this.sendLocation(fix))
      .catch((error: unknown) => logError('Sending the check-in location', error));
  }

  async extendTimer(timer: CheckInTimer, addedMs: number, { isDuress }: PinOutcome): Promise<void> {
    if (isDuress) getAlertEngine(this.runtime).raiseSilentAlert();
    const remainingMs = Math.max(0, timer.deadlineAtMs - this.getWallTimeMs());
    await this.saveTimer(timer.id, remainingMs + addedMs);
  }

  /** With the duress PIN it succeeds and fails exactly as with the real one, and raises an alert. */
  async endTimer(timer: CheckInTimer, { isDuress }: PinOutcome): Promise<void> {
    const engine = getAlertEngine(this.runtime);
    try {
      const { data } = await endCheckIn({ path: { check_in_id: timer.id }, body: { isDuress } });
      // This comes first, so that the alert of a timer that has just expired is joined as hidden.
      if (isDuress) engine.raiseSilentAlert(data.alertId ?? undefined);
      this.applyCheckIn(data);
    } catch (error) {
      // The server may have raised the alert before the response was lost. It has the timer's id.
      if (isDuress) engine.raiseSilentAlert(timer.id);
      throw error;
    }
  }

  async refreshTimer(): Promise<void> {
    const changeCount = this.changeCount;
    const { data } = await getCurrentCheckIn();
    if (changeCount === this.changeCount) this.applyCheckIn(data);
  }

  /** Does nothing before the deadline. */
  async refreshIfOverdue(): Promise<void> {
    const timer = this.getTimer();
    if (timer && timer.deadlineAtMs <= this.getWallTimeMs()) await this.refreshTimer();
  }

  /** Sends at most about one fix a minute. */
  async receiveTrackedFix(fix: LocationFix): Promise<void> {
    await this.refreshIfOverdue();
    const nowMs = this.runtime.adapters.platform.clock.getMonotonicTimeMs();
    if (!this.getTimer() || nowMs - this.lastLocationAtMs < MIN_LOCATION_INTERVAL_MS) return;
    this.lastLocationAtMs = nowMs;
    await Promise.all([deliverOverdueReminders(this.runtime), this.sendLocation(fix)]);
  }

  private getTimer(): CheckInTimer | null {
    return this.runtime.store.getState().checkIn.timer;
  }

  private getWallTimeMs(): number {
    return this.runtime.adapters.platform.clock.getWallTimeMs();
  }

  private async saveTimer(id: string, durationMs: number, note?: string): Promise<void> {
    const durationSeconds = Math.min(Math.round(durationMs / 1_000), MAX_DURATION_SECONDS);
    const body = {
      durationSeconds,
      note,
      earlierAccounts: selectEarlierAccounts(this.runtime.store.getState()),
    };
    const { data } = await saveCheckIn({ path: { check_in_id: id }, body });
    this.applyCheckIn(data);
  }

  private async sendLocation(fix: LocationFix): Promise<void> {
    const timer = this.getTimer();
    if (!timer || !isValidFix(fix)) return;
    const locationAgeMs = Math.max(0, this.getWallTimeMs() - fix.timestampMs);
    const { data } = await updateCheckInLocation({
      path: { check_in_id: timer.id },
      body: { location: toApiFix(fix), locationAgeMs },
    });
    if (data.state !== 'running' && this.getTimer()?.id === data.id) this.applyCheckIn(data);
  }

  private applyCheckIn(checkIn: CheckIn | null): void {
    const { store } = this.runtime;
    this.changeCount += 1;
    if (!checkIn) return void store.dispatch(timerCleared());

    const nowMs = this.getWallTimeMs();
    const deadlineAtMs = nowMs + Date.parse(checkIn.deadlineAt) - Date.parse(checkIn.serverTime);
    if (checkIn.state === 'expired' && checkIn.alertId) {
      getAlertEngine(this.runtime).joinAlert(checkIn.alertId, Math.min(deadlineAtMs, nowMs));
    }
    store.dispatch(
      checkIn.state === 'running'
        ? timerConfirmed({ id: checkIn.id, deadlineAtMs, startedAtMs: nowMs })
        : timerCleared(),
    );
  }
}

export const getCheckInService = defineService((runtime) => new CheckInService(runtime));
