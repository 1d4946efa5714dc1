import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendVerificationCode } from '../api/generated';
import type { CodeRequest } from '../onboarding/slice';
import { useAdapters } from '../runtime/hooks';
import { useAppSelector } from '../store/hooks';

/** Asks the server to text a sign-in code to an E.164 number. */
export function useCodeRequest(
  onCodeRequested: (request: CodeRequest) => void,
): UseMutationResult<unknown, Error, string> {
  const { clock } = useAdapters().platform;
  const language = useAppSelector((state) => state.account.language);
  return useMutation({
    mutationFn: (phone: string) => sendVerificationCode({ body: { phone, language } }),
    onSuccess: (_response, phone) => onCodeRequested({ phone, requestedAtMs: clock.getWallTimeMs() }),
  });
}
