import { isAxiosError } from 'axios';

import { getErrorCode } from '../api/errors';

const TRANSIENT_STATUSES = [408, 429];
/** `unknown` is a response that is not the API's, such as a proxy's. */
const TRANSIENT_CODES = ['unknown', 'offset_mismatch', 'malformed_upload'];

/** True if the same request can never succeed. */
export function isRefusal(error: unknown): boolean {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  const isClientError = status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
  return isClientError && !TRANSIENT_CODES.includes(getErrorCode(error));
}
