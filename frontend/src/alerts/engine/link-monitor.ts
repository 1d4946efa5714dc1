import type { Clock } from '../../adapters/platform';

/** Measures how long the server has left the phone without an answer. */
export class LinkMonitor {
  private unansweredSinceMs: number | null = null;

  constructor(private readonly clock: Clock) {}

  recordAttempt(): void {
    this.unansweredSinceMs ??= this.clock.getMonotonicTimeMs();
  }

  recordAnswer(): void {
    this.unansweredSinceMs = null;
  }

  isWaiting(): boolean {
    return this.unansweredSinceMs !== null;
  }

  getUnansweredMs(): number {
    const nowMs = this.clock.getMonotonicTimeMs();
    return nowMs - (this.unansweredSinceMs ?? nowMs);
  }
}
