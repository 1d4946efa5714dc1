import { useTranslation } from 'react-i18next';

import type { ServicePoint } from '../api/generated';
import { useFormatters } from '../formatting/use-formatters';
import { getServiceType } from './services';

const HOURS_ALWAYS_OPEN = '24h';
const NO_BREAK_SPACE = '\u00a0';
/** Below this, the distance to a town's centre says nothing about the distance to the service. */
const MIN_TOWN_DISTANCE_KM = 3;

interface ServiceText {
  /** The type of service and how far away it is. */
  summary: string;
  hours: string;
}

export function useServiceText(service: ServicePoint, distanceKm?: number): ServiceText {
  const { t } = useTranslation('findHelp');
  const formatters = useFormatters();
  const formatDistance = (km: number): string => formatters.formatDistance(km).replace(' ', NO_BREAK_SPACE);

  const describeLocation = (): (string | null)[] => {
    if (distanceKm === undefined) return [service.town];
    if (service.locationPrecision === 'exact') return [formatDistance(distanceKm)];
    if (distanceKm < MIN_TOWN_DISTANCE_KM) return [service.town, t('service.inThisArea')];
    return [service.town, t('service.aboutDistance', { distance: formatDistance(Math.round(distanceKm)) })];
  };
  const hours = service.hours === HOURS_ALWAYS_OPEN ? t('service.alwaysOpen') : service.hours;
  return {
    summary: [t(`types.${getServiceType(service)}`), ...describeLocation()].filter(Boolean).join(' · '),
    hours: hours ?? t('service.hoursUnknown'),
  };
}
