export const MAX_PIN_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = 5 * 60 * 1000;

/** Holds a remaining duration instead of a deadline, so that no wall clock is involved. */
export interface AttemptCounter {
  failureCount: number;
  remainingLockoutMs: number;
}

export const INITIAL_COUNTER: AttemptCounter = { failureCount: 0, remainingLockoutMs: 0 };

export function countFailure(counter: AttemptCounter): AttemptCounter {
  if (counter.remainingLockoutMs > 0) return counter;
  const failureCount = counter.failureCount + 1;
  return failureCount < MAX_PIN_ATTEMPT_COUNT
    ? { failureCount, remainingLockoutMs: 0 }
    : { failureCount: 0, remainingLockoutMs: LOCKOUT_DURATION_MS };
}

export function countElapsedTime(counter: AttemptCounter, elapsedMs: number): AttemptCounter {
  return { ...counter, remainingLockoutMs: Math.max(0, counter.remainingLockoutMs - elapsedMs) };
}
