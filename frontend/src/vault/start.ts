import { selectHasOpenAlert } from '../alerts/selectors';
import { getBackgroundSync, type SyncSource } from '../runtime/background-sync';
import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from './get-vault';
import type { Vault } from './vault';

function createBackupSource(vault: Vault): SyncSource {
  return {
    hasPendingData: () => vault.backup.hasPendingData(),
    subscribe: vault.backup.changes.subscribe,
    async sendPendingData() {
      await vault.waitUntilLoaded();
      // Start-up recovery finishes the saves that a killed process left.
      await vault.waitUntilIdle();
      await vault.backup.sendPendingData();
    },
  };
}

export const startVault: StartFeature = (runtime) => {
  const vault = getVault(runtime);
  const backgroundSync = getBackgroundSync(runtime);
  vault.backup.setThrottled(selectHasOpenAlert(runtime.store.getState()));
  const stopFunctions = [
    vault.start(),
    watchStore(runtime.store, selectHasOpenAlert, (hasOpenAlert) => vault.backup.setThrottled(hasOpenAlert)),
    backgroundSync.addSource(createBackupSource(vault)),
    backgroundSync.addSource(vault.pendingRequests),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
