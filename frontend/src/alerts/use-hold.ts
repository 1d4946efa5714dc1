import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../runtime/hooks';
import { HOLD_DURATION_MS } from './constants';

const SECOND_MS = 1_000;
const HOLD_SECOND_COUNT = HOLD_DURATION_MS / SECOND_MS;

interface HoldCallbacks {
  onStart?: () => void;
  onCancel?: () => void;
  onComplete: () => void;
}

export interface Hold {
  /** Null while nothing is held. */
  remainingSeconds: number | null;
  startHold: () => void;
  cancelHold: () => void;
}

/** Times a 5 s hold. A release, a call, a screen lock or unmounting cancels it. */
export function useHold({ onStart, onCancel, onComplete }: HoldCallbacks): Hold {
  const { appState } = useAdapters().platform;
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const isHolding = remainingSeconds !== null;
  const notifyStart = useEffectEvent(() => onStart?.());
  const notifyCancel = useEffectEvent(() => onCancel?.());
  const notifyComplete = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isHolding) return undefined;
    let isComplete = false;
    const countdown = setInterval(
      () => setRemainingSeconds((seconds) => seconds && Math.max(1, seconds - 1)),
      SECOND_MS,
    );
    const completion = setTimeout(() => {
      isComplete = true;
      notifyComplete();
      setRemainingSeconds(null);
    }, HOLD_DURATION_MS);
    const unsubscribe = appState.subscribe((status) => {
      if (status === 'active') return;
      clearTimeout(completion);
      setRemainingSeconds(null);
    });
    notifyStart();

    return () => {
      clearInterval(countdown);
      clearTimeout(completion);
      unsubscribe();
      if (!isComplete) notifyCancel();
    };
  }, [isHolding, appState]);

  return {
    remainingSeconds,
    startHold: () => setRemainingSeconds((seconds) => seconds ?? HOLD_SECOND_COUNT),
    cancelHold: () => setRemainingSeconds(null),
  };
}
