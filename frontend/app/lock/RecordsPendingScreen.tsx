import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../src/components/ErrorState';
import { LoadingState } from '../../src/components/LoadingState';
import { Screen } from '../../src/components/Screen';
import { useVault } from '../../src/vault/hooks';
import type { RecordsStatus } from '../../src/vault/records/record-store';

/** Replaces a screen until the vault's records are ready. */
export function RecordsPendingScreen({
  title,
  status,
}: {
  title: string;
  status: RecordsStatus;
}): ReactElement {
  const { t } = useTranslation();
  const vault = useVault();
  return (
    <Screen testID="records-pending-screen" title={title}>
      {status === 'error' ? (
        <ErrorState message={t('failure.message')} onRetry={() => vault.records.reload()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
