import { waitFor } from '@testing-library/react-native';

import { languageChanged } from '../../src/account/slice';
import { CASE_DATE_RECORD, CASE_RECORD } from '../../src/cases/records';
import { deleteAccount, signOut } from '../../src/vault/account/account-actions';
import { getVault } from '../../src/vault/get-vault';
import { createOpenVault, DURESS_PIN } from '../support/open-vault';
import { createTestRuntime, restartRuntime } from '../support/runtime';
import { createAdaptersAt, getReminders, NOW, saveCase, unlockVault } from './support';

const HEARING = '2027-03-20T09:00:00+02:00';
const TOMORROW = '2027-03-11T09:00:00+02:00';
const DAY_MS = 86_400_000;

async function createCaseContext(dateTimes = [HEARING], adapters = createAdaptersAt()) {
  const { runtime } = await createTestRuntime({ adapters, prepare: createOpenVault });
  const { details, dates } = await saveCase(runtime, dateTimes);
  const scheduler = adapters.reminders.reminders;
  return { runtime, adapters, scheduler, vault: getVault(runtime), details, date: dates[0]! };
}

it('schedules neutral text for 08:00 SAST on the day before', async () => {
  const { scheduler } = await createCaseContext();
  await waitFor(() =>
    expect(scheduler.getScheduledReminders()).toEqual([
      {
        id: expect.any(String),
        title: 'Reminder',
        body: 'You have something coming up.',
        fireAtMs: Date.parse('2027-03-19T08:00+02:00'),
      },
    ]),
  );
});

it('moves the reminder when its date is edited', async () => {
  const { runtime, vault, date } = await createCaseContext();
  await vault.records.save(CASE_DATE_RECORD, {
    ...date,
    date: '2027-04-20T09:00+02:00',
    remindDaysBefore: 7,
  });
  expect(await getReminders(runtime)).toMatchObject([{ fireAtMs: Date.parse('2027-04-13T08:00+02:00') }]);
});

it('cancels the reminder of a deleted date', async () => {
  const { runtime, vault, date } = await createCaseContext();
  await vault.records.delete(date.id);
  expect(await getReminders(runtime)).toEqual([]);
});

it('cancels reminders while the case is closed', async () => {
  const { runtime, vault, details } = await createCaseContext();
  await vault.records.save(CASE_RECORD, { ...details, status: 'closed' });
  expect(await getReminders(runtime)).toEqual([]);
  await vault.records.save(CASE_RECORD, details);
  expect(await getReminders(runtime)).toHaveLength(1);
});

it('does not repeat a reminder that has fired, after an edit, a restart or an unlock', async () => {
  const { runtime, scheduler, vault, date } = await createCaseContext([TOMORROW]);
  expect(await getReminders(runtime)).toHaveLength(1);
  await scheduler.cancelAllReminders();

  await vault.records.save(CASE_DATE_RECORD, { ...date, label: 'Bail hearing' });
  const restarted = (await restartRuntime(runtime)).runtime;
  await unlockVault(restarted);
  expect(await getReminders(restarted)).toEqual([]);
});

it('schedules an overdue reminder when the permission is granted later, while locked', async () => {
  const adapters = createAdaptersAt();
  adapters.platform.permissions.setStatus('notifications', 'blocked');
  const { runtime, scheduler, vault } = await createCaseContext([TOMORROW], adapters);
  expect(await getReminders(runtime)).toEqual([]);

  adapters.platform.appState.setStatus('background');
  adapters.platform.permissions.setStatus('notifications', 'granted');
  adapters.platform.appState.setStatus('active');
  await waitFor(() => expect(scheduler.getScheduledReminders()).toHaveLength(1));
  expect(vault.state.get().status).toBe('locked');
});

it("stays under iOS's limit of 64 with the earliest reminders, and refills while locked", async () => {
  const dateTimes = Array.from({ length: 70 }, (_, index) =>
    new Date(Date.parse(HEARING) + (69 - index) * DAY_MS).toISOString(),
  );
  const expectedTimesMs = dateTimes.map((_, index) => Date.parse('2027-03-19T08:00+02:00') + index * DAY_MS);
  const { runtime, adapters, scheduler, vault } = await createCaseContext(dateTimes);
  const getTimesMs = async () => (await getReminders(runtime)).map(({ fireAtMs }) => fireAtMs).sort();
  expect(await getTimesMs()).toEqual(expectedTimesMs.slice(0, 60));

  vault.lock();
  adapters.platform.clock.setWallTime(expectedTimesMs[9]! + 1);
  for (const { id, fireAtMs } of scheduler.getScheduledReminders()) {
    if (fireAtMs <= expectedTimesMs[9]!) await scheduler.cancelReminder(id);
  }
  expect(await getTimesMs()).toEqual(expectedTimesMs.slice(10));
});

it("does not cancel another feature's reminder", async () => {
  const { runtime, scheduler } = await createCaseContext([]);
  const reminder = {
    id: 'check-in:60000',
    title: 'Reminder',
    body: 'Timer',
    fireAtMs: Date.parse(NOW) + DAY_MS,
  };
  await scheduler.scheduleReminder(reminder);
  expect(await getReminders(runtime)).toEqual([reminder]);
});

it('translates pending reminders when the language changes', async () => {
  const { runtime, scheduler } = await createCaseContext();
  await getReminders(runtime);
  runtime.store.dispatch(languageChanged('zu'));
  await waitFor(() => expect(scheduler.getScheduledReminders()).toMatchObject([{ title: 'Isikhumbuzo' }]));
});

it('keeps no text of the case in the store', async () => {
  const { runtime } = await createCaseContext();
  expect(JSON.stringify(runtime.store.getState())).not.toMatch(/Protection|Hearing|Orlando|CAS/);
});

describe.each([
  ['a sign-out', signOut],
  ['an account deletion', deleteAccount],
])('%s', (_name, leaveAccount) => {
  it('cancels the reminders', async () => {
    const { runtime, scheduler } = await createCaseContext();
    expect(await getReminders(runtime)).toHaveLength(1);
    await leaveAccount(runtime);
    await waitFor(() => expect(scheduler.getScheduledReminders()).toEqual([]));
  });

  it('in the decoy keeps the real reminders', async () => {
    const { runtime } = await createCaseContext();
    const expected = await getReminders(runtime);
    await unlockVault(runtime, DURESS_PIN);
    await leaveAccount(runtime);
    expect(await getReminders(runtime)).toEqual(expected);
  });
});

it('changes no reminder when the decoy opens and gets a date of its own', async () => {
  const { runtime } = await createCaseContext();
  const expected = await getReminders(runtime);
  await unlockVault(runtime, DURESS_PIN);
  await saveCase(runtime, [TOMORROW]);
  expect(await getReminders(runtime)).toEqual(expected);
});
