import { calculatorDismissed, calculatorShown } from '../../src/quick-exit/slice';
import { restartEngine, setOnline, setUpAlertTests, startEngine } from './support';

setUpAlertTests();

describe('pings', () => {
  it('go out every 10 s', async () => {
    const { holdAndRaise, server } = await startEngine();
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(30_000);
    const times = server.getReceivedEvents('ping').map(({ at }) => at.slice(14, 19));
    // The first two are the fix from the hold and the first live fix.
    expect(times).toEqual(['42:00', '42:10', '42:15', '42:25', '42:35']);
  });

  it('replace the heartbeat', async () => {
    const { holdAndRaise, server } = await startEngine();
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(server.getReceivedEvents('heartbeat')).toEqual([]);
  });

  it('go newest first after a reconnect', async () => {
    const { holdAndRaise, adapters, server } = await startEngine();
    await holdAndRaise();
    setOnline(adapters, false);
    await jest.advanceTimersByTimeAsync(300_000);
    server.receivedEvents.length = 0;
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(0);
    const times = server.getReceivedEvents('ping').map(({ at }) => at);
    expect(times).toHaveLength(31);
    expect(times).toEqual([...times].sort().reverse());
  });

  it('that were queued arrive after the app is killed', async () => {
    const { holdAndRaise, adapters, runtime, server } = await startEngine();
    await holdAndRaise();
    setOnline(adapters, false);
    await jest.advanceTimersByTimeAsync(30_000);
    const { getAlert, location } = await restartEngine(runtime);
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.getReceivedEvents('ping')).toHaveLength(5);
    expect(getAlert().pendingFixes).toEqual([]);
    expect(location.trackingMode).toBe('precise');
  });

  it('keep increasing in time when the wall clock is set back', async () => {
    const { holdAndRaise, server } = await startEngine();
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(10_000);
    jest.setSystemTime(Date.now() - 3_600_000);
    await jest.advanceTimersByTimeAsync(30_000);
    const times = server.getReceivedEvents('ping').map(({ at }) => at);
    expect(times.length).toBeGreaterThan(4);
    expect(times).toEqual([...new Set(times)].sort());
  });

  it('go over HTTP from the location task, without any timer, when the socket is gone', async () => {
    const { holdAndRaise, adapters, api, server, location, getAlert } = await startEngine();
    api.on('POST /alerts/:id/pings', () => ({ body: server.getLatestAlert() }));
    api.on('GET /alerts/:id', () => ({ body: server.getLatestAlert() }));
    await holdAndRaise();
    adapters.platform.appState.setStatus('background');
    server.setReachability('refusing');
    await jest.advanceTimersByTimeAsync(0);
    jest.setSystemTime(Date.now() + 10_000);
    await location.emitFix();
    expect(api.getRequests('POST /alerts/:id/pings')).toHaveLength(1);
    expect(getAlert().pendingFixes).toEqual([]);
  });
});

describe('recording', () => {
  it('streams and stores exactly 20 chunks of 8000 samples', async () => {
    const { holdAndRaise, server, microphone, appendChunk, finishRecording } = await startEngine();
    const alertId = await holdAndRaise();
    await jest.advanceTimersByTimeAsync(25_000);
    const expectedChunks = Array.from({ length: 20 }, (_, sequence) => [sequence, 8_000]);
    expect(
      server.getReceivedEvents('audio.chunk').map((chunk) => [chunk.sequence, chunk.samples.length]),
    ).toEqual(expectedChunks);
    expect(appendChunk.mock.calls.map(([chunk]) => [chunk.sequence, chunk.muLaw.length])).toEqual(
      expectedChunks,
    );
    expect(finishRecording.mock.calls).toEqual([[alertId]]);
    expect(microphone.isCapturing).toBe(false);
  });

  it('stops on cancel and keeps what was recorded', async () => {
    const { holdAndRaise, engine, microphone, appendChunk, getAlert } = await startEngine();
    const alertId = await holdAndRaise();
    await jest.advanceTimersByTimeAsync(2_500);
    engine.cancelAlert(alertId);
    await jest.advanceTimersByTimeAsync(0);
    expect(appendChunk.mock.calls.map(([chunk]) => chunk.muLaw.length)).toEqual([8_000, 8_000, 4_000]);
    expect(getAlert().recordingStatus).toBe('saved');
    expect(microphone.isCapturing).toBe(false);
  });

  it('is saved when a call takes the microphone', async () => {
    const { holdAndRaise, microphone, getAlert } = await startEngine();
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(3_000);
    microphone.isInterrupted = true;
    await jest.advanceTimersByTimeAsync(11_000);
    expect(getAlert()).toMatchObject({ recordingStatus: 'saved', recordedChunkCount: 3 });
  });

  it('keeps streaming when storage fails, and reports the failure', async () => {
    const { holdAndRaise, server, appendChunk, finishRecording, getAlert } = await startEngine();
    appendChunk.mockRejectedValue(new Error('Disk full'));
    finishRecording.mockRejectedValue(new Error('Disk full'));
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(21_000);
    expect(server.getReceivedEvents('audio.chunk')).toHaveLength(20);
    expect(getAlert().recordingStatus).toBe('save-failed');
  });

  it('leaves at most two chunks ahead of a control event', async () => {
    const { holdAndRaise, engine, server } = await startEngine();
    server.ignoredTypes.add('audio.chunk');
    const alertId = await holdAndRaise();
    await jest.advanceTimersByTimeAsync(8_000);
    engine.cancelAlert(alertId);
    expect(server.getReceivedEvents('audio.chunk')).toHaveLength(2);
    expect(server.getReceivedEvents('alert.cancel')).toHaveLength(1);
  });
});

