import { useEffect, useState } from 'react';

import { useAdapters } from '../runtime/hooks';
import { logError } from '../runtime/log-error';

/** Returns whether Android may suspend the app, or null until known. Checks again on each return. */
export function useBatteryOptimization(): boolean | null {
  const { alerts, platform } = useAdapters();
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);
  useEffect(() => {
    const refreshStatus = (): void => {
      alerts.battery
        .isOptimizationEnabled()
        .then(setIsEnabled, (error: unknown) => logError('Checking battery optimization', error));
    };
    refreshStatus();
    return platform.appState.subscribe((status) => status === 'active' && refreshStatus());
  }, [alerts, platform]);
  return isEnabled;
}
