import { languageChanged } from '../../src/account/slice';
import { contactRemoved, contactSaved } from '../../src/contacts/slice';
import { createTestRuntime, restartRuntime } from '../support/runtime';

const CONTACT = { id: 'contact-1', name: 'Lerato', phone: '+27835550192', notifyOnPanic: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a changed language', async () => {
  const { runtime, api } = await createTestRuntime();
  runtime.store.dispatch(languageChanged('st'));
  await jest.advanceTimersByTimeAsync(100);
  expect(api.getRequests('PATCH /account').at(-1)?.body).toEqual({ language: 'st', displayName: 'Thandi' });
});

it('sends nothing before sign-in', async () => {
  const { runtime, api } = await createTestRuntime({ isSignedIn: false });
  runtime.store.dispatch(languageChanged('st'));
  await jest.advanceTimersByTimeAsync(100);
  expect(api.requests).toEqual([]);
});

it('sends an offline change after a restart, once the phone is online', async () => {
  const { runtime, adapters, api } = await createTestRuntime();
  adapters.platform.network.setOnline(false);
  runtime.store.dispatch(contactSaved(CONTACT));
  await restartRuntime(runtime);
  adapters.platform.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(api.getRequests('PUT /contacts').map(({ body }) => body)).toEqual([[CONTACT]]);
});

it('retries after a server failure', async () => {
  const { runtime, api } = await createTestRuntime();
  api.on('PUT /contacts', () => ({ status: api.getRequests('PUT /contacts').length === 1 ? 503 : 200 }));
  runtime.store.dispatch(contactSaved(CONTACT));
  await jest.advanceTimersByTimeAsync(6000);
  expect(runtime.store.getState().contacts).toMatchObject({ revision: 1, syncedRevision: 1 });
});

it('sends a removal that happens during a request', async () => {
  const { runtime, api } = await createTestRuntime();
  api.on('PUT /contacts', ({ body }) => {
    if (body.length > 0) runtime.store.dispatch(contactRemoved(CONTACT.id));
    return { body };
  });
  runtime.store.dispatch(contactSaved(CONTACT));
  await jest.advanceTimersByTimeAsync(100);
  expect(api.getRequests('PUT /contacts').map(({ body }) => body)).toEqual([[CONTACT], []]);
});