describe('without a link', () => {
  it('opens the SMS composer once per alert, also across a restart', async () => {
    const { holdAndRaise, adapters, runtime, smsComposer } = await startEngine();
    setOnline(adapters, false);
    await holdAndRaise();
    await restartEngine(runtime);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(smsComposer.drafts).toHaveLength(1);
  });

  it('starts the fallback and creates one alert when Wi-Fi is up and the server is unreachable', async () => {
    const { holdAndRaise, server, smsComposer, getState } = await startEngine();
    server.setReachability('stalled');
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(smsComposer.drafts).toHaveLength(1);
    server.setReachability('reachable');
    await jest.advanceTimersByTimeAsync(20_000);
    expect(server.alerts.size).toBe(1);
    expect(getState().isLinkDown).toBe(false);
  });

  it('detects a link that stalls during the alert', async () => {
    const { holdAndRaise, server, location, getState } = await startEngine();
    location.setFix(null);
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(60_000);
    server.setReachability('stalled');
    await jest.advanceTimersByTimeAsync(18_000);
    expect(getState().isLinkDown).toBe(true);
  });

  it('opens no composer for a short gap during a confirmed alert', async () => {
    const { holdAndRaise, adapters, smsComposer } = await startEngine();
    await holdAndRaise();
    setOnline(adapters, false);
    await jest.advanceTimersByTimeAsync(9_000);
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(smsComposer.drafts).toEqual([]);
  });

  it('falls back when the server answers but cannot store the alert', async () => {
    const { holdAndRaise, server, smsComposer } = await startEngine();
    server.errors.set('alert.start', { code: 'service_unavailable', isRetryable: true });
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(smsComposer.drafts).toHaveLength(1);
  });

  it('falls back at once when the server refuses the alert', async () => {
    const { holdAndRaise, server, smsComposer } = await startEngine();
    server.errors.set('alert.start', { code: 'alert_not_found', isRetryable: false });
    await holdAndRaise();
    expect(smsComposer.drafts).toHaveLength(1);
  });

  it('uses HTTP when only sockets are blocked', async () => {
    const { holdAndRaise, api, server, smsComposer, getAlert } = await startEngine();
    api.on('POST /alerts', ({ body }) => ({ body: server.startAlert(body) }));
    api.on('POST /alerts/:id/pings', () => ({ body: server.getLatestAlert() }));
    api.on('GET /alerts/:id', () => ({ body: server.getLatestAlert() }));
    server.setReachability('refusing');
    await holdAndRaise();
    server.updateAlert({ state: 'acknowledged' });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getAlert().serverAlert?.state).toBe('acknowledged');
    expect(smsComposer.drafts).toEqual([]);
  });

  it('opens no composer after a quick exit made while the microphone was starting', async () => {
    const { adapters, engine, runtime, smsComposer } = await startEngine();
    setOnline(adapters, false);
    engine.raiseAlert();
    runtime.store.dispatch(calculatorShown());
    await jest.advanceTimersByTimeAsync(1_000);
    expect(smsComposer.drafts).toEqual([]);
    runtime.store.dispatch(calculatorDismissed());
    await jest.advanceTimersByTimeAsync(0);
    expect(smsComposer.drafts).toHaveLength(1);
  });

  it('defers the composer until she leaves the calculator', async () => {
    const { holdAndRaise, adapters, runtime, smsComposer } = await startEngine();
    setOnline(adapters, false);
    runtime.store.dispatch(calculatorShown());
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(smsComposer.drafts).toEqual([]);
    runtime.store.dispatch(calculatorDismissed());
    await jest.advanceTimersByTimeAsync(0);
    expect(smsComposer.drafts).toHaveLength(1);
  });

  it('delivers an alert that ended offline with its final state and age, after a restart', async () => {
    const { holdAndRaise, adapters, runtime, engine, server } = await startEngine();
    setOnline(adapters, false);
    engine.cancelAlert(await holdAndRaise());
    await jest.advanceTimersByTimeAsync(60_000);
    const { getState } = await restartEngine(runtime);
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.getReceivedEvents('alert.start')).toEqual([
      expect.objectContaining({ finalState: 'cancelled', ageMs: 60_000 }),
    ]);
    expect(getState().items).toEqual([]);
  });

  it('sends a late cancel with the time at which she made it', async () => {
    const { holdAndRaise, adapters, engine, server } = await startEngine();
    const alertId = await holdAndRaise();
    setOnline(adapters, false);
    await jest.advanceTimersByTimeAsync(4_000);
    engine.cancelAlert(alertId);
    await jest.advanceTimersByTimeAsync(60_000);
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.getReceivedEvents('alert.cancel')).toEqual([
      { type: 'alert.cancel', alertId, elapsedMs: 4_000 },
    ]);
  });

  it('sends a new alert before anything of an old one', async () => {
    const { holdAndRaise, adapters, engine, server } = await startEngine();
    setOnline(adapters, false);
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(120_000);
    engine.declareSafety({ isDuress: false });
    const newAlertId = await holdAndRaise();
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.receivedEvents[1]).toMatchObject({ type: 'alert.start', alertId: newAlertId });
    expect(server.alerts.size).toBe(2);
  });
});

it.each(['not JSON', 'null', '{"type":"alert.active"}', '{"type":"unknown"}'])(
  'keeps the alert running after the frame %s',
  async (frame) => {
    const { holdAndRaise, server, getAlert } = await startEngine();
    await holdAndRaise();
    server.broadcastFrame(frame);
    server.updateAlert({ state: 'acknowledged' });
    await jest.advanceTimersByTimeAsync(0);
    expect(getAlert().serverAlert?.state).toBe('acknowledged');
  },
);
