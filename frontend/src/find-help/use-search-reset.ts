import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../runtime/hooks';

/** Long enough to try a number or look at directions, and come back to the same list. */
const MAX_BACKGROUND_DURATION_MS = 2 * 60_000;

/** Calls `onReset` after `MAX_BACKGROUND_DURATION_MS` in the background. Quick exit unmounts every screen instead. */
export function useSearchReset(onReset: () => void): void {
  const { appState, clock } = useAdapters().platform;
  const resetSearch = useEffectEvent(onReset);

  useEffect(() => {
    // The monotonic clock can pause while the phone sleeps, so this uses the wall clock.
    let backgroundedAtMs: number | null = null;
    return appState.subscribe((status) => {
      if (status === 'background') backgroundedAtMs ??= clock.getWallTimeMs();
      if (status !== 'active' || backgroundedAtMs === null) return;
      if (Math.abs(clock.getWallTimeMs() - backgroundedAtMs) > MAX_BACKGROUND_DURATION_MS) resetSearch();
      backgroundedAtMs = null;
    });
  }, [appState, clock]);
}
