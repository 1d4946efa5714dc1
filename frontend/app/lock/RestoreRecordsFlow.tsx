import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ErrorState } from '../../src/components/ErrorState';
import { Hero } from '../../src/components/Hero';
import { LoadingState } from '../../src/components/LoadingState';
import { Screen } from '../../src/components/Screen';
import { useAdapters } from '../../src/runtime/hooks';
import { countVisibleRecords, type RestoreSummary } from '../../src/vault/account/vault-restore';
import { EVIDENCE_RECORD } from '../../src/vault/evidence/types';
import { useVault, useVaultErrorMessage, useVaultRecords } from '../../src/vault/hooks';
import { RestoreDoneFlow } from './RestoreDoneFlow';

function RestoreProgressScreen(): ReactElement {
  const { t } = useTranslation('vault');
  const { WakeLock } = useAdapters().evidence;
  const count = useVaultRecords(EVIDENCE_RECORD).records.length;
  const lines = [t('restore.downloading'), ...(count > 0 ? [t('restored.evidenceCount', { count })] : [])];
  return (
    <Screen testID="restore-progress-screen">
      <WakeLock />
      <LoadingState message={lines.join('\n')} />
    </Screen>
  );
}

/** Downloads the open vault's records and offers recently deleted ones back. */
export function RestoreRecordsFlow({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation('vault');
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const finish = useMutation({
    async mutationFn({ summary, shouldUndelete }: { summary: RestoreSummary; shouldUndelete: boolean }) {
      await vault.restore.finish(summary, { shouldUndelete });
      vault.importPanicEvidence();
    },
  });
  const download = useMutation({
    async mutationFn() {
      const summary = await vault.autoLock.runSuspended(() => vault.restore.downloadRecords());
      if (countVisibleRecords(summary.deletedRecords) === 0)
        await finish.mutateAsync({ summary, shouldUndelete: false });
      return summary;
    },
  });
  const { mutate: startDownload, data: summary } = download;
  useEffect(() => startDownload(), [startDownload]);

  if (download.isError) {
    return (
      <Screen
        testID="restore-error-screen"
        footer={<Button testID="restore-later" variant="text" label={t('restore.later')} onPress={onDone} />}
      >
        <ErrorState message={getErrorMessage(download.error)} onRetry={() => startDownload()} />
      </Screen>
    );
  }
  if (!summary) return <RestoreProgressScreen />;
  if (finish.isSuccess) return <RestoreDoneFlow unreadableCount={summary.unreadableCount} onDone={onDone} />;
  return (
    <Screen
      testID="restore-deleted-screen"
      footer={
        <>
          <Button
            testID="restore-undelete"
            label={t('deleted.bringBack')}
            isLoading={finish.isPending}
            onPress={() => finish.mutate({ summary, shouldUndelete: true })}
          />
          <Button
            testID="restore-keep-deleted"
            variant="text"
            label={t('deleted.leave')}
            isDisabled={finish.isPending}
            onPress={() => finish.mutate({ summary, shouldUndelete: false })}
          />
        </>
      }
    >
      <Hero
        icon={ArchiveRestore}
        title={t('deleted.title')}
        message={t('deleted.message', { count: countVisibleRecords(summary.deletedRecords) })}
      />
      <Banner message={t('deleted.note')} />
      {finish.isError && <Banner tone="danger" message={getErrorMessage(finish.error)} />}
    </Screen>
  );
}
