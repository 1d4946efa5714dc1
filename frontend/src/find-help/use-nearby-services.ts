import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Coordinates } from '../adapters/find-help';
import { searchServices, type SearchServicesData, type ServiceSearchResponse } from '../api/generated';
import { useAdapters, useIsOnline } from '../runtime/hooks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { roundCoordinates } from './geo';
import {
  DEFAULT_RADIUS_KM,
  matchesFilter,
  sortByDistance,
  type NearbyService,
  type ServiceFilter,
} from './services';
import { listCached, type CachedList } from './slice';

const STALE_TIME_MS = 5 * 60_000;

export type NearbyServices = { services: NearbyService[] } & (
  | { status: 'idle' | 'loading' }
  | { status: 'live'; radiusKm: number }
  | { status: 'cached'; savedAtMs: number; retrySearch: () => void }
  | { status: 'failed'; error: unknown; retrySearch: () => void }
);

function buildQuery(origin: Coordinates, filter: ServiceFilter): SearchServicesData['query'] {
  const area = { ...roundCoordinates(origin), radiusKm: DEFAULT_RADIUS_KM };
  if (filter === 'all') return area;
  return filter === 'care_centre' ? { ...area, kind: filter } : { ...area, category: filter };
}

/** Returns the first of `lists` that has a service for `filter`, reduced to those services. */
function findFallbackList(lists: (CachedList | null)[], filter: ServiceFilter): CachedList | undefined {
  return lists
    .flatMap((list) =>
      list ? { ...list, services: list.services.filter((service) => matchesFilter(service, filter)) } : [],
    )
    .find((list) => list.services.length > 0);
}

interface SearchOptions {
  origin: Coordinates | null;
  filter: ServiceFilter;
  /** True if `origin` is the phone's position. Only then is the unfiltered list persisted. */
  isDeviceOrigin?: boolean;
}

/** Searches around `origin`. Offline or after a failure, it gives the last list if there is one. */
export function useNearbyServices({ origin, filter, isDeviceOrigin = false }: SearchOptions): NearbyServices {
  const { clock } = useAdapters().platform;
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const [lastList, setLastList] = useState<CachedList | null>(null);
  const persistedList = useAppSelector((state) => state.findHelp.cachedList);
  const cachedList = findFallbackList([lastList, persistedList], filter);
  const query = origin && buildQuery(origin, filter);

  const search = useQuery({
    // `isOnline` in the key repeats the search when the connection returns.
    queryKey: ['nearby-services', query, isOnline],
    staleTime: STALE_TIME_MS,
    queryFn:
      query === null
        ? skipToken
        : async ({ signal }): Promise<ServiceSearchResponse> => {
            const { data } = await searchServices({ query, signal });
            if (data.services.length > 0) {
              const list = { services: data.services, savedAtMs: clock.getWallTimeMs() };
              setLastList(list);
              if (isDeviceOrigin && filter === 'all') dispatch(listCached(list));
            }
            return data;
          },
  });
  const retrySearch = (): void => {
    if (query) void search.refetch();
  };

  if (search.data && !search.isError) {
    return {
      status: 'live',
      radiusKm: search.data.radiusKm,
      services: sortByDistance(search.data.services, origin),
    };
  }
  // A weak signal takes up to 20 s to fail, so the cached list shows from the first moment offline.
  if (cachedList && (!isOnline || search.isError)) {
    return {
      status: 'cached',
      savedAtMs: cachedList.savedAtMs,
      retrySearch,
      services: sortByDistance(cachedList.services, origin),
    };
  }
  if (search.isError) return { status: 'failed', error: search.error, retrySearch, services: [] };
  return { status: query ? 'loading' : 'idle', services: [] };
}
