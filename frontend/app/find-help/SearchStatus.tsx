import MapPinned from 'lucide-react-native/icons/map-pinned';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNetworkError, useErrorMessage } from '../../src/api/errors';
import { Banner } from '../../src/components/Banner';
import { EmptyState } from '../../src/components/EmptyState';
import { ErrorState } from '../../src/components/ErrorState';
import { LoadingState } from '../../src/components/LoadingState';
import { OfflineState } from '../../src/components/OfflineState';
import { Pill } from '../../src/components/Pill';
import { SectionHeading } from '../../src/components/SectionHeading';
import { DEFAULT_RADIUS_KM, type ServiceFilter } from '../../src/find-help/services';
import type { DeviceOrigin } from '../../src/find-help/use-device-origin';
import type { NearbyServices } from '../../src/find-help/use-nearby-services';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useIsOnline } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

interface SearchStatusProps {
  nearby: NearbyServices;
  device: DeviceOrigin;
  filter: ServiceFilter;
}

/** The header of the results, or the loading, empty or error state that replaces them. */
export function SearchStatus({ nearby, device, filter }: SearchStatusProps): ReactElement {
  const { t } = useTranslation('findHelp');
  const { t: tCommon } = useTranslation();
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  switch (nearby.status) {
    case 'idle':
      return isOnline ? <LocationPrompt device={device} /> : <OfflineState message={t('results.offline')} />;
    case 'loading':
      return <LoadingState message={t('results.loading')} />;
    case 'failed':
      return isNetworkError(nearby.error) ? (
        <OfflineState message={t('results.offline')} onRetry={nearby.retrySearch} />
      ) : (
        <ErrorState message={getErrorMessage(nearby.error)} onRetry={nearby.retrySearch} />
      );
    case 'cached':
      return (
        <>
          <Banner
            testID="cached-list"
            tone="warning"
            icon={WifiOff}
            title={t('results.cachedTitle', { date: formatDate(nearby.savedAtMs) })}
            message={t('results.cachedMessage')}
            action={
              isOnline
                ? { testID: 'retry', label: tCommon('actions.retry'), onPress: nearby.retrySearch }
                : undefined
            }
          />
          <ResultsHeading label={t('results.saved')} />
        </>
      );
    case 'live': {
      const radiusValues = { radiusKm: nearby.radiusKm, defaultRadiusKm: DEFAULT_RADIUS_KM };
      if (nearby.services.length === 0) {
        return (
          <EmptyState
            testID="no-services"
            icon={SearchX}
            title={t('results.emptyTitle', radiusValues)}
            message={t('results.emptyMessage')}
          />
        );
      }
      return (
        <>
          {filter === 'care_centre' && <Banner message={t('detail.careCentre')} />}
          {nearby.radiusKm > DEFAULT_RADIUS_KM && (
            <Banner testID="search-widened" message={t('results.widened', radiusValues)} />
          )}
          <ResultsHeading label={t('results.within', radiusValues)} />
        </>
      );
    }
  }
}

function ResultsHeading({ label }: { label: string }): ReactElement {
  const { t } = useTranslation('findHelp');
  const navigation = useAppNavigation();
  return (
    <View style={styles.heading}>
      <SectionHeading>{label}</SectionHeading>
      <Pill
        testID="open-helplines"
        icon={Phone}
        label={t('helplines.title')}
        onPress={() => navigation.navigate('Helplines')}
      />
    </View>
  );
}

function LocationPrompt({ device }: { device: DeviceOrigin }): ReactElement {
  const { t } = useTranslation('findHelp');
  const { t: tCommon } = useTranslation();
  if (device.status === 'locating' || device.status === 'located') {
    return <LoadingState message={t('location.locating')} />;
  }
  const { message, label } = {
    'not-allowed': { message: t('location.ask'), label: t('location.use') },
    blocked: { message: t('location.blocked'), label: tCommon('actions.openSettings') },
    unavailable: { message: t('location.unavailable'), label: tCommon('actions.retry') },
  }[device.status];
  return (
    <EmptyState
      testID={`location-${device.status}`}
      icon={MapPinned}
      title={t('location.title')}
      message={message}
      action={{ testID: 'location-action', label, onPress: device.requestLocation }}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
