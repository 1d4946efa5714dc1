import { AppState } from 'react-native';

import type { AppStateMonitor, AppStatus } from '../../adapters/platform';

function toAppStatus(nativeStatus: string | null | undefined): AppStatus {
  return nativeStatus === 'active' || nativeStatus === 'background' ? nativeStatus : 'inactive';
}

export const appState: AppStateMonitor = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toAppStatus(status)));
    return () => subscription.remove();
  },
};

export function waitUntilActive(): Promise<void> {
  if (appState.getStatus() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((status) => {
      if (status !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}
