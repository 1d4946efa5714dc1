import { useEffect, useEffectEvent } from 'react';

import { useVault } from './hooks';

/**
 * Calls `onLock` once, on auto-lock or quick exit, with the id of the vault that was
 * open. A save passes that id on, so that text typed in the decoy never reaches the real vault.
 */
export function useLockListener(onLock: (vaultId: string) => void): void {
  const vault = useVault();
  const handleLock = useEffectEvent(onLock);

  // A quick exit locks in the calculator's layout effect, before a passive effect is cleaned up.
  useEffect(() => {
    const { openVaultId } = vault.state.get();
    if (openVaultId === null) return undefined;
    const unsubscribe = vault.state.subscribe((state) => {
      if (state.openVaultId === openVaultId) return;
      unsubscribe();
      handleLock(openVaultId);
    });
    return unsubscribe;
  }, [vault]);
}
