import { useMutation } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAdapters } from '../../runtime/hooks';
import type { EvidenceItem } from '../../vault/evidence/types';
import { useVaultErrorMessage } from '../../vault/hooks';
import { ExhibitError } from '../export/exhibit-error';
import type { ExportRequest } from '../export/types';
import { useExport, useShareExport } from '../export/use-export';
import { getEvidenceTitle } from '../presentation';

interface ExportResultProps {
  request: ExportRequest;
  onWithhold: (itemIds: string[]) => void;
  onRestart: () => void;
  onShared: () => void;
}

export function ExportResult({ request, onWithhold, onRestart, onShared }: ExportResultProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const getErrorMessage = useVaultErrorMessage();
  const { WakeLock } = useAdapters().evidence;
  const state = useExport(request);
  const sharing = useMutation({ mutationFn: useShareExport(request), onSuccess: onShared });

  const joinTitles = (items: readonly EvidenceItem[]): string =>
    items.map((item) => getEvidenceTitle(item, t)).join(', ');
  const withholdItems = (items: readonly EvidenceItem[]): void =>
    onWithhold([...request.withheldIds, ...items.map(({ id }) => id)]);

  if (state.status === 'working') {
    return (
      <>
        <WakeLock />
        <Text testID="export-working">{t('export.working')}</Text>
        <ProgressBar progress={state.progress} label={t('export.working')} />
      </>
    );
  }

  if (state.status === 'failed') {
    const { error } = state;
    const { items, reason } = error instanceof ExhibitError ? error : { items: [], reason: error };
    return (
      <>
        <Banner
          testID="export-error"
          tone="danger"
          title={items.length === 1 ? joinTitles(items) : undefined}
          message={
            items.length > 1
              ? t('export.unavailable', { titles: joinTitles(items) })
              : getErrorMessage(reason)
          }
        />
        {items.length > 0 && (
          <Button
            testID="export-withhold"
            label={t(items.length > 1 ? 'export.withholdFiles' : 'export.withholdFile')}
            onPress={() => withholdItems(items)}
          />
        )}
        <Button
          testID="export-retry"
          variant={items.length > 0 ? 'secondary' : 'primary'}
          label={tCommon('actions.retry')}
          onPress={onRestart}
        />
      </>
    );
  }

  const { gpsItems } = state;
  const hasGpsData = gpsItems.length > 0;
  return (
    <>
      <Hero icon={FileCheck} title={t('export.ready')} message={t('export.unprotected')} />
      {hasGpsData && (
        <>
          <Banner
            testID="export-gps-warning"
            tone="warning"
            icon={MapPin}
            title={t('export.gpsTitle')}
            message={t('export.gpsMessage', {
              titles: joinTitles(gpsItems),
            })}
          />
          <Button
            testID="export-withhold"
            label={t('export.withholdFiles')}
            onPress={() => withholdItems(gpsItems)}
          />
        </>
      )}
      {sharing.isError && (
        <Banner testID="export-error" tone="danger" message={getErrorMessage(sharing.error)} />
      )}
      <Button
        testID="export-share"
        variant={hasGpsData ? 'secondary' : 'primary'}
        icon={Share2}
        label={t(hasGpsData ? 'export.shareWithGps' : 'export.share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(state)}
      />
    </>
  );
}
