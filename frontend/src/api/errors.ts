import { isAxiosError } from 'axios';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import { localesByNamespace } from '../i18n/namespaces';

/** True if the request got no response: no connection, or a timeout. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns the server's error `code`, `network` without a response, or `unknown`. */
export function getErrorCode(error: unknown): string {
  if (isNetworkError(error)) return 'network';
  const code = isAxiosError<{ code?: unknown } | null>(error) ? error.response?.data?.code : null;
  return typeof code === 'string' ? code : 'unknown';
}

/** Translates an error through the `errors.<code>` key of whichever namespace has one. */
function getErrorMessage(i18n: I18n, error: unknown): string {
  const key = `errors.${getErrorCode(error)}`;
  const message = Object.keys(localesByNamespace)
    .map((namespace): unknown => i18n.getResource(i18n.language, namespace, key))
    .find((resource) => typeof resource === 'string');
  return message ?? i18n.t('errors.unknown');
}

export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return (error) => getErrorMessage(i18n, error);
}
