import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectVaultSwitchTimeMs } from '../../src/alerts/earlier-accounts';
import { Banner } from '../../src/components/Banner';
import { useAdapters } from '../../src/runtime/hooks';
import { useAppSelector } from '../../src/store/hooks';
import { useVaultState } from '../../src/vault/hooks';
import { VaultNotices } from '../lock/VaultNotices';
import { useAppNavigation } from '../navigation/hooks';

const NOTICE_DURATION_MS = 30 * 24 * 3_600_000;

/** A new vault needs no PIN, so Home reports it while locked. Her own PIN then offers the way back. */
export function EarlierVaultNotice(): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { clock } = useAdapters().platform;
  const { status, isEarlierVault } = useVaultState();
  const switchTimeMs = useAppSelector(selectVaultSwitchTimeMs);
  const [mountTimeMs] = useState(() => clock.getWallTimeMs());
  if (isEarlierVault) return <VaultNotices />;
  if (status !== 'locked' || switchTimeMs === null || mountTimeMs - switchTimeMs > NOTICE_DURATION_MS)
    return null;
  return (
    <Banner
      testID="new-vault-notice"
      tone="warning"
      title={t('newVault.title')}
      message={t('newVault.message')}
      action={{
        testID: 'new-vault-unlock',
        label: t('newVault.unlock'),
        onPress: () => navigation.navigate('Vault'),
      }}
    />
  );
}
