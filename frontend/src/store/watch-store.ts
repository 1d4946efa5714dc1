import type { Unsubscribe } from '../adapters/platform';
import type { AppStore, RootState } from './store';

/** Calls `listener` each time the value that `select` returns changes. */
export function watchStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (Object.is(value, previousValue)) return;
    previousValue = value;
    listener(value);
  });
}
