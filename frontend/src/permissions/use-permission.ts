import { useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '../adapters/platform';
import { useAdapters, useService } from '../runtime/hooks';
import { logError } from '../runtime/log-error';
import { getVault } from '../vault/get-vault';

interface Permission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or the system settings if the permission is blocked. */
  request: () => Promise<PermissionStatus>;
}

const changeListeners = new Set<() => void>();

/** Checks again on each return to the app, since the system settings can revoke a permission. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, appState, linking } = useAdapters().platform;
  const vault = useService(getVault);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = (): void => {
      permissions
        .getStatus(name)
        .then(setStatus, (error: unknown) => logError(`Checking permission ${name}`, error));
    };
    refreshStatus();
    changeListeners.add(refreshStatus);
    const unsubscribe = appState.subscribe((appStatus) => {
      if (appStatus === 'active') refreshStatus();
    });
    return () => {
      changeListeners.delete(refreshStatus);
      unsubscribe();
    };
  }, [name, permissions, appState]);

  const request = async (): Promise<PermissionStatus> => {
    if (status === 'blocked') {
      await linking.openAppSettings();
      return status;
    }
    const nextStatus = await vault.autoLock.runSuspended(() => permissions.request(name));
    changeListeners.forEach((refreshStatus) => refreshStatus());
    return nextStatus;
  };
  return { status, request };
}
