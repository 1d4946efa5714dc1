import { QueryClient } from '@tanstack/react-query';

import { loadSession } from '../account/session';
import type { Adapters } from '../adapters';
import { client } from '../api/generated/client.gen';
import { createHttpClient } from '../api/http';
import { createI18n } from '../i18n/create-i18n';
import { loadDeviceCipher } from '../store/device-cipher';
import { EncryptedStorage } from '../store/encrypted-storage';
import { loadStore } from '../store/store';
import type { Runtime } from './runtime';
import { startFeatures } from './start-features';

const runtimes = new WeakMap<Adapters, Promise<Runtime>>();

export async function createRuntime(adapters: Adapters): Promise<Runtime> {
  const { platform } = adapters;
  const [session, cipher] = await Promise.all([
    loadSession(platform.secureStorage),
    loadDeviceCipher(adapters),
  ]);
  const http = createHttpClient(platform, session);
  client.setConfig({ axios: http, baseURL: platform.config.apiBaseUrl });
  const storage = await EncryptedStorage.open(platform, cipher);
  const { store, flushStore } = await loadStore(storage);
  const i18n = await createI18n(store.getState().account.language);
  // `http` retries timeouts, and screens show the offline state instead of a paused request.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return { adapters, store, flushStore, storage, session, http, queryClient, i18n };
}

/** Creates and starts the runtime once per `adapters`. After a failure, the next call tries again. */
export function loadRuntime(adapters: Adapters): Promise<Runtime> {
  const pendingRuntime =
    runtimes.get(adapters) ??
    createRuntime(adapters).then(
      (runtime) => {
        startFeatures(runtime);
        return runtime;
      },
      (error: unknown) => {
        runtimes.delete(adapters);
        throw error;
      },
    );
  runtimes.set(adapters, pendingRuntime);
  return pendingRuntime;
}
