import { resetAccount } from '../../src/account/reset-account';
import { displayNameChanged } from '../../src/account/slice';
import { alertsSlice } from '../../src/alerts/slice';
import { contactRemoved, contactsRestored } from '../../src/contacts/slice';
import { selectSwitchRefusalReason } from '../../src/vault/account/alert-selectors';
import { LERATO, restartEngine, setOnline, setUpAlertTests, SIPHO, startEngine } from './support';

setUpAlertTests();

describe('preparation', () => {
  it('authenticates the socket without creating an alert', async () => {
    const { engine, server, getState } = await startEngine();
    engine.beginPreparation();
    await jest.advanceTimersByTimeAsync(3_000);
    expect(server.receivedEvents).toEqual([{ type: 'auth', token: 'test-token' }]);
    expect(getState().items).toEqual([]);
  });

  it('closes the socket when the hold is cancelled', async () => {
    const { engine, server } = await startEngine();
    engine.beginPreparation();
    await jest.advanceTimersByTimeAsync(3_000);
    engine.cancelPreparation();
    expect(server.connections.size).toBe(0);
  });
});

describe('activation', () => {
  it('sends the start synchronously, with the fix from the hold', async () => {
    const { engine, server } = await startEngine();
    engine.beginPreparation();
    await jest.advanceTimersByTimeAsync(5_000);
    engine.raiseAlert();
    expect(server.getReceivedEvents('alert.start')).toEqual([
      expect.objectContaining({
        ageMs: 0,
        batteryLevel: 0.5,
        location: expect.objectContaining({ lat: -26.2041, lng: 28.0473 }),
      }),
    ]);
  });

  it('sends the start at once without a location fix', async () => {
    const { holdAndRaise, server, location } = await startEngine();
    location.setFix(null);
    await holdAndRaise();
    expect(server.getReceivedEvents('alert.start')[0]?.location).toBeNull();
  });

  it('never sends the coordinates 0,0', async () => {
    const { holdAndRaise, server, location } = await startEngine();
    location.setFix({ lat: 0, lng: 0, accuracyM: 0 });
    await holdAndRaise();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(server.getReceivedEvents('alert.start')[0]?.location).toBeNull();
    expect(server.getReceivedEvents('ping')).toEqual([]);
  });

  it('sends a cached fix with its own time', async () => {
    const { holdAndRaise, server, location } = await startEngine();
    location.setFix({ lat: -26.2, lng: 28, accuracyM: 50, timestampMs: Date.parse('2027-01-08T18:00:00Z') });
    await holdAndRaise();
    expect(server.getReceivedEvents('alert.start')[0]?.location?.at).toBe('2027-01-08T18:00:00.000Z');
  });

  it('sends the start without a prompt when both permissions are missing', async () => {
    const { holdAndRaise, adapters, location, microphone, getAlert, getState } = await startEngine();
    location.isPermitted = false;
    microphone.isPermitted = false;
    await holdAndRaise();
    expect(getAlert()).toMatchObject({ serverAlert: { state: 'active' }, recordingStatus: 'unavailable' });
    expect(getState().isLocationAvailable).toBe(false);
    expect(adapters.platform.permissions.requestedNames).toEqual([]);
  });

  it('omits a contact that was removed while offline', async () => {
    const { holdAndRaise, adapters, runtime, server } = await startEngine();
    setOnline(adapters, false);
    runtime.store.dispatch(contactRemoved(SIPHO.id));
    await holdAndRaise();
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.getReceivedEvents('alert.start')[0]?.contacts?.map(({ id }) => id)).toEqual([LERATO.id]);
  });

  it('carries a name that has not been synced', async () => {
    const { holdAndRaise, runtime, api, server } = await startEngine();
    api.on('PATCH /account', () => 'network-error');
    runtime.store.dispatch(displayNameChanged('Naledi'));
    await holdAndRaise();
    expect(server.getReceivedEvents('alert.start')[0]).toMatchObject({
      displayName: 'Naledi',
      language: 'en',
    });
  });

  it('raises one alert for holds repeated within a minute, and another after it', async () => {
    const { holdAndRaise, server } = await startEngine();
    await holdAndRaise();
    await holdAndRaise();
    expect(server.alerts.size).toBe(1);
    await jest.advanceTimersByTimeAsync(50_000);
    await holdAndRaise();
    expect(server.alerts.size).toBe(2);
  });

  it('starts tracking once location is switched on, with no app state event', async () => {
    const { holdAndRaise, location, getState } = await startEngine();
    location.isPermitted = false;
    await holdAndRaise();
    location.isPermitted = true;
    await jest.advanceTimersByTimeAsync(6_000);
    expect([location.trackingMode, getState().isLocationAvailable]).toEqual(['precise', true]);
  });

  it('delivers each of three activate-and-end cycles', async () => {
    const { holdAndRaise, engine, server } = await startEngine();
    for (let cycleIndex = 0; cycleIndex < 3; cycleIndex++) engine.cancelAlert(await holdAndRaise());
    expect([...server.alerts.values()].map(({ state }) => state)).toEqual([
      'cancelled',
      'cancelled',
      'cancelled',
    ]);
  });
});

