import { isAxiosError } from 'axios';

interface ErrorBody {
  code?: string;
  message?: string;
}

const MESSAGES_BY_CODE: Record<string, string> = {
  staff_credentials_invalid:
    'The username, password or code is wrong. A code works once, so wait for a new one if you just used it.',
  staff_session_invalid: 'Your session has ended. Sign in again.',
  staff_role_required: 'Your role does not allow this.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  alert_owned_by_other: 'Another dispatcher is handling this alert. Take it over first.',
  alert_closed: 'This alert has already been closed.',
  invalid_transition: 'The alert has moved on since you chose this. Check its timeline.',
  service_unavailable: 'The server cannot reach its database. Try again in a moment.',
};

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<ErrorBody>(error) ? error.response?.data.code : undefined;
}

export function getErrorMessage(error: unknown): string {
  if (!isAxiosError<ErrorBody>(error) || !error.response) {
    return 'The server did not answer. Check the connection and try again.';
  }
  const { code = '', message } = error.response.data;
  return MESSAGES_BY_CODE[code] ?? message ?? 'The server had a problem. Try again.';
}
