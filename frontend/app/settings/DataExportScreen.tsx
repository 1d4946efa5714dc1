import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useIsOnline, useRuntime } from '../../src/runtime/hooks';
import { shareDataExport, type ExportSummary } from '../../src/settings/export/share-data-export';
import { MutationError } from './MutationError';
import { PinConfirmation } from './PinConfirmation';

function ExportResult({ hasServerData, missingItemCount }: ExportSummary): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      <Banner testID="export-done" tone="success" message={t('export.done')} />
      {!hasServerData && (
        <Banner testID="export-server-missing" tone="warning" message={t('export.serverMissing')} />
      )}
      {missingItemCount > 0 && (
        <Banner
          testID="export-items-missing"
          tone="warning"
          message={t('export.itemsMissing', { total: missingItemCount })}
        />
      )}
    </>
  );
}

function DataExport(): ReactElement {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const { WakeLock } = runtime.adapters.evidence;
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const {
    mutate,
    data: summary,
    error,
    isPending,
  } = useMutation({
    mutationFn() {
      setProgress(0);
      controllerRef.current = new AbortController();
      return shareDataExport(runtime, { signal: controllerRef.current.signal, onProgress: setProgress });
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return (
    <Screen
      testID="data-export-screen"
      footer={
        <>
          <MutationError error={error} />
          {isPending && (
            <>
              <WakeLock />
              <Text variant="caption" color="textMuted" align="center">
                {t('export.working')}
              </Text>
              <ProgressBar progress={progress} label={t('export.working')} />
            </>
          )}
          <Button
            testID="data-export-create"
            icon={Download}
            label={t('export.create')}
            isLoading={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <Hero icon={Download} title={t('export.title')} message={t('export.message')} />
      {summary ? (
        <ExportResult {...summary} />
      ) : (
        <>
          <OfflineBanner message={t('export.offline')} />
          <ListCard>
            <ListRow icon={Smartphone} title={t('export.phone.title')} subtitle={t('export.phone.text')} />
            {isOnline && (
              <ListRow icon={Server} title={t('export.server.title')} subtitle={t('export.server.text')} />
            )}
          </ListCard>
          <Banner tone="warning" message={t('export.warning')} />
        </>
      )}
    </Screen>
  );
}

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return <PinConfirmation title={t('export.title')}>{() => <DataExport />}</PinConfirmation>;
}
