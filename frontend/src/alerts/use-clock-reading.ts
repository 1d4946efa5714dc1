import { useEffect, useState } from 'react';

import type { Clock } from '../adapters/platform';
import { useAdapters } from '../runtime/hooks';

const REFRESH_INTERVAL_MS = 1_000;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

function readClock(clock: Clock): ClockReading {
  return { wallTimeMs: clock.getWallTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}

/** Returns the current time, refreshed each second. */
export function useClockReading(): ClockReading {
  const { clock } = useAdapters().platform;
  const [reading, setReading] = useState(() => readClock(clock));
  useEffect(() => {
    const timer = setInterval(() => setReading(readClock(clock)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return reading;
}
