import type { ContactStatus, PhoneAlertContact } from '../api/generated';
import { useRuntime } from '../runtime/hooks';
import { useVault, useVaultState } from '../vault/hooks';
import type { LocalAlert } from './state';
import { useAlertContacts } from './use-alert-contacts';

export interface DisplayedContact {
  label: string;
  /** Null until the server has the alert. */
  status: ContactStatus | null;
}

function getInitial(name: string): string {
  return `${(/[\p{L}\p{N}]/u.exec(name)?.[0] ?? '?').toUpperCase()}.`;
}

/** Returns the recipients that only an earlier account has. No screen names or counts them. */
export function getEarlierRecipients({ serverAlert, earlierAccounts = [] }: LocalAlert): PhoneAlertContact[] {
  const earlierIds = earlierAccounts.flatMap(({ contacts }) => contacts ?? []).map(({ id }) => id);
  return serverAlert?.contacts.filter(({ id }) => earlierIds.includes(id)) ?? [];
}

/**
 * An alert needs no PIN, so its recipients are initials unless its own account's vault is open.
 * The decoy shows its own contacts with the statuses of the real ones.
 */
export function useDisplayedContacts(alert: LocalAlert): DisplayedContact[] {
  const { session } = useRuntime();
  const vault = useVault();
  const { status, isEarlierVault } = useVaultState();
  const savedContacts = useAlertContacts();
  const { serverAlert } = alert;
  // Before the server answers, only the existence of contacts is shown.
  if (!serverAlert) return savedContacts.map(() => ({ label: '', status: null }));

  const earlierRecipients = getEarlierRecipients(alert);
  const recipients = serverAlert.contacts.filter((contact) => !earlierRecipients.includes(contact));
  if (vault.isDecoyOpen()) {
    return savedContacts.map(({ name }, index) => ({
      label: name,
      status: (recipients[index] ?? recipients[0])?.status ?? 'sent',
    }));
  }
  const canShowNames = status === 'unlocked' && !isEarlierVault && alert.sessionToken === session.getToken();
  return recipients.map((recipient) => ({
    label: canShowNames ? recipient.name : getInitial(recipient.name),
    status: recipient.status,
  }));
}
