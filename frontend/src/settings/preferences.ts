import { displayNameChanged, languageChanged } from '../account/slice';
import { alertActions } from '../alerts/slice';
import { createUuid } from '../crypto/bytes';
import { disguiseChanged } from '../quick-exit/slice';
import type { Runtime } from '../runtime/runtime';
import type { RootState } from '../store/store';
import { getVault } from '../vault/get-vault';
import type { Vault } from '../vault/vault';
import { DECOY_PREFERENCES_RECORD, type Preferences } from './records';
import { preferencesQueued } from './slice';

/** False while locked, in the decoy, and in a vault that belongs to an earlier account. */
export function isAccountVaultOpen(vault: Vault): boolean {
  const { status, isEarlierVault } = vault.state.get();
  return status === 'unlocked' && !isEarlierVault && !vault.isDecoyOpen();
}

/**
 * A decoy starts with the name, language and icon, which anyone holding the phone can already see,
 * and with the default of everything else.
 */
export function getPreferences({ account, alerts, quickExit }: RootState, vault: Vault): Preferences {
  const visiblePreferences = {
    language: account.language,
    displayName: account.displayName,
    isDisguised: quickExit.isDisguised,
  };
  if (!vault.isDecoyOpen()) return { ...visiblePreferences, isLocationSecret: alerts.isLocationSecret };
  const [record] = vault.records.getList(DECOY_PREFERENCES_RECORD).records;
  return {
    language: account.language,
    displayName: record?.displayName ?? visiblePreferences.displayName,
    isDisguised: record?.isDisguised ?? visiblePreferences.isDisguised,
    isLocationSecret: record?.isLocationSecret ?? false,
  };
}

/** The choice is on disk before the icon changes, because Android may then close the app. */
async function applyDisguise({ store, flushStore, adapters }: Runtime, isDisguised: boolean): Promise<void> {
  const wasDisguised = store.getState().quickExit.isDisguised;
  store.dispatch(disguiseChanged(isDisguised));
  try {
    await flushStore();
    await adapters.launcher.setDisguised(isDisguised);
  } catch (error) {
    store.dispatch(disguiseChanged(wasDisguised));
    throw error;
  }
}

async function updateDecoyPreferences(runtime: Runtime, changes: Partial<Preferences>): Promise<void> {
  const { records } = getVault(runtime);
  const [record = { id: createUuid(runtime.adapters.vault.crypto) }] =
    await records.list(DECOY_PREFERENCES_RECORD);
  await records.save(DECOY_PREFERENCES_RECORD, { ...record, ...changes });
}

export async function updatePreferences(runtime: Runtime, changes: Partial<Preferences>): Promise<void> {
  if (getVault(runtime).isDecoyOpen()) return updateDecoyPreferences(runtime, changes);
  const { store, session } = runtime;
  const { language, displayName, isLocationSecret, isDisguised } = changes;
  if (language !== undefined) store.dispatch(languageChanged(language));
  if (displayName !== undefined) store.dispatch(displayNameChanged(displayName));
  if (isLocationSecret !== undefined) {
    const sessionToken = session.getToken();
    store.dispatch(alertActions.locationSecrecyChanged(isLocationSecret));
    if (sessionToken !== null)
      store.dispatch(preferencesQueued({ sessionToken, changes: { isLocationSecret } }));
  }
  if (isDisguised !== undefined) await applyDisguise(runtime, isDisguised);
  await runtime.flushStore();
}
