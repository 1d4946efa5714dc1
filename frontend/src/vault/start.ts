import { selectHasOpenAlert } from '../alerts/selectors';
import type { StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from './get-vault';

export const startVault: StartFeature = (runtime) => {
  const vault = getVault(runtime);
  vault.backup.setThrottled(selectHasOpenAlert(runtime.store.getState()));
  const stopVault = vault.start();
  const unsubscribe = watchStore(runtime.store, selectHasOpenAlert, (hasOpenAlert) =>
    vault.backup.setThrottled(hasOpenAlert),
  );
  return () => {
    unsubscribe();
    stopVault();
  };
};
