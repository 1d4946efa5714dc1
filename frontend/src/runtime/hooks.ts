import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Adapters } from '../adapters';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}

export function useService<Service>(getService: (runtime: Runtime) => Service): Service {
  return getService(useRuntime());
}

export function useIsOnline(): boolean {
  const { network } = useAdapters().platform;
  return useSyncExternalStore(
    (listener) => network.subscribe(listener),
    () => network.getState().isOnline,
  );
}
