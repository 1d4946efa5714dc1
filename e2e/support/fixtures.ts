import { test as base, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Servers } from '../../dev/scripts/servers';
import { withTemporaryServers } from '../../dev/scripts/temporary-servers';
import { Inbox } from './inbox';

export { expect } from '@playwright/test';

export interface TestOptions {
  language: 'en' | 'zu' | 'xh' | 'af' | 'st';
  phoneViewport: { width: number; height: number };
  textScale: number;
}

interface PhoneOptions extends BrowserContextOptions {
  /** Defaults to the test's own server. */
  apiUrl?: string;
}

interface TestFixtures {
  inbox: Inbox;
  /** Opens the app in a browser profile of its own: a new phone with empty storage. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  phone: Page;
}

interface WorkerFixtures {
  /** Server settings. A file that sets different ones gets its own servers and database. */
  serverEnv: Record<string, string>;
  servers: Servers;
}

const SERVER_TIMEOUT_MS = 240_000;

export const test = base.extend<TestOptions & TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  phoneViewport: [{ width: 390, height: 844 }, { option: true }],
  textScale: [1, { option: true }],
  serverEnv: [{}, { option: true, scope: 'worker' }],
  servers: [
    ({ serverEnv }, use) => withTemporaryServers(serverEnv, use),
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],
  inbox: ({ servers }, use) => use(new Inbox(servers.inboxUrl)),
  openPhone: async ({ browser, servers, phoneViewport, textScale }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ apiUrl = servers.apiUrl, ...options } = {}) => {
      const context = await browser.newContext({ viewport: phoneViewport, isMobile: true, ...options });
      contexts.push(context);
      // With PREVIEW_URL set to Metro, a saved file would reload the app during a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => console.error('Uncaught error in the app:', error));
      await page.goto(`${process.env.PREVIEW_URL}/?api=${apiUrl}&fontScale=${textScale}`, {
        timeout: SERVER_TIMEOUT_MS,
      });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  phone: async ({ openPhone }, use) => use(await openPhone()),
});
