import { logError } from './log-error';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Runs `work` once at a time, and again with exponential backoff for as long as it rejects. */
export class RetryingWorker {
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly name: string,
    private readonly work: () => Promise<void>,
  ) {}

  /** Runs now, or after the current run. A pending retry keeps its delay. */
  requestRun(): void {
    if (this.isStopped || this.retryTimer !== undefined) return;
    this.isRunRequested = true;
    this.currentRun ??= this.run();
  }

  /** Runs without waiting for a pending retry. */
  retryNow(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    this.requestRun();
  }

  /** Runs without delay, and resolves once that run has succeeded or failed. */
  async runNow(): Promise<void> {
    this.retryNow();
    await this.currentRun;
  }

  /** Returns null while idle or waiting for a retry. The promise never rejects. */
  getCurrentRun(): Promise<void> | null {
    return this.currentRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async run(): Promise<void> {
    // `currentRun` must be set before `work` starts, because `work` can request a run.
    await Promise.resolve();
    try {
      while (this.isRunRequested && !this.isStopped) {
        this.isRunRequested = false;
        await this.work();
      }
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch (error) {
      logError(this.name, error);
      this.scheduleRetry();
    } finally {
      this.currentRun = null;
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      this.requestRun();
    }, this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
