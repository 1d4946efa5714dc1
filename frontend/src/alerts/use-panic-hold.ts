import { useRef } from 'react';

import { useService } from '../runtime/hooks';
import { getAlertEngine } from './service';
import { useHold, type Hold } from './use-hold';

interface PanicHoldOptions {
  /** Delays the socket and the location request, whose system indicator a tap would show. */
  preparationDelayMs?: number;
  onRaised?: () => void;
}

/** Raises an alert after a full hold. The hook itself shows nothing and plays no haptics. */
export function usePanicHold({ preparationDelayMs = 0, onRaised }: PanicHoldOptions): Hold {
  const engine = useService(getAlertEngine);
  const preparationTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useHold({
    onStart: () => {
      if (preparationDelayMs === 0) return engine.beginPreparation();
      preparationTimer.current = setTimeout(() => engine.beginPreparation(), preparationDelayMs);
    },
    onCancel: () => {
      clearTimeout(preparationTimer.current);
      engine.cancelPreparation();
    },
    onComplete: () => {
      engine.raiseAlert();
      onRaised?.();
    },
  });
}
