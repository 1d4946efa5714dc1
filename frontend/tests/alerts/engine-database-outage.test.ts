/** The answers here are those that backend/tests/faults/test_faults.py gets while PostgreSQL is down. */
import { setUpAlertTests, startEngine } from './support';

setUpAlertTests();

const OUTAGE_ERROR = { code: 'service_unavailable', isRetryable: true };
const EVENT_TYPES = ['auth', 'alert.start', 'ping', 'audio.chunk'] as const;

/** An open socket still gets its heartbeats answered. A new one is refused at `auth`. */
function stopDatabase({ api, server }: Awaited<ReturnType<typeof startEngine>>) {
  EVENT_TYPES.forEach((type) => server.errors.set(type, OUTAGE_ERROR));
  for (const route of ['POST /alerts', 'POST /alerts/:id/pings', 'GET /alerts/:id']) {
    api.on(route, () => ({ status: 503, body: { code: OUTAGE_ERROR.code, message: '' } }));
  }
}

describe('while the database of the server is down', () => {
  it('a new alert falls back to SMS within 10 s', async () => {
    const context = await startEngine();
    stopDatabase(context);
    await context.holdAndRaise();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(context.smsComposer.drafts).toHaveLength(1);
  });

  it('a confirmed alert falls back to SMS within 10 s of its next ping', async () => {
    const context = await startEngine();
    await context.holdAndRaise();
    await jest.advanceTimersByTimeAsync(30_000);
    stopDatabase(context);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(context.smsComposer.drafts).toHaveLength(1);
  });

  it('the alert stays queued and is delivered afterwards', async () => {
    const context = await startEngine();
    stopDatabase(context);
    await context.holdAndRaise();
    await jest.advanceTimersByTimeAsync(60_000);
    context.server.errors.clear();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(context.getAlert()).toMatchObject({ serverAlert: { state: 'active' }, pendingFixes: [] });
  });
});
