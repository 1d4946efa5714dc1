import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { DirectoryEntry } from '../../api/generated';

export const DIRECTORY_QUERY_KEY = 'directory';

/** Sends one change, reloads the list, then calls `onDone` with the stored entry. */
export function useEntryMutation<Input = void>(
  sendChange: (input: Input) => Promise<{ data: DirectoryEntry }>,
  onDone: (entry: DirectoryEntry) => void,
): UseMutationResult<{ data: DirectoryEntry }, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: async ({ data }) => {
      await queryClient.invalidateQueries({ queryKey: [DIRECTORY_QUERY_KEY] });
      onDone(data);
    },
  });
}
