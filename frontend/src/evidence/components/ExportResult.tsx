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
import { useVaultErrorMessage } from '../../vault/hooks';
import { ExhibitError } from '../export/create-export';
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
  const state = useExport(request);
  const sharing = useMutation({ mutationFn: useShareExport(request), onSuccess: onShared });

  if (state.status === 'working') {
    return (
      <>
        <Text testID="export-working">{t('export.working')}</Text>
        <ProgressBar progress={state.progress} label={t('export.working')} />
      </>
    );
  }

  if (state.status === 'failed') {
    const { error } = state;
    const item = error instanceof ExhibitError ? error.item : null;
    return (
      <>
        <Banner
          testID="export-error"
          tone="danger"
          title={item ? getEvidenceTitle(item, t) : undefined}
          message={getErrorMessage(error instanceof ExhibitError ? error.reason : error)}
        />
        <Button testID="export-retry" label={tCommon('actions.retry')} onPress={onRestart} />
        {item && (
          <Button
            testID="export-withhold"
            variant="secondary"
            label={t('export.withholdFile')}
            onPress={() => onWithhold([...request.withheldIds, item.id])}
          />
        )}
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
              titles: gpsItems.map((item) => getEvidenceTitle(item, t)).join(', '),
            })}
          />
          <Button
            testID="export-withhold"
            label={t('export.withholdGps')}
            onPress={() => onWithhold([...request.withheldIds, ...gpsItems.map(({ id }) => id)])}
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
