import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { LocalFile } from '../adapters/evidence';
import { useAdapters } from '../runtime/hooks';
import { getCurrentTimestamp } from '../vault/environment';
import { useVault } from '../vault/hooks';
import { useInterruption } from './use-interruption';

const TICK_INTERVAL_MS = 500;

export interface Capture {
  file: LocalFile;
  capturedAt: string;
  hasReachedLimit: boolean;
}

export interface CaptureCallbacks {
  /** Also called after an unmount, so that a quick exit saves the recording. */
  onCapture: (capture: Capture) => void;
  onError: (error: unknown) => void;
}

interface RecordingOptions extends CaptureCallbacks {
  /** Starts a recording, and passes the function that stops it to `onStop` before any await. */
  record: (onStop: (stop: () => void) => void) => Promise<LocalFile>;
  maxDurationMs?: number;
}

interface Recording {
  /** Null while nothing is being recorded. */
  elapsedMs: number | null;
  toggleRecording: () => void;
}

export function useRecording({
  record,
  maxDurationMs = Infinity,
  onCapture,
  onError,
}: RecordingOptions): Recording {
  const { clock } = useAdapters().platform;
  const vault = useVault();
  const stopRef = useRef<((isLimit: boolean) => void) | null>(null);
  const [elapsedMs, setElapsedMs] = useState<number | null>(null);
  const isRecording = elapsedMs !== null;

  async function runRecording(): Promise<void> {
    const capturedAt = getCurrentTimestamp({ clock });
    // A recorder that stops without being asked has reached its size limit.
    let hasReachedLimit = true;
    setElapsedMs(0);
    try {
      const file = await record((stop) => {
        stopRef.current = (isLimit) => {
          stopRef.current = () => undefined;
          hasReachedLimit = isLimit;
          stop();
        };
      });
      onCapture({ file, capturedAt, hasReachedLimit });
    } catch (error) {
      onError(error);
    } finally {
      stopRef.current = null;
      setElapsedMs(null);
    }
  }

  const handleTick = useEffectEvent((durationMs: number) => {
    vault.autoLock.recordActivity();
    setElapsedMs(durationMs);
    if (durationMs >= maxDurationMs) stopRef.current?.(true);
  });
  useEffect(() => {
    if (!isRecording) return undefined;
    const startedAtMs = clock.getMonotonicTimeMs();
    const timer = setInterval(() => handleTick(clock.getMonotonicTimeMs() - startedAtMs), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording, clock]);
  useInterruption(() => stopRef.current?.(false));

  return {
    elapsedMs,
    toggleRecording: () => (stopRef.current ? stopRef.current(false) : void runRecording()),
  };
}
