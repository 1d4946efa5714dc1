import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { useRuntime } from '../../src/runtime/hooks';
import { switchAccount } from '../../src/vault/account/account-actions';
import { useUnreadableCount, useVault, useVaultErrorMessage, useVaultState } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';

/** The banners about the open vault as a whole. Render them inside the PIN gate. */
export function VaultNotices(): ReactElement {
  const { t } = useTranslation('vault');
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const { isRecoveryCodeConfirmed, backupConnection, isRestorePending, isEarlierVault } = useVaultState();
  const unreadableCount = useUnreadableCount();
  const reopening = useMutation({
    mutationFn: () => switchAccount(runtime, () => vault.account.makeOpenVaultPrimary()),
  });
  const isConnected = backupConnection === 'connected';

  return (
    <>
      {!isConnected && (
        <Banner
          testID={`notice-${backupConnection}`}
          tone="warning"
          title={t(backupConnection === 'replaced' ? 'notices.replacedTitle' : 'notices.disconnectedTitle')}
          message={t('notices.disconnected')}
          action={{
            testID: 'notice-reconnect',
            label: t('notices.reconnect'),
            onPress: () => navigation.navigate('Restore'),
          }}
        />
      )}
      {isConnected && isEarlierVault && (
        <Banner
          testID="notice-earlier-vault"
          title={t('notices.earlierTitle')}
          message={reopening.isError ? getErrorMessage(reopening.error) : t('notices.earlier')}
          action={{
            testID: 'notice-use-vault',
            label: t('notices.useVault'),
            onPress: () => reopening.mutate(),
          }}
        />
      )}
      {isConnected && isRestorePending && (
        <Banner
          testID="notice-restore-pending"
          message={t('notices.restorePending')}
          action={{
            testID: 'notice-finish-restore',
            label: t('notices.finishRestore'),
            onPress: () => navigation.navigate('FinishRestore'),
          }}
        />
      )}
      {!isRecoveryCodeConfirmed && (
        <Banner
          testID="notice-recovery-code"
          tone="warning"
          icon={KeyRound}
          title={t('recoveryCode.title')}
          message={t('recoveryCode.warning')}
          action={{
            testID: 'notice-save-code',
            label: t('notices.saveCode'),
            onPress: () => navigation.navigate('RecoveryCode'),
          }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          testID="notice-unreadable"
          tone="warning"
          message={t('notices.unreadable', { count: unreadableCount })}
        />
      )}
    </>
  );
}
