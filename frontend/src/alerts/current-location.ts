import type { Adapters } from '../adapters';
import type { LocationFix } from '../adapters/alerts';
import { logError } from '../runtime/log-error';
import { isValidFix } from './ping-queue';

const MAX_CACHED_FIX_AGE_MS = 120_000;
const FIX_TIMEOUT_MS = 10_000;

function waitForFix(request: Promise<LocationFix | null>): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    request
      .then((fix) => resolve(fix && isValidFix(fix) ? fix : null))
      .catch((error: unknown) => {
        logError('Requesting a location fix', error);
        resolve(null);
      })
      .finally(() => clearTimeout(timer));
  });
}

/** Returns a recent or fresh fix, else an older cached one, else null. It shows no prompt. */
export async function getCurrentLocation({ alerts, platform }: Adapters): Promise<LocationFix | null> {
  const cachedFix = await waitForFix(alerts.location.getLastKnownFix());
  const cachedFixAgeMs = platform.clock.getWallTimeMs() - (cachedFix?.timestampMs ?? -Infinity);
  if (cachedFixAgeMs <= MAX_CACHED_FIX_AGE_MS) return cachedFix;
  return (await waitForFix(alerts.location.getCurrentFix())) ?? cachedFix;
}
