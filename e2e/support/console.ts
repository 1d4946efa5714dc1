import { expect, type Page } from '@playwright/test';
import { Secret, TOTP } from 'otpauth';

import staffLogins from '../../dev/nawe_dev/seeds/staff_logins.json' with { type: 'json' };

export type StaffUsername = keyof typeof staffLogins.logins;

const TOTP_PERIOD_MS = 30_000;

const sessionCookies = new Map<string, string>();
const lastUsedSteps = new Map<string, number>();

export const STAFF_PASSWORD = staffLogins.password;

export function getStaffName(username: StaffUsername) {
  return staffLogins.logins[username].displayName;
}

/** The server accepts each code once, so this uses the next time step, waiting for it if it must. */
export async function createUnusedCode(apiUrl: string, username: StaffUsername) {
  const key = `${apiUrl} ${username}`;
  const step = Math.max(Math.floor(Date.now() / TOTP_PERIOD_MS), (lastUsedSteps.get(key) ?? 0) + 1);
  lastUsedSteps.set(key, step);
  await new Promise((resolve) => setTimeout(resolve, Math.max(0, (step - 1) * TOTP_PERIOD_MS - Date.now())));
  const secret = Secret.fromBase32(staffLogins.logins[username].totpSecret);
  return new TOTP({ secret }).generate({ timestamp: step * TOTP_PERIOD_MS });
}

/** Returns a `name=value` cookie. Tests share one session per server and username. */
export async function getStaffCookie(apiUrl: string, username: StaffUsername) {
  const key = `${apiUrl} ${username}`;
  const cachedCookie = sessionCookies.get(key);
  if (cachedCookie && (await fetch(`${apiUrl}/staff/session`, { headers: { Cookie: cachedCookie } })).ok) {
    return cachedCookie;
  }
  const response = await fetch(`${apiUrl}/staff/session`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      username,
      password: STAFF_PASSWORD,
      code: await createUnusedCode(apiUrl, username),
    }),
  });
  expect(response.status, `sign-in status for username=${username}`).toBe(200);
  const cookie = response.headers.get('Set-Cookie')!.split(';')[0]!;
  sessionCookies.set(key, cookie);
  return cookie;
}

/** Opens the console as a seeded staff member. A second member needs a page in another browser context. */
export async function signInToConsole(page: Page, apiUrl: string, username: StaffUsername = 'dispatcher1') {
  const [name, value] = (await getStaffCookie(apiUrl, username)).split('=') as [string, string];
  await page
    .context()
    .addCookies([
      { name, value, domain: new URL(apiUrl).hostname, path: '/staff', httpOnly: true, sameSite: 'Strict' },
    ]);
  await page.goto(`${apiUrl}/console`);
  await expect(page.getByTestId('sign-out-button')).toBeVisible();
  if (staffLogins.logins[username].role === 'dispatcher') {
    await expect(page.getByTestId('connection-status')).toHaveText('Live');
  }
}

/** Calls a staff route without a browser and returns its JSON. */
export async function callStaffApi<Result>(
  apiUrl: string,
  username: StaffUsername,
  path: string,
  body?: object,
) {
  const response = await fetch(`${apiUrl}/staff${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', Cookie: await getStaffCookie(apiUrl, username) },
    body: body && JSON.stringify(body),
  });
  expect(response.ok, `status=${response.status} for path=${path}`).toBe(true);
  return (await response.json()) as Result;
}

/** Resolves every queued alert, since the tests of one worker share a database. */
export async function resolveQueuedAlerts(apiUrl: string) {
  for (const { id } of await callStaffApi<{ id: string }[]>(apiUrl, 'dispatcher1', '/alerts')) {
    await callStaffApi(apiUrl, 'dispatcher1', `/alerts/${id}/take-over`, {});
    await callStaffApi(apiUrl, 'dispatcher1', `/alerts/${id}/resolve`, { outcome: 'false_alarm' });
  }
}

export function getQueueRow(page: Page, callerName: string) {
  return page.getByTestId('queue-alert').filter({ hasText: callerName });
}
