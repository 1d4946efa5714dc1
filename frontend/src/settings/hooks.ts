import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';

import { useRuntime } from '../runtime/hooks';
import { useAppSelector } from '../store/hooks';
import { useVault, useVaultRecords } from '../vault/hooks';
import { getPreferences, updatePreferences } from './preferences';
import { DECOY_PREFERENCES_RECORD, type Preferences } from './records';

/** Screens read and change preferences only through these hooks, which keep the decoy separate. */
export function usePreferences(): Preferences {
  const vault = useVault();
  // Renders again when a vault opens or locks, and when the decoy's record changes.
  useVaultRecords(DECOY_PREFERENCES_RECORD);
  return useAppSelector((state) => getPreferences(state, vault), shallowEqual);
}

export function usePreferencesUpdate(): UseMutationResult<void, Error, Partial<Preferences>> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (changes: Partial<Preferences>) => updatePreferences(runtime, changes) });
}

/** Returns whether the server lacks the emergency profile or the location secrecy. */
export function useHasUnsyncedPreferences(): boolean {
  const vault = useVault();
  const isPending = useAppSelector((state) => state.settings.pendingPreferences !== null);
  return isPending && !vault.isDecoyOpen();
}
