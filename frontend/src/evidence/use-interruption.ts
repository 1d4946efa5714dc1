import { useEffectEvent, useLayoutEffect } from 'react';

import { useAdapters } from '../runtime/hooks';
import { useVault } from '../vault/hooks';

/**
 * Calls `onInterruption` when the app goes to the background, the vault locks or the component
 * unmounts, as it does on a quick exit. It can be called more than once for one interruption.
 */
export function useInterruption(onInterruption: () => void): void {
  const { appState } = useAdapters().platform;
  const vault = useVault();
  const handleInterruption = useEffectEvent(onInterruption);

  // The clean-up of a layout effect runs while native child views still exist.
  useLayoutEffect(() => {
    const { openVaultId } = vault.state.get();
    const unsubscribeFromStatus = appState.subscribe((status) => {
      if (status === 'background') handleInterruption();
    });
    const unsubscribeFromVault = vault.state.subscribe((state) => {
      if (state.openVaultId !== openVaultId) handleInterruption();
    });
    return () => {
      unsubscribeFromStatus();
      unsubscribeFromVault();
      handleInterruption();
    };
  }, [appState, vault]);
}
