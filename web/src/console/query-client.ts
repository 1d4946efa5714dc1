import { QueryClient } from '@tanstack/react-query';

import { getErrorStatus } from './api-errors';

const MAX_RETRY_COUNT = 2;

function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < MAX_RETRY_COUNT && (getErrorStatus(error) ?? 500) >= 500;
}

// With the default network mode, an action taken offline would wait and run later, unannounced.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: shouldRetry, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
