import type { SecureStorage } from '../adapters/platform';

const SESSION_TOKEN_KEY = 'session-token';

export interface Session {
  getToken(): string | null;
  /** Null removes the stored token. */
  setToken(token: string | null): Promise<void>;
}

/** Keeps the token in memory too, so that an alert never waits for the keychain. */
export async function loadSession(secureStorage: SecureStorage): Promise<Session> {
  let currentToken = await secureStorage.getItem(SESSION_TOKEN_KEY);
  return {
    getToken: () => currentToken,
    async setToken(token) {
      if (token === null) await secureStorage.removeItem(SESSION_TOKEN_KEY);
      else await secureStorage.setItem(SESSION_TOKEN_KEY, token);
      currentToken = token;
    },
  };
}
