import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSurroundings, type Position, type Surroundings } from '../../api/generated';

const STALE_TIME_MS = 10 * 60_000;

/** Rounding to `decimalCount` decimals keeps every ping from causing a request. */
export function useSurroundings(
  position: Position | null,
  decimalCount: number,
): UseQueryResult<Surroundings | null> {
  const point = position && {
    lat: Number(position.lat.toFixed(decimalCount)),
    lng: Number(position.lng.toFixed(decimalCount)),
  };
  return useQuery({
    queryKey: ['surroundings', point],
    queryFn: async ({ signal }) => (point ? (await getSurroundings({ body: point, signal })).data : null),
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
