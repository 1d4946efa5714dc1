import { logError } from '../../runtime/log-error';
import { Mutex } from '../../runtime/mutex';
import type { VaultEnvironment } from '../environment';
import { ObservableValue } from '../../runtime/observable-value';
import { readSecureValue, writeSecureValue } from '../storage/versioned-json';
import {
  countElapsedTime,
  countFailure,
  INITIAL_COUNTER,
  MAX_PIN_ATTEMPT_COUNT,
  type AttemptCounter,
} from './attempt-counter';

const LOCKOUT_KEY = 'vault.lockout';
const TICK_INTERVAL_MS = 1000;
const PROMPT_COUNTER_ID = 'prompt';

type Counters = Record<string, AttemptCounter>;

interface StoredLockout {
  counters: Counters;
  monotonicTimeMs: number;
}

/**
 * Returns a lower bound on the time since an earlier process read `storedTimeMs`. React Native's
 * monotonic clock counts from boot, so a smaller reading means that the phone has rebooted since.
 */
function getElapsedMs(storedTimeMs: number, currentTimeMs: number): number {
  return currentTimeMs >= storedTimeMs ? currentTimeMs - storedTimeMs : currentTimeMs;
}

function countDown(counters: Counters, elapsedMs: number): Counters {
  return Object.fromEntries(
    Object.entries(counters).map(([id, counter]) => [id, countElapsedTime(counter, elapsedMs)]),
  );
}

/**
 * Counts wrong PINs. The prompt's counter is the one that screens show. Each real vault also has a
 * hidden counter that only its own PIN resets; otherwise the duress PIN, or the PIN of a new vault,
 * would allow unlimited guesses.
 *
 * A lockout runs down on the monotonic clock, which the user cannot set.
 */
export class Lockout {
  readonly remainingMs = new ObservableValue(0);
  private readonly mutex = new Mutex();
  private counters: Counters = {};
  private updatedAtMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly environment: Pick<VaultEnvironment, 'secureStorage' | 'clock'>) {}

  async load(): Promise<void> {
    const { secureStorage, clock } = this.environment;
    const stored = await readSecureValue<StoredLockout>(secureStorage, LOCKOUT_KEY);
    if (!stored) return;
    const elapsedMs = getElapsedMs(stored.monotonicTimeMs, clock.getMonotonicTimeMs());
    this.setCounters(countDown(stored.counters, elapsedMs));
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  getRemainingMs(counterId = PROMPT_COUNTER_ID): number {
    return this.getCounters()[counterId]?.remainingLockoutMs ?? 0;
  }

  getRemainingAttemptCount(): number {
    return MAX_PIN_ATTEMPT_COUNT - (this.counters[PROMPT_COUNTER_ID]?.failureCount ?? 0);
  }

  recordFailure(vaultIds: string[]): Promise<void> {
    const counters = this.getCounters();
    return this.saveCounters(
      Object.fromEntries(
        [PROMPT_COUNTER_ID, ...vaultIds].map((id) => [id, countFailure(counters[id] ?? INITIAL_COUNTER)]),
      ),
    );
  }

  /** Leaves the prompt's counter alone, because a change in it would reveal a concealed vault. */
  recordHiddenFailure(vaultIds: string[]): Promise<void> {
    const counters = this.getCounters();
    for (const id of vaultIds) counters[id] = countFailure(counters[id] ?? INITIAL_COUNTER);
    return this.saveCounters(counters);
  }

  recordSuccess(vaultId: string): Promise<void> {
    const otherCounters = Object.entries(this.getCounters()).filter(
      ([id]) => id !== PROMPT_COUNTER_ID && id !== vaultId,
    );
    return this.saveCounters(Object.fromEntries(otherCounters));
  }

  private getCounters(): Counters {
    return countDown(this.counters, this.environment.clock.getMonotonicTimeMs() - this.updatedAtMs);
  }

  private setCounters(counters: Counters): void {
    this.counters = counters;
    this.updatedAtMs = this.environment.clock.getMonotonicTimeMs();
    this.remainingMs.set(counters[PROMPT_COUNTER_ID]?.remainingLockoutMs ?? 0);
    clearTimeout(this.timer);
    if (Object.values(counters).some(({ remainingLockoutMs }) => remainingLockoutMs > 0)) {
      this.timer = setTimeout(() => {
        this.saveCounters(this.getCounters()).catch((error: unknown) => logError('saveLockout', error));
      }, TICK_INTERVAL_MS);
    }
  }

  private saveCounters(counters: Counters): Promise<void> {
    const { secureStorage } = this.environment;
    this.setCounters(counters);
    const stored: StoredLockout = { counters, monotonicTimeMs: this.updatedAtMs };
    return this.mutex.runExclusive(() =>
      Object.keys(counters).length === 0
        ? secureStorage.removeItem(LOCKOUT_KEY)
        : writeSecureValue(secureStorage, LOCKOUT_KEY, stored),
    );
  }
}
