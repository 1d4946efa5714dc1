import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';

import type { Session } from '../account/session';
import type { Adapters } from '../adapters';
import type { EncryptedStorage } from '../store/encrypted-storage';
import type { AppStore } from '../store/store';

/** The objects that screens and background tasks share. There is one per process. */
export interface Runtime {
  adapters: Adapters;
  store: AppStore;
  /** Resolves once the current state is on disk; rejects if a write fails. */
  flushStore: () => Promise<void>;
  storage: EncryptedStorage;
  session: Session;
  /** The axios instance behind the generated API client. */
  http: AxiosInstance;
  queryClient: QueryClient;
  i18n: I18n;
}

/** Starts a feature's background work and returns the function that stops it. */
export type StartFeature = (runtime: Runtime) => () => void;

/** Returns a getter that creates the service on first use, once per runtime. */
export function defineService<Service extends object>(
  createService: (runtime: Runtime) => Service,
): (runtime: Runtime) => Service {
  const services = new WeakMap<Runtime, Service>();
  return (runtime) => {
    const service = services.get(runtime) ?? createService(runtime);
    services.set(runtime, service);
    return service;
  };
}
