import { expect, type Page } from '@playwright/test';

import type { Reminder } from '../../frontend/src/adapters/reminders';
import { getVisible } from './onboarding';

const DAY_MS = 86_400_000;

/** Returns the SAST day `dayCount` days from now as YYYY-MM-DD. */
export function getSastDay(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-CA', {
    timeZone: 'Africa/Johannesburg',
  });
}

export async function clickInOrder(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await getVisible(page, testId).click();
}

export async function saveForm(page: Page) {
  await page.getByTestId('record-save').click();
  await expect(page.getByTestId('record-save')).toHaveCount(0);
}

async function pickDateTime(page: Page, fieldId: string, day: string, time: string) {
  await page.getByTestId(`${fieldId}-date`).click();
  await page.getByTestId('date-time-picker').fill(day);
  await page.getByTestId(`${fieldId}-time`).click();
  await page.getByTestId('date-time-picker').fill(time);
  await page.getByTestId(`${fieldId}-time`).click();
}

/** Starts on the list of cases. This and the next two functions leave their form open. */
export async function fillCase(page: Page, title: string, reference = '', venue = '') {
  await page.getByTestId('case-add').click();
  await page.getByTestId('case-title').fill(title);
  await page.getByTestId('case-reference').fill(reference);
  await page.getByTestId('case-venue').fill(venue);
}

export async function fillDate(page: Page, label: string, day: string, time = '09:00') {
  await clickInOrder(page, 'case-add-entry', 'case-add-date');
  await page.getByTestId('date-label').fill(label);
  await pickDateTime(page, 'date-when', day, time);
}

export async function fillInteraction(page: Page, role: string, summary: string, day: string) {
  await clickInOrder(page, 'case-add-entry', 'case-add-interaction');
  await page.getByTestId('interaction-role').fill(role);
  await page.getByTestId('interaction-summary').fill(summary);
  await pickDateTime(page, 'interaction-when', day, '11:15');
}

export async function getReminderTimes(page: Page) {
  const json = await page.evaluate(() => localStorage.getItem('preview-reminders') ?? '[]');
  return (JSON.parse(json) as Reminder[]).map(({ fireAtMs }) => new Date(fireAtMs));
}
