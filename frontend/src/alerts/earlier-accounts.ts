import { displayNameChanged, signedIn, unfetchedFieldsChanged } from '../account/slice';
import type { EarlierAccount } from '../api/generated';
import { contactsReplaced, contactsRestored } from '../contacts/slice';
import type { Runtime } from '../runtime/runtime';
import type { AppStore, RootState } from '../store/store';
import { toApiRecipients } from './engine/protocol';
import { alertActions } from './slice';
import type { AccountSnapshot } from './state';

/** The server's limit. It keeps `alert.start` within the frame size however many vaults are created. */
const MAX_EARLIER_ACCOUNT_COUNT = 2;

/** Omits concealed accounts: a location never goes to contacts that no screen may mention. */
function selectSnapshots({ alerts }: RootState): AccountSnapshot[] {
  return alerts.vaultHistory.flatMap(({ snapshot }) => (snapshot && !snapshot.isConcealed ? [snapshot] : []));
}

export function selectHasEarlierAccount(state: RootState): boolean {
  return selectSnapshots(state).length > 0;
}

/** A new vault needs no PIN, so alerts also carry the accounts that it superseded. Undefined if none. */
export function selectEarlierAccounts(state: RootState): EarlierAccount[] | undefined {
  const accounts = selectSnapshots(state)
    .slice(0, MAX_EARLIER_ACCOUNT_COUNT)
    .map(({ displayName, contacts, isLocationSecret }) => ({
      displayName,
      contacts: toApiRecipients(contacts),
      isLocationSecret,
    }));
  return accounts.length > 0 ? accounts : undefined;
}

/** Returns when the phone last moved to a newer vault, or null if alerts carry no earlier account. */
export function selectVaultSwitchTimeMs(state: RootState): number | null {
  return selectSnapshots(state).at(-1)?.leftAtMs ?? null;
}

function createSnapshot({ store, adapters }: Runtime): AccountSnapshot | null {
  const { account, alerts, contacts, onboarding } = store.getState();
  // Linking a vault increments `revision`, and only a sign-out or deletion resets it.
  if (contacts.revision === 0) return null;
  return {
    displayName: account.displayName,
    phone: account.phone,
    contacts: contacts.items,
    hasUnsyncedContacts: contacts.revision !== contacts.syncedRevision,
    isLocationSecret: alerts.isLocationSecret,
    unfetchedFields: account.unfetchedFields,
    leftAtMs: adapters.platform.clock.getWallTimeMs(),
    isConcealed: onboarding.step !== 'complete',
  };
}

function applySnapshot(store: AppStore, snapshot: AccountSnapshot): void {
  const { displayName, phone, contacts, hasUnsyncedContacts, isLocationSecret } = snapshot;
  if (phone !== null) store.dispatch(signedIn({ phone }));
  store.dispatch(displayNameChanged(displayName));
  store.dispatch(hasUnsyncedContacts ? contactsReplaced(contacts) : contactsRestored(contacts));
  store.dispatch(alertActions.locationSecrecyChanged(isLocationSecret));
  store.dispatch(unfetchedFieldsChanged(snapshot.unfetchedFields));
}

/**
 * Saves a snapshot of the account in the store and applies that of `vaultId`, which needs no connection.
 * `previousVaultIds` are the phone's vaults before the switch, the primary one first.
 * Returns false if `vaultId` has no snapshot.
 */
export function applyVaultSwitch(
  runtime: Runtime,
  previousVaultIds: readonly string[],
  vaultId: string,
): boolean {
  const { store } = runtime;
  const [previousVaultId = vaultId] = previousVaultIds;
  const snapshot = store.getState().alerts.vaultHistory.find((entry) => entry.vaultId === vaultId)?.snapshot;
  store.dispatch(
    alertActions.vaultSwitched({
      previousVaultId,
      previousSnapshot: createSnapshot(runtime),
      vaultId,
      isNewOnPhone: !previousVaultIds.includes(vaultId),
    }),
  );
  if (snapshot) applySnapshot(store, snapshot);
  return Boolean(snapshot);
}
