import { Keyboard } from 'react-native';

import { useRuntime } from '../runtime/hooks';
import { logError } from '../runtime/log-error';
import { calculatorShown } from './slice';

/** Returns the function that replaces every screen with the calculator. */
export function useQuickExit(): () => void {
  const { store, flushStore } = useRuntime();
  return () => {
    Keyboard.dismiss();
    store.dispatch(calculatorShown());
    flushStore().catch((error: unknown) => logError('Persisting the quick exit', error));
  };
}