describe('ending', () => {
  it('ignores a cancel after 10 s', async () => {
    const { holdAndRaise, engine, getAlert } = await startEngine();
    const alertId = await holdAndRaise();
    await jest.advanceTimersByTimeAsync(10_001);
    engine.cancelAlert(alertId);
    expect(getAlert().ending).toBeNull();
  });

  it('does not reopen the cancel window when the wall clock is set back', async () => {
    const { holdAndRaise, adapters, engine, getAlert } = await startEngine();
    const alertId = await holdAndRaise();
    await jest.advanceTimersByTimeAsync(15_000);
    adapters.platform.clock.setWallTime(Date.now() - 14_000);
    engine.cancelAlert(alertId);
    expect(getAlert().ending).toBeNull();
  });

  it('closes the cancel window on a restart', async () => {
    const { holdAndRaise, runtime } = await startEngine();
    const alertId = await holdAndRaise();
    const { engine, getAlert } = await restartEngine(runtime);
    engine.cancelAlert(alertId);
    expect(getAlert().ending).toBeNull();
  });

  it('shows the alert again if the server refuses the cancel', async () => {
    const { holdAndRaise, engine, server, getAlert } = await startEngine();
    server.errors.set('alert.cancel', { code: 'cancel_window_closed', isRetryable: false });
    engine.cancelAlert(await holdAndRaise());
    await jest.advanceTimersByTimeAsync(0);
    expect(getAlert()).toMatchObject({ ending: null, isDismissed: false });
  });

  it('makes no location request and holds no socket after the alert has ended', async () => {
    const { holdAndRaise, server, location } = await startEngine();
    await holdAndRaise();
    server.updateAlert({ state: 'resolved', outcome: 'safe' });
    await jest.advanceTimersByTimeAsync(0);
    const { requestCount } = location;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(location).toMatchObject({ requestCount, trackingMode: null });
    expect(server.connections.size).toBe(0);
  });
});

describe('duress', () => {
  it('keeps the alert open and pinging across a restart', async () => {
    const { holdAndRaise, engine, runtime, server } = await startEngine();
    await holdAndRaise();
    engine.declareSafety({ isDuress: true });
    await restartEngine(runtime);
    server.receivedEvents.length = 0;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(server.getLatestAlert()).toMatchObject({ state: 'active', isDuress: true });
    expect(server.getReceivedEvents('ping').at(-1)?.at).toBe(new Date().toISOString());
  });

  it('never opens the SMS composer for a silent alert', async () => {
    const { adapters, engine, smsComposer } = await startEngine();
    setOnline(adapters, false);
    engine.raiseSilentAlert();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(smsComposer.drafts).toEqual([]);
  });

  it('raises one silent alert for repeated duress unlocks', async () => {
    const { engine, server } = await startEngine();
    engine.raiseSilentAlert();
    engine.raiseSilentAlert();
    await jest.advanceTimersByTimeAsync(0);
    expect([...server.alerts.values()]).toEqual([expect.objectContaining({ isDuress: true })]);
  });

  it('is not ended by the PIN of another account', async () => {
    const { engine, runtime, getAlert } = await startEngine();
    engine.raiseSilentAlert();
    await runtime.session.setToken('new-token');
    engine.declareSafety({ isDuress: false });
    expect(getAlert().ending).toBeNull();
  });

  it('is not disclosed by a refusal to start a new vault', async () => {
    const { engine, runtime } = await startEngine();
    engine.raiseSilentAlert();
    expect(selectSwitchRefusalReason(runtime.store.getState())).toBeNull();
  });

  it('reaches its own contacts when the phone changed account before it was sent', async () => {
    const { adapters, engine, runtime, server } = await startEngine();
    setOnline(adapters, false);
    engine.raiseSilentAlert();
    await runtime.session.setToken('new-token');
    runtime.store.dispatch(contactsRestored([]));
    setOnline(adapters, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.getLatestAlert().contacts.map(({ id }) => id)).toEqual([LERATO.id, SIPHO.id]);
  });

  it('raises a visible alert while a hidden one is open', async () => {
    const { holdAndRaise, engine, getAlert } = await startEngine();
    engine.raiseSilentAlert();
    await holdAndRaise();
    expect(getAlert()).toMatchObject({ isDuress: false, serverAlert: { state: 'active' } });
  });
});

describe('sign-out', () => {
  it('leaves an open alert running on the session that raised it', async () => {
    const { holdAndRaise, runtime, server } = await startEngine();
    await holdAndRaise();
    await resetAccount(runtime);
    server.receivedEvents.length = 0;
    await restartEngine(runtime);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(server.receivedEvents[0]).toEqual({ type: 'auth', token: 'test-token' });
    expect(server.getReceivedEvents('ping')).not.toEqual([]);
  });

  it('erases an ended alert with its coordinates', async () => {
    const { holdAndRaise, runtime, engine, getState } = await startEngine();
    engine.cancelAlert(await holdAndRaise());
    await jest.advanceTimersByTimeAsync(0);
    await resetAccount(runtime);
    expect(getState()).toMatchObject(alertsSlice.getInitialState());
  });

  it("does not make a new account's alert wait for the old account's", async () => {
    const { holdAndRaise, runtime, api, server } = await startEngine();
    const oldAlertId = await holdAndRaise();
    await runtime.session.setToken('new-token');
    const newAlertId = await holdAndRaise();
    expect(server.getReceivedEvents('auth').at(-1)?.token).toBe('new-token');
    expect(server.getLatestAlert().id).toBe(newAlertId);
    expect(api.requests.find(({ path }) => path.includes(oldAlertId))?.headers.authorization).toBe(
      'Bearer test-token',
    );
  });

  it('raises no alert afterwards', async () => {
    const { runtime, engine, getState } = await startEngine();
    await resetAccount(runtime);
    engine.raiseAlert();
    expect(getState().items).toEqual([]);
  });
});
