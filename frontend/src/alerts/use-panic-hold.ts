import { useService } from '../runtime/hooks';
import { getAlertEngine } from './service';
import { useHold, type Hold } from './use-hold';

/** Raises an alert after a full hold. The hook itself shows nothing and plays no haptics. */
export function usePanicHold(onRaised?: () => void): Hold {
  const engine = useService(getAlertEngine);
  return useHold({
    onStart: () => engine.beginPreparation(),
    onCancel: () => engine.cancelPreparation(),
    onComplete: () => {
      engine.raiseAlert();
      onRaised?.();
    },
  });
}
