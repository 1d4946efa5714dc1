import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getServicesById, type ServicePoint } from '../api/generated';

/** The result omits services that have been retired. */
export function useServicesById(ids: string[]): UseQueryResult<ServicePoint[]> {
  return useQuery({
    queryKey: ['services-by-id', ids],
    enabled: ids.length > 0,
    queryFn: async ({ signal }) => (await getServicesById({ query: { ids }, signal })).data,
  });
}
