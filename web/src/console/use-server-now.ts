import { useSyncExternalStore } from 'react';

import { getServerNowMs } from '../connection/server-clock';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let tickTimeMs = Date.now();

setInterval(() => {
  tickTimeMs = getServerNowMs();
  listeners.forEach((listener) => listener());
}, TICK_INTERVAL_MS);

function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The server's time, from one timer that every clock on the page shares. */
export function useServerNowMs(): number {
  return useSyncExternalStore(subscribeToTicks, () => tickTimeMs);
}
