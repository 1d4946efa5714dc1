import type { CheckIn } from '../../src/api/generated';
import { getCheckInService } from '../../src/check-in/service';
import { restartEngine, setOnline, setUpAlertTests, startEngine } from '../alerts/support';
import { createServerAlert } from '../fakes/alert-server';

setUpAlertTests();

const MINUTE_MS = 60_000;
/** The phone's clock is an hour behind the server's in every test. */
const SERVER_CLOCK_OFFSET_MS = 60 * MINUTE_MS;

async function startService() {
  const context = await startEngine();
  const { api, runtime } = context;
  let checkIn: CheckIn | null = null;
  const formatServerTime = (offsetMs = 0) =>
    new Date(Date.now() + SERVER_CLOCK_OFFSET_MS + offsetMs).toISOString();
  const respond = () => ({ body: checkIn && { ...checkIn, serverTime: formatServerTime() } });

  api.on('GET /check-ins/current', respond);
  api.on('PUT /check-ins/:id/location', respond);
  api.on('PUT /check-ins/:id', ({ params, body }) => {
    if (checkIn && checkIn.id !== params.id)
      return { status: 409, body: { code: 'check_in_already_running' } };
    const deadlineAt = formatServerTime(body.durationSeconds * 1_000);
    checkIn = { id: params.id!, state: 'running', deadlineAt, note: '', alertId: null, serverTime: '' };
    return respond();
  });
  api.on('POST /check-ins/:id/end', ({ body }) => {
    checkIn = {
      ...checkIn!,
      state: checkIn!.state === 'expired' ? 'expired' : 'ended',
      alertId: body.isDuress ? checkIn!.id : null,
    };
    return respond();
  });

  return {
    ...context,
    service: getCheckInService(runtime),
    getTimer: () => runtime.store.getState().checkIn.timer!,
    getReminderTimes: () =>
      context.adapters.reminders.reminders.getScheduledReminders().map(({ fireAtMs }) => fireAtMs),
    expireOnServer() {
      checkIn = { ...checkIn!, state: 'expired', alertId: checkIn!.id };
    },
  };
}

