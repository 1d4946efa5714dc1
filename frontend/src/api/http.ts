import { AxiosError, create, isAxiosError, type AxiosInstance } from 'axios';

import type { Session } from '../account/session';
import type { AppConfig, PlatformAdapters } from '../adapters/platform';

const REQUEST_TIMEOUT_MS = 10_000;

/** A token on these routes would tie a location, a question or a report to the account. */
const ANONYMOUS_PATH_PATTERN = /^\/(services|localities|chat|reports)([/?]|$)/;

function validateApiBaseUrl({ apiBaseUrl, isReleaseBuild }: AppConfig): void {
  if (isReleaseBuild && !apiBaseUrl.startsWith('https://')) {
    throw new Error(`apiBaseUrl=${apiBaseUrl} must use https in a release build`);
  }
}

function getApiPath(url: string, apiBaseUrl: string): string {
  if (url.startsWith(`${apiBaseUrl}/`)) return url.slice(apiBaseUrl.length);
  if (/^\/(?!\/)/.test(url)) return url;
  throw new Error(`Request URL is outside apiBaseUrl=${apiBaseUrl}`);
}

function isTimeoutError(error: unknown): boolean {
  return (
    isAxiosError(error) && (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
  );
}

/** A request with the default timeout is retried once; a caller with its own timeout retries itself. */
export function createHttpClient({ config, httpAdapter }: PlatformAdapters, session: Session): AxiosInstance {
  validateApiBaseUrl(config);
  const http = create({
    baseURL: config.apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    async adapter(request) {
      try {
        return await httpAdapter(request);
      } catch (error) {
        if (request.timeout === REQUEST_TIMEOUT_MS && isTimeoutError(error)) return httpAdapter(request);
        throw error;
      }
    },
  });
  http.interceptors.request.use((request) => {
    const path = getApiPath(request.url ?? '', config.apiBaseUrl);
    const token = session.getToken();
    if (token !== null && !ANONYMOUS_PATH_PATTERN.test(path)) {
      request.headers.set('Authorization', `Bearer ${token}`, false);
    }
    return request;
  });
  return http;
}
