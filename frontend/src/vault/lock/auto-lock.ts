import type { AppStatus, Unsubscribe } from '../../adapters/platform';
import type { VaultEnvironment } from '../environment';
import type { VaultLock } from './vault-lock';

export const IDLE_TIMEOUT_MS = 2 * 60 * 1000;
export const MAX_SUSPENSION_MS = 10 * 60 * 1000;
/** Android delivers a picker's result shortly before it reports the app as active. */
const RETURN_GRACE_PERIOD_MS = 2000;

/** Locks when the app goes to the background or is idle. */
export class AutoLock {
  private suspensionCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Timers and the monotonic clock can stop in the background, so a return checks the wall clock. */
  private deadlineWallTimeMs = Infinity;

  constructor(
    private readonly environment: Pick<VaultEnvironment, 'appState' | 'clock'>,
    private readonly vaultLock: VaultLock,
  ) {}

  start(): Unsubscribe {
    const unsubscribeFromSession = this.vaultLock.session.subscribe(() => this.scheduleLock(IDLE_TIMEOUT_MS));
    const unsubscribeFromStatus = this.environment.appState.subscribe((status) => this.handleStatus(status));
    return () => {
      unsubscribeFromSession();
      unsubscribeFromStatus();
      clearTimeout(this.timer);
    };
  }

  isSuspended(): boolean {
    return this.suspensionCount > 0;
  }

  recordActivity(): void {
    if (this.suspensionCount === 0) this.scheduleLock(IDLE_TIMEOUT_MS);
  }

  /** Keeps the vault open while `operation` shows a picker, share sheet or system prompt. */
  async runSuspended<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.suspensionCount += 1;
    this.scheduleLock(MAX_SUSPENSION_MS);
    try {
      return await operation();
    } finally {
      this.suspensionCount -= 1;
      this.lockIfOverdue();
      if (this.suspensionCount === 0) {
        const isInBackground = this.environment.appState.getStatus() === 'background';
        this.scheduleLock(isInBackground ? RETURN_GRACE_PERIOD_MS : IDLE_TIMEOUT_MS);
      }
    }
  }

  private handleStatus(status: AppStatus): void {
    if (status === 'background' && this.suspensionCount === 0) this.vaultLock.lock();
    if (status === 'active') {
      this.lockIfOverdue();
      this.recordActivity();
    }
  }

  private lockIfOverdue(): void {
    if (this.environment.clock.getWallTimeMs() >= this.deadlineWallTimeMs) this.vaultLock.lock();
  }

  private scheduleLock(delayMs: number): void {
    clearTimeout(this.timer);
    this.deadlineWallTimeMs = Infinity;
    if (this.vaultLock.session.get() === null) return;
    this.deadlineWallTimeMs = this.environment.clock.getWallTimeMs() + delayMs;
    this.timer = setTimeout(() => this.vaultLock.lock(), delayMs);
  }
}
