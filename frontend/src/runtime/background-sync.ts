import type { Unsubscribe } from '../adapters/platform';
import { logError } from './log-error';
import { Mutex } from './mutex';
import { defineService, type Runtime } from './runtime';

/** Android stops a background task after 10 minutes. iOS can stop it sooner, without notice. */
export const BACKGROUND_SYNC_TIMEOUT_MS = 8 * 60 * 1000;

/** Data that can reach the server without the PIN and must do so even if the app is never reopened. */
export interface SyncSource {
  hasPendingData(): boolean;
  /** Calls `listener` whenever `hasPendingData` may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** Resolves once everything is sent or has failed. */
  sendPendingData(): Promise<void>;
}

/** Keeps the operating system's background task scheduled for as long as a source has pending data. */
class BackgroundSync {
  private readonly sources = new Set<SyncSource>();
  private readonly mutex = new Mutex();
  private isScheduled = false;

  constructor(private readonly runtime: Runtime) {}

  addSource(source: SyncSource): Unsubscribe {
    const scheduleIfPending = (): void => {
      if (this.isScheduled || !source.hasPendingData()) return;
      this.isScheduled = true;
      this.updateSchedule(true).catch((error: unknown) => {
        this.isScheduled = false;
        logError('scheduleBackgroundTask', error);
      });
    };
    this.sources.add(source);
    const unsubscribe = source.subscribe(scheduleIfPending);
    scheduleIfPending();
    return () => {
      unsubscribe();
      this.sources.delete(source);
    };
  }

  /** The task's body. A source that rejects or times out counts as pending. */
  async run(): Promise<void> {
    const isComplete = await this.sendWithinTimeout();
    // Android destroys the JavaScript runtime 2 s after the task ends.
    await this.runtime.flushStore();
    if (!isComplete || [...this.sources].some((source) => source.hasPendingData())) return;
    this.isScheduled = false;
    await this.updateSchedule(false);
  }

  private async sendWithinTimeout(): Promise<boolean> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<false>((resolve) => {
      timer = setTimeout(() => resolve(false), BACKGROUND_SYNC_TIMEOUT_MS);
    });
    const results = [...this.sources].map((source) =>
      source.sendPendingData().then(
        () => true,
        (error: unknown) => {
          logError('sendPendingData', error);
          return false;
        },
      ),
    );
    const isComplete = await Promise.race([timeout, Promise.all(results).then((all) => all.every(Boolean))]);
    clearTimeout(timer);
    return isComplete;
  }

  private updateSchedule(isScheduled: boolean): Promise<void> {
    const { backgroundTask } = this.runtime.adapters.platform;
    return this.mutex.runExclusive(() => (isScheduled ? backgroundTask.schedule() : backgroundTask.cancel()));
  }
}

export const getBackgroundSync = defineService((runtime) => new BackgroundSync(runtime));
