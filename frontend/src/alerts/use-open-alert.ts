import { useAppSelector } from '../store/hooks';
import { isVisiblyOpen, type LocalAlert } from './state';

/** Returns the newest open alert. A duress alert is never returned. */
export function useOpenAlert(): LocalAlert | null {
  return useAppSelector((state) => state.alerts.items.find(isVisiblyOpen) ?? null);
}
