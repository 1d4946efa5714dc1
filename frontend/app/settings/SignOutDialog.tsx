import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Dialog } from '../../src/components/Dialog';
import { useContacts } from '../../src/contacts/use-contacts';
import { hasDataToSend, REPORT_RECORD } from '../../src/reports/records';
import { useRuntime } from '../../src/runtime/hooks';
import { useHasUnsyncedPreferences, usePreferences } from '../../src/settings/hooks';
import { signOutOfPhone } from '../../src/settings/leave-account';
import { useVault, useVaultRecords } from '../../src/vault/hooks';
import { MutationError } from './MutationError';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const { backup } = useVault();
  const { isDisguised } = usePreferences();
  const unsyncedCount = useSyncExternalStore(backup.changes.subscribe, () => backup.getUnsyncedCount());
  const hasUnsyncedContacts = useContacts().hasUnsyncedChanges;
  const hasUnsyncedPreferences = useHasUnsyncedPreferences();
  const hasUnsentReport = useVaultRecords(REPORT_RECORD).records.some(hasDataToSend);
  const signOut = useMutation({ mutationFn: () => signOutOfPhone(runtime) });
  const hasWarning = unsyncedCount > 0 || hasUnsentReport || hasUnsyncedContacts || hasUnsyncedPreferences;

  return (
    <Dialog
      isVisible
      testID="sign-out-dialog"
      title={t('signOut.question')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.title')}
      isDestructive={hasWarning}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <Banner
          testID="sign-out-unsynced"
          tone="warning"
          message={t('signOut.unsynced', { count: unsyncedCount })}
        />
      )}
      {(hasUnsyncedContacts || hasUnsyncedPreferences) && (
        <Banner testID="sign-out-unsynced-settings" tone="warning" message={t('signOut.unsyncedSettings')} />
      )}
      {hasUnsentReport && (
        <Banner testID="sign-out-unsent-report" tone="warning" message={t('signOut.unsentReport')} />
      )}
      {isDisguised && <Banner message={t('signOut.disguised')} />}
      <MutationError error={signOut.error} />
    </Dialog>
  );
}
