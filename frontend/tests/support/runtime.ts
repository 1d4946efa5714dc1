import { displayNameChanged, signedIn } from '../../src/account/slice';
import { stepChanged } from '../../src/onboarding/slice';
import { createRuntime } from '../../src/runtime/load-runtime';
import type { Runtime } from '../../src/runtime/runtime';
import { startFeatures } from '../../src/runtime/start-features';
import { createFakeAlertsAdapters } from '../fakes/alerts';
import { createFakeEvidenceAdapters } from '../fakes/evidence';
import { createFakeFindHelpAdapters } from '../fakes/find-help';
import type { FakeHttpApi } from '../fakes/http-api';
import { createFakeLauncherAdapters } from '../fakes/launcher';
import { createFakePlatformAdapters } from '../fakes/platform';
import { createFakeRemindersAdapters } from '../fakes/reminders';
import { createFakeVaultAdapters } from '../fakes/vault';

export const TEST_PHONE = '+27825550147';
export const TEST_TOKEN = 'test-token';

export function createFakeAdapters(api?: FakeHttpApi) {
  const vault = createFakeVaultAdapters();
  return {
    platform: createFakePlatformAdapters(api),
    vault,
    alerts: createFakeAlertsAdapters(),
    evidence: createFakeEvidenceAdapters(vault.files),
    findHelp: createFakeFindHelpAdapters(),
    reminders: createFakeRemindersAdapters(),
    launcher: createFakeLauncherAdapters(),
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export interface TestRuntimeOptions {
  adapters?: FakeAdapters;
  /** Used only if `adapters` is omitted. */
  api?: FakeHttpApi;
  /** False keeps whatever account the adapters' storage holds. */
  isSignedIn?: boolean;
  /** Runs before the features start. */
  prepare?: (runtime: Runtime) => unknown;
}

const stopFunctions = new Map<Runtime, () => void>();

function stopRuntime(runtime: Runtime) {
  stopFunctions.get(runtime)?.();
  stopFunctions.delete(runtime);
}

afterEach(() => [...stopFunctions.keys()].forEach(stopRuntime));

export async function createTestRuntime({
  api,
  adapters = createFakeAdapters(api),
  isSignedIn = true,
  prepare,
}: TestRuntimeOptions = {}) {
  const runtime = await createRuntime(adapters);
  // A garbage collection timer would keep Jest's process alive.
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    mutations: { ...mutations, gcTime: Infinity },
    queries: { ...queries, gcTime: Infinity },
  });
  if (isSignedIn) {
    await runtime.session.setToken(TEST_TOKEN);
    runtime.store.dispatch(signedIn({ phone: TEST_PHONE }));
    runtime.store.dispatch(displayNameChanged('Thandi'));
    runtime.store.dispatch(stepChanged('complete'));
  }
  await prepare?.(runtime);
  stopFunctions.set(runtime, startFeatures(runtime));
  return { runtime, adapters, api: adapters.platform.api };
}

/** Stops `runtime` and starts a new one on the same storage. */
export async function restartRuntime(runtime: Runtime) {
  await runtime.flushStore();
  stopRuntime(runtime);
  return createTestRuntime({ adapters: runtime.adapters as FakeAdapters, isSignedIn: false });
}
