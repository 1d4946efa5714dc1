import {
  displayNameChanged,
  displayNameOverridden,
  languageChanged,
  languageOverridden,
} from '../account/slice';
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

/** The name, language and icon show without a PIN, so they are the same in the decoy and while locked. */
export function getPreferences({ account, alerts, quickExit }: RootState, vault: Vault): Preferences {
  const [decoyRecord] = vault.records.getList(DECOY_PREFERENCES_RECORD).records;
  return {
    language: account.language,
    displayName: account.displayNameOverride ?? account.displayName,
    isDisguised: quickExit.isDisguised,
    isLocationSecret: vault.isDecoyOpen()
      ? (decoyRecord?.isLocationSecret ?? false)
      : alerts.isLocationSecret,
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

async function updateDecoyPreferences(
  runtime: Runtime,
  { language, displayName, isLocationSecret }: Partial<Preferences>,
): Promise<void> {
  const { store, adapters } = runtime;
  if (language !== undefined) store.dispatch(languageOverridden(language));
  if (displayName !== undefined) store.dispatch(displayNameOverridden(displayName));
  if (isLocationSecret === undefined) return;
  const vault = getVault(runtime);
  const vaultId = vault.state.get().openVaultId ?? undefined;
  const [{ id } = { id: createUuid(adapters.vault.crypto) }] =
    await vault.records.list(DECOY_PREFERENCES_RECORD);
  await vault.records.save(DECOY_PREFERENCES_RECORD, { id, isLocationSecret }, vaultId);
}

function updateAccountPreferences(
  { store, session }: Runtime,
  { language, displayName, isLocationSecret }: Partial<Preferences>,
): void {
  if (language !== undefined) store.dispatch(languageChanged(language));
  if (displayName !== undefined) store.dispatch(displayNameChanged(displayName));
  if (isLocationSecret === undefined) return;
  const sessionToken = session.getToken();
  store.dispatch(alertActions.locationSecrecyChanged(isLocationSecret));
  if (sessionToken !== null)
    store.dispatch(preferencesQueued({ sessionToken, changes: { isLocationSecret } }));
}

export async function updatePreferences(runtime: Runtime, changes: Partial<Preferences>): Promise<void> {
  if (getVault(runtime).isDecoyOpen()) await updateDecoyPreferences(runtime, changes);
  else updateAccountPreferences(runtime, changes);
  // The icon belongs to the phone. One that failed to change would reveal the decoy.
  if (changes.isDisguised !== undefined) await applyDisguise(runtime, changes.isDisguised);
  await runtime.flushStore();
}
