import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../src/components/ErrorState';
import { LoadingState } from '../../src/components/LoadingState';
import { Screen } from '../../src/components/Screen';
import { useVault, useVaultState } from '../../src/vault/hooks';

/** Shown until the keys are read from secure storage. */
export function VaultLoadingScreen(): ReactElement {
  const { t } = useTranslation('vault');
  const vault = useVault();
  const { status } = useVaultState();
  const retry = useMutation({ mutationFn: () => vault.waitUntilLoaded() });
  return (
    <Screen testID="vault-loading-screen">
      {status === 'error' && !retry.isPending ? (
        <ErrorState message={t('lock.loadFailed')} onRetry={() => retry.mutate()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
