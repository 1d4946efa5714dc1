import type { TFunction } from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertEngine } from '../../src/alerts/service';
import { getAlertTimeMs, hasEarlierLocationSecrecy, type LocalAlert } from '../../src/alerts/state';
import { usePermission } from '../../src/permissions/use-permission';
import { useAdapters, useService } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { usePreferences } from '../../src/settings/hooks';
import { useAppSelector } from '../../src/store/hooks';
import { ProgressRow } from './ProgressRow';

const STALE_FIX_AGE_MS = 30_000;

function formatAge(t: TFunction<'alerts'>, ageMs: number): string {
  const seconds = Math.max(0, Math.floor(ageMs / 1_000));
  if (seconds < 60) return t('age.seconds', { value: seconds });
  if (seconds < 3_600) return t('age.minutes', { value: Math.floor(seconds / 60) });
  return t('age.hours', { value: Math.floor(seconds / 3_600) });
}

function LocationOffRow(): ReactElement {
  const { t } = useTranslation('alerts');
  const { linking } = useAdapters().platform;
  const engine = useService(getAlertEngine);
  const permission = usePermission('location');

  const enableLocation = async (): Promise<void> => {
    if (permission.status === 'granted') await linking.openAppSettings();
    else await permission.request();
    engine.restartTracking();
  };
  return (
    <ProgressRow
      testID="alert-location"
      icon={MapPinOff}
      status="problem"
      title={t('location.unavailable')}
      subtitle={t('location.unavailableDetail')}
      onPress={() => void enableLocation().catch((error: unknown) => logError('Enabling location', error))}
    />
  );
}

export function LocationRow({ alert, wallTimeMs }: { alert: LocalAlert; wallTimeMs: number }): ReactElement {
  const { t } = useTranslation('alerts');
  const isAvailable = useAppSelector((state) => state.alerts.isLocationAvailable);
  const isSecret = usePreferences().isLocationSecret || hasEarlierLocationSecrecy(alert);
  const { sharedFix, latestFix } = alert;
  const ageMs = getAlertTimeMs(alert, wallTimeMs) - (sharedFix?.timestampMs ?? -Infinity);
  const isFresh = ageMs <= STALE_FIX_AGE_MS;
  const rowProps = { testID: 'alert-location', icon: MapPin };

  if (!isAvailable && !isFresh) return <LocationOffRow />;
  if (!sharedFix) {
    return (
      <ProgressRow
        {...rowProps}
        status="waiting"
        title={t(latestFix ? 'location.unsent' : 'location.searching')}
      />
    );
  }
  const freshTitle = t(isSecret ? 'location.sharingSecret' : 'location.sharing');
  return (
    <ProgressRow
      {...rowProps}
      status={isFresh ? 'confirmed' : 'problem'}
      title={isFresh ? freshTitle : t('location.stale')}
      subtitle={t('location.detail', { metres: Math.ceil(sharedFix.accuracyM), age: formatAge(t, ageMs) })}
    />
  );
}
