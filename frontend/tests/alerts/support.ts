import { getAlertEngine } from '../../src/alerts/service';
import { contactsRestored } from '../../src/contacts/slice';
import type { Runtime } from '../../src/runtime/runtime';
import { getVault } from '../../src/vault/get-vault';
import { createTestRuntime, restartRuntime, type FakeAdapters } from '../support/runtime';

export const LERATO = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Lerato',
  phone: '+27835550192',
  notifyOnPanic: true,
};
export const SIPHO = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Sipho',
  phone: '+27845550193',
  notifyOnPanic: true,
};
const MUTED_CONTACT = {
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Mama',
  phone: '+27725550194',
  notifyOnPanic: false,
};

export function setUpAlertTests() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-01-08T19:42:00Z'), doNotFake: ['nextTick', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export function addContacts({ store }: Runtime) {
  store.dispatch(contactsRestored([LERATO, SIPHO, MUTED_CONTACT]));
}

export function setOnline({ platform, alerts }: FakeAdapters, isOnline: boolean) {
  alerts.server.setReachability(isOnline ? 'reachable' : 'refusing');
  platform.network.setOnline(isOnline);
}

function createEngineContext(context: Awaited<ReturnType<typeof createTestRuntime>>) {
  const { runtime, adapters } = context;
  const { panicRecordings } = getVault(runtime);
  const engine = getAlertEngine(runtime);
  const getState = () => runtime.store.getState().alerts;
  return {
    ...context,
    ...adapters.alerts,
    engine,
    getState,
    getAlert: () => getState().items[0]!,
    appendChunk: jest.spyOn(panicRecordings, 'appendChunk').mockResolvedValue(),
    finishRecording: jest.spyOn(panicRecordings, 'finish').mockResolvedValue(),
    /** Does what a full hold of the button does. */
    async holdAndRaise() {
      engine.beginPreparation();
      await jest.advanceTimersByTimeAsync(5_000);
      engine.raiseAlert();
      await jest.advanceTimersByTimeAsync(0);
      return getState().items[0]!.id;
    },
  };
}

export async function startEngine() {
  return createEngineContext(await createTestRuntime({ prepare: addContacts }));
}

export async function restartEngine(runtime: Runtime) {
  return createEngineContext(await restartRuntime(runtime));
}
