import { useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../adapters/find-help';
import { getCurrentLocation } from '../alerts/current-location';
import { usePermission } from '../permissions/use-permission';
import { useAdapters } from '../runtime/hooks';
import { logError } from '../runtime/log-error';

export interface DeviceOrigin {
  origin: Coordinates | null;
  status: 'locating' | 'located' | 'unavailable' | 'not-allowed' | 'blocked';
  /** Asks for the permission if it is missing, or else takes a new fix. */
  requestLocation: () => void;
}

/** Never prompts by itself: without the permission, `origin` stays null until `requestLocation` is called. */
export function useDeviceOrigin(): DeviceOrigin {
  const adapters = useAdapters();
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';
  const fix = useQuery({
    queryKey: ['device-origin'],
    enabled: isGranted,
    gcTime: 0,
    queryFn: () => getCurrentLocation(adapters),
  });

  const requestLocation = (): void => {
    const request = isGranted ? fix.refetch() : permission.request();
    request.catch((error: unknown) => logError('Requesting the location', error));
  };
  const getStatus = (): DeviceOrigin['status'] => {
    if (permission.status === null) return 'locating';
    if (!isGranted) return permission.status === 'blocked' ? 'blocked' : 'not-allowed';
    if (fix.data) return 'located';
    return fix.isFetching ? 'locating' : 'unavailable';
  };
  const origin = isGranted && fix.data ? { lat: fix.data.lat, lng: fix.data.lng } : null;
  return { origin, status: getStatus(), requestLocation };
}
