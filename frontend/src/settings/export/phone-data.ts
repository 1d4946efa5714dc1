import { DECOY_CONTACT_RECORD } from '../../contacts/use-contacts';
import type { TrustedContact } from '../../contacts/slice';
import type { Runtime } from '../../runtime/runtime';
import { EVIDENCE_BACKUP_RECORD, EVIDENCE_RECORD, type EvidenceItem } from '../../vault/evidence/types';
import { getVault } from '../../vault/get-vault';
import type { RecordValue } from '../../vault/records/record-kind';
import { getPreferences, isAccountVaultOpen } from '../preferences';
import { DECOY_PREFERENCES_RECORD, type Preferences } from '../records';

/** These kinds have a section of their own. A decoy's kinds would also identify it. */
const SEPARATE_KIND_NAMES = [
  EVIDENCE_RECORD,
  EVIDENCE_BACKUP_RECORD,
  DECOY_CONTACT_RECORD,
  DECOY_PREFERENCES_RECORD,
].map(({ name }) => name);

export interface PhoneData {
  settings: Preferences & { phone: string | null; isWifiOnly: boolean };
  contacts: readonly TrustedContact[];
  evidence: EvidenceItem[];
  /** Every other vault record, by the name of its kind. */
  records: Record<string, RecordValue[]>;
  activity: object;
}

/** Holds no key, recovery code or session token, and nothing about the duress PIN. */
export async function collectPhoneData(runtime: Runtime): Promise<PhoneData> {
  const vault = getVault(runtime);
  const evidence = await vault.evidence.list();
  const records: PhoneData['records'] = {};
  for (const { kind, value } of await vault.records.listAll()) {
    if (!SEPARATE_KIND_NAMES.includes(kind)) (records[kind] ??= []).push(value);
  }

  const state = runtime.store.getState();
  const isAccountVault = isAccountVaultOpen(vault);
  return {
    settings: {
      phone: state.account.phone,
      ...getPreferences(state, vault),
      isWifiOnly: vault.state.get().isWifiOnly,
    },
    contacts: isAccountVault ? state.contacts.items : vault.records.getList(DECOY_CONTACT_RECORD).records,
    evidence,
    records,
    activity: isAccountVault
      ? {
          alerts: state.alerts.items.map(({ id, startedAtMs, latestFix }) => ({
            id,
            startedAt: new Date(startedAtMs).toISOString(),
            latestFix,
          })),
          checkInTimer: state.checkIn.timer,
          lastServiceSearch: state.findHelp.cachedList,
        }
      : { alerts: [], checkInTimer: null, lastServiceSearch: null },
  };
}
