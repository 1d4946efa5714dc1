import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { CASE_DATE_RECORD, CASE_RECORD, type Case, type CaseDate } from '../../src/cases/records';
import { syncReminders } from '../../src/cases/reminder-sync';
import type { Runtime } from '../../src/runtime/runtime';
import { getVault } from '../../src/vault/get-vault';
import { createFakeAdapters, type FakeAdapters } from '../support/runtime';
import { TEST_PIN } from '../vault/screen-helpers';

export const NOW = '2027-03-10T14:00:00+02:00';

export function buildCase(overrides: Partial<Case> = {}): Case {
  return {
    id: randomUUID(),
    title: 'Protection order',
    reference: 'CAS 12/3/27',
    venue: 'Orlando SAPS',
    status: 'open',
    createdAt: '2027-03-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildDate(caseId: string, date: string, overrides: Partial<CaseDate> = {}): CaseDate {
  return { id: randomUUID(), caseId, label: 'Hearing', date, remindDaysBefore: 1, ...overrides };
}

export function createAdaptersAt(time = NOW) {
  const adapters = createFakeAdapters();
  adapters.platform.clock.setWallTime(time);
  return adapters;
}

export async function saveCase(runtime: Runtime, dateTimes: string[] = []) {
  const { records } = getVault(runtime);
  const details = buildCase();
  const dates = dateTimes.map((dateTime) => buildDate(details.id, dateTime));
  await records.save(CASE_RECORD, details);
  for (const date of dates) await records.save(CASE_DATE_RECORD, date);
  return { details, dates };
}

export async function unlockVault(runtime: Runtime, pin = TEST_PIN) {
  await act(async () => {
    await getVault(runtime).unlock(pin);
    await getVault(runtime).records.waitUntilReady();
  });
}

/** Returns the pending reminders once every scheduling operation has ended. */
export async function getReminders(runtime: Runtime) {
  await syncReminders(runtime);
  return (runtime.adapters as FakeAdapters).reminders.reminders.getScheduledReminders();
}