async function startRunningTimer() {
  const context = await startService();
  await context.service.startTimer(30 * MINUTE_MS, 'Walking home');
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

it("shows the server's deadline on the phone's clock", async () => {
  const { getTimer } = await startRunningTimer();
  expect(getTimer().deadlineAtMs).toBe(Date.now() + 30 * MINUTE_MS);
});

it('shows no timer that the server has not confirmed', async () => {
  const { adapters, service, getTimer } = await startService();
  setOnline(adapters, false);
  await expect(service.startTimer(30 * MINUTE_MS, '')).rejects.toThrow('Network Error');
  expect(getTimer()).toBeNull();
});

it('reuses a timer that is already running on the server', async () => {
  const { service, getTimer } = await startRunningTimer();
  const { id } = getTimer();
  await service.startTimer(60 * MINUTE_MS, '');
  expect(getTimer()).toMatchObject({ id, deadlineAtMs: Date.now() + 60 * MINUTE_MS });
});

it('reminds her 5 minutes and 1 minute before the deadline', async () => {
  const { getReminderTimes } = await startRunningTimer();
  expect(getReminderTimes()).toEqual([Date.now() + 25 * MINUTE_MS, Date.now() + 29 * MINUTE_MS]);
});

it('adds an extension to the remaining time and moves the reminders', async () => {
  const { service, getTimer, getReminderTimes } = await startRunningTimer();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  await service.extendTimer(getTimer(), 15 * MINUTE_MS, { isDuress: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(getReminderTimes()).toEqual([Date.now() + 30 * MINUTE_MS, Date.now() + 34 * MINUTE_MS]);
});

it('sends the position at the start and then once a minute', async () => {
  const { api } = await startRunningTimer();
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(api.getRequests('PUT /check-ins/:id/location')).toHaveLength(4);
});

it('stops the reminders and tracking when it ends', async () => {
  const { service, location, getTimer, getReminderTimes } = await startRunningTimer();
  await service.endTimer(getTimer(), { isDuress: false });
  await jest.advanceTimersByTimeAsync(0);
  expect([getTimer(), getReminderTimes(), location.trackingMode]).toEqual([null, [], null]);
});

it('keeps running when the end does not reach the server', async () => {
  const { adapters, service, getTimer } = await startRunningTimer();
  setOnline(adapters, false);
  await expect(service.endTimer(getTimer(), { isDuress: false })).rejects.toThrow('Network Error');
  expect(getTimer()).not.toBeNull();
});

it('joins the hidden alert when it is ended with the duress PIN', async () => {
  const { service, getTimer, getAlert } = await startRunningTimer();
  const timer = getTimer();
  await service.endTimer(timer, { isDuress: true });
  expect(getTimer()).toBeNull();
  expect(getAlert()).toMatchObject({ id: timer.id, isDuress: true, isDismissed: true });
});

it('never shows the alert of a timer that expired just before the duress PIN', async () => {
  const { service, server, expireOnServer, getTimer, getState } = await startRunningTimer();
  server.setReachability('stalled');
  expireOnServer();
  await service.endTimer(getTimer(), { isDuress: true });
  expect(getState().items).toEqual([expect.objectContaining({ isDuress: true, isDismissed: true })]);
});

it('delivers a reminder that the system has delayed', async () => {
  const { getReminderTimes } = await startRunningTimer();
  await jest.advanceTimersByTimeAsync(26 * MINUTE_MS);
  expect(getReminderTimes()).toEqual([Date.now(), Date.now() + 3 * MINUTE_MS]);
});

it('does not repeat a reminder that has fired', async () => {
  const { adapters, getReminderTimes } = await startRunningTimer();
  await adapters.reminders.reminders.cancelReminder(`check-in:${5 * MINUTE_MS}`);
  await jest.advanceTimersByTimeAsync(26 * MINUTE_MS);
  expect(getReminderTimes()).toEqual([Date.now() + 3 * MINUTE_MS]);
});

it('queues a silent alert when the duress PIN is entered offline', async () => {
  const { adapters, service, getTimer, getAlert } = await startRunningTimer();
  setOnline(adapters, false);
  await expect(service.endTimer(getTimer(), { isDuress: true })).rejects.toThrow('Network Error');
  expect(getAlert()).toMatchObject({ isDuress: true, serverAlert: null });
});

it("uses the id of the server's alert however often a duress ending fails", async () => {
  const { api, service, getTimer, getState } = await startRunningTimer();
  const timer = getTimer();
  api.on('POST /check-ins/:id/end', () => ({ status: 400, body: { code: 'invalid_request' } }));
  await expect(service.endTimer(timer, { isDuress: true })).rejects.toThrow('400');
  await expect(service.endTimer(timer, { isDuress: true })).rejects.toThrow('400');
  expect(getState().items.map(({ id }) => id)).toEqual([timer.id]);
});

it('clears the timer once the server has the duress alert that was queued offline', async () => {
  const { adapters, api, server, service, getTimer } = await startRunningTimer();
  setOnline(adapters, false);
  await expect(service.endTimer(getTimer(), { isDuress: true })).rejects.toThrow('Network Error');
  adapters.platform.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  api.on('GET /check-ins/current', () => ({ body: null }));
  server.setReachability('reachable');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getTimer()).toBeNull();
});

it("raises a new duress alert if the timer's alert was closed while the phone was offline", async () => {
  const { adapters, server, service, getTimer } = await startRunningTimer();
  const { id } = getTimer();
  setOnline(adapters, false);
  await expect(service.endTimer(getTimer(), { isDuress: true })).rejects.toThrow('Network Error');
  server.alerts.set(id, createServerAlert(id, { state: 'resolved', outcome: 'not_found' }));
  setOnline(adapters, true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect([...server.alerts.values()]).toMatchObject([{ id }, { state: 'active', isDuress: true }]);
});

it('raises no new alert when a duress alert that the server confirmed is closed', async () => {
  const { server, service, getTimer } = await startRunningTimer();
  await service.endTimer(getTimer(), { isDuress: true });
  await jest.advanceTimersByTimeAsync(1_000);
  server.updateAlert({ state: 'resolved', outcome: 'safe' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(server.alerts.size).toBe(1);
});

it('raises a silent alert when it is extended with the duress PIN', async () => {
  const { service, server, getTimer } = await startRunningTimer();
  await service.extendTimer(getTimer(), 15 * MINUTE_MS, { isDuress: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(server.getLatestAlert().isDuress).toBe(true);
});

it('joins the alert once the deadline passes', async () => {
  const { expireOnServer, getTimer, getAlert, location } = await startRunningTimer();
  const { id } = getTimer();
  expireOnServer();
  await jest.advanceTimersByTimeAsync(30 * MINUTE_MS + 3_000);
  expect(getAlert()).toMatchObject({ id, isDuress: false, serverAlert: { state: 'active' } });
  expect(location.trackingMode).toBe('precise');
});

it('joins an alert that was raised while the app was closed', async () => {
  const { runtime, expireOnServer, getTimer } = await startRunningTimer();
  const { id } = getTimer();
  expireOnServer();
  const { getAlert } = await restartEngine(runtime);
  await jest.advanceTimersByTimeAsync(0);
  expect(getAlert().id).toBe(id);
});
