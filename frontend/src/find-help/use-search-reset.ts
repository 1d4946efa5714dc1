import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../runtime/hooks';

/** Long enough to try a number or look at directions, and come back to the same list. */
const MAX_BACKGROUND_DURATION_MS = 2 * 60_000;

/** Calls `onReset` after a long time in the background. Quick exit unmounts every screen instead. */
export function useSearchReset(onReset: () => void): void {
  const { appState, clock } = useAdapters().platform;
  const resetSearch = useEffectEvent(onReset);

  useEffect(() => {
    // The monotonic clock can pause while the phone sleeps, so this uses the wall clock.
    let leftAtMs: number | null = null;
    return appState.subscribe((status) => {
      if (status === 'background') leftAtMs ??= clock.getWallTimeMs();
      if (status !== 'active' || leftAtMs === null) return;
      if (Math.abs(clock.getWallTimeMs() - leftAtMs) > MAX_BACKGROUND_DURATION_MS) resetSearch();
      leftAtMs = null;
    });
  }, [appState, clock]);
}
