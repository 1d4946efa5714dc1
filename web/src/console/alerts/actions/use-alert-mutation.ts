import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AlertDetail } from '../../../api/generated';
import { useFeedCommands } from '../feed/AlertFeed';

type AlertRequest = () => Promise<{ data: AlertDetail }>;

/** Runs one request on an alert and shows its result without waiting for the socket. */
export function useAlertMutation(): UseMutationResult<AlertDetail, Error, AlertRequest> {
  const { storeDetail } = useFeedCommands();
  return useMutation({
    mutationFn: async (sendRequest: AlertRequest) => (await sendRequest()).data,
    onSuccess: storeDetail,
  });
}
