import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { getStaffProfile, type StaffProfile } from '../../api/generated';
import { getErrorStatus } from '../api-errors';
import { queryClient } from '../query-client';

type Session = StaffProfile | 'signed-out' | 'ended';

const RETRY_INTERVAL_MS = 5000;

async function fetchSession(): Promise<Session> {
  try {
    return (await getStaffProfile()).data;
  } catch (error) {
    if (getErrorStatus(error) === 401) {
      return 'signed-out';
    }
    throw error;
  }
}

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: fetchSession,
  staleTime: Infinity,
  refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
});

export function startSession(profile: StaffProfile): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== sessionQuery.queryKey[0] });
  queryClient.setQueryData(sessionQuery.queryKey, profile);
}

/** Returns to the sign-in page when the server no longer accepts the session. */
export function endSession(): void {
  queryClient.setQueryData(sessionQuery.queryKey, (session) =>
    typeof session === 'object' ? 'ended' : session,
  );
}

export const StaffContext = createContext<StaffProfile | null>(null);

export function useStaff(): StaffProfile {
  const profile = use(StaffContext);
  if (!profile) {
    throw new Error('useStaff requires a StaffContext ancestor');
  }
  return profile;
}
