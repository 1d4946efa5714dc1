import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { ProgressBar } from '../../src/components/ProgressBar';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { useBackupStatus } from '../../src/evidence/components/use-backup-status';
import { getReceiptTime } from '../../src/evidence/presentation';
import { useFormatters } from '../../src/formatting/use-formatters';
import { colors, radii, spacing } from '../../src/theme';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { useVault, useVaultErrorMessage, useVaultState } from '../../src/vault/hooks';

export function EvidenceProof({ item }: { item: EvidenceItem }): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const { t: tVault } = useTranslation('vault');
  const { formatDateTime } = useFormatters();
  const vault = useVault();
  const { isWifiOnly } = useVaultState();
  const getErrorMessage = useVaultErrorMessage();
  const { syncState, failure, progress, label, icon, tone } = useBackupStatus(item.id);
  const receivedAt = getReceiptTime(item);
  const check = useMutation({
    mutationFn: () => vault.evidence.verifyIntegrity(item.id, () => vault.autoLock.recordActivity()),
  });

  function getBackupMessage(): string {
    if (failure === 'quota_exceeded' || failure === 'file_unavailable') return tVault(`errors.${failure}`);
    if (syncState === 'synced') return t('backup.syncedHint');
    return t(isWifiOnly && item.source !== 'panic' ? 'backup.wifiHint' : 'backup.waitingHint');
  }

  return (
    <>
      <SectionHeading>{t('detail.proof')}</SectionHeading>
      <ListCard>
        <ListRow
          testID="backup-status"
          icon={icon}
          tone={tone}
          title={label}
          subtitle={syncState === 'uploading' ? undefined : getBackupMessage()}
        >
          {syncState === 'uploading' && <ProgressBar progress={progress} label={label} />}
          {failure === 'upload_failed' && (
            <Button
              testID="backup-retry"
              variant="secondary"
              isCompact
              label={tCommon('actions.retry')}
              onPress={() => vault.backup.retryNow()}
            />
          )}
        </ListRow>
        <ListRow
          testID={receivedAt ? 'receipt' : 'receipt-pending'}
          icon={Stamp}
          tone={receivedAt ? 'success' : 'neutral'}
          title={t('receipt.title')}
          subtitle={
            receivedAt ? t('receipt.signed', { time: formatDateTime(receivedAt) }) : t('receipt.pending')
          }
        />
      </ListCard>
      <Card>
        <View>
          <Text variant="bodyStrong">{t('detail.hash')}</Text>
          <Text variant="caption" color="textMuted">
            {t('detail.hashHint')}
          </Text>
        </View>
        <Text testID="evidence-hash" variant="caption" style={styles.hash}>
          {item.sha256.match(/.{8}/g)?.join(' ')}
        </Text>
        {check.data === true && (
          <Banner testID="integrity-passed" tone="success" message={t('detail.intact')} />
        )}
        {check.data === false && (
          <Banner testID="integrity-failed" tone="danger" message={t('detail.damaged')} />
        )}
        {check.isError && (
          <Banner testID="integrity-error" tone="danger" message={getErrorMessage(check.error)} />
        )}
        <Button
          testID="check-integrity"
          variant="secondary"
          icon={ShieldCheck}
          label={t('detail.checkIntegrity')}
          isLoading={check.isPending}
          onPress={() => check.mutate()}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hash: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
    fontVariant: ['tabular-nums'],
    letterSpacing: 0.3,
  },
});
