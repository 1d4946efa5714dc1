import { isVaultError } from '../errors';

/** Tries each candidate until the server accepts one. Rejects with the last refusal. */
export async function tryCredentials<Candidate, Result>(
  [candidate, ...others]: readonly [Candidate, ...Candidate[]],
  send: (candidate: Candidate) => Promise<Result>,
): Promise<Result> {
  try {
    return await send(candidate);
  } catch (error) {
    const [next, ...remaining] = others;
    if (next === undefined || !isVaultError(error, 'credentials_refused')) throw error;
    return tryCredentials([next, ...remaining], send);
  }
}
