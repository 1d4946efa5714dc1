import { shallowEqual } from 'react-redux';

import type { Runtime, StartFeature } from '../runtime/runtime';
import { watchStore } from '../store/watch-store';
import { getVault } from '../vault/get-vault';
import { CASE_DATE_RECORD, CASE_RECORD } from './records';
import { planReminders } from './reminder-plan';
import { syncReminders } from './reminder-sync';
import { remindersPlanned } from './slice';

/** Copies the open vault's reminder times to the store. The decoy changes nothing. */
function updatePlan(runtime: Runtime): void {
  const { store, adapters } = runtime;
  const vault = getVault(runtime);
  const { openVaultId: vaultId, status } = vault.state.get();
  const cases = vault.records.getList(CASE_RECORD);
  if (vaultId === null || vault.isDecoyOpen() || cases.status !== 'ready') return;

  const dates = vault.records.getList(CASE_DATE_RECORD);
  // An open vault has another status only during a sign-out or a deletion.
  const reminders =
    status === 'unlocked'
      ? planReminders(cases.records, dates.records, adapters.platform.clock.getWallTimeMs())
      : [];
  const storedReminders = store.getState().cases.remindersByVaultId[vaultId] ?? [];
  const isUnchanged = shallowEqual(
    reminders.map(({ id }) => id),
    storedReminders.map(({ id }) => id),
  );
  if (!isUnchanged) store.dispatch(remindersPlanned({ vaultId, reminders }));
}

export const startCases: StartFeature = (runtime) => {
  const { store, adapters, i18n } = runtime;
  const vault = getVault(runtime);
  const requestSync = (): void => void syncReminders(runtime);

  i18n.on('languageChanged', requestSync);
  const stopFunctions = [
    () => i18n.off('languageChanged', requestSync),
    vault.records.changes.subscribe(() => updatePlan(runtime)),
    vault.state.subscribe(() => updatePlan(runtime)),
    watchStore(store, (state) => state.cases.remindersByVaultId, requestSync),
    adapters.platform.appState.subscribe((status) => {
      if (status === 'active') requestSync();
    }),
  ];
  requestSync();
  return () => stopFunctions.forEach((stop) => stop());
};
