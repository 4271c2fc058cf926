import { expect, type Page, test as baseTest } from '@playwright/test';

import type { DeviceState } from '@dev/fakes/device';

import { updateDeviceState } from './device';
import { type Account, Server, START_TIME } from './server';

const EXPECTED_MESSAGE_PREFIXES = [
  // Chromium logs every refused or interrupted request, including those that the app handles.
  'Failed to load resource',
  'WebSocket connection',
  '[Reanimated] Reduced motion setting is enabled',
];

type OpenApp = (
  account: Account | null,
  path?: string,
  deviceState?: Partial<DeviceState>,
) => Promise<Page>;

export const test = baseTest.extend<{ server: Server; openApp: OpenApp }>({
  server: async ({ request }, provide) => {
    const server = new Server(request);
    await server.sendRequest('POST', '/dev/reset');
    await server.setClock(START_TIME);
    await provide(server);
  },

  /** Opens the app in a new browser profile. A console error or warning fails the test. */
  openApp: async ({ browser, baseURL, server }, provide) => {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];

    await provide(async (account, path = '/', deviceState = {}) => {
      const device = { frozenAt: server.currentTime, pushPermission: 'denied', ...deviceState };
      const localStorage = [{ name: 'device', value: JSON.stringify(device) }];
      if (account) {
        localStorage.push({ name: 'testLogin', value: JSON.stringify(account) });
      }
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
      page.on('console', message => {
        const isProblem = ['error', 'warning'].includes(message.type());
        const isExpected = EXPECTED_MESSAGE_PREFIXES.some(prefix =>
          message.text().startsWith(prefix),
        );
        if (isProblem && !isExpected) {
          consoleProblems.push(message.text());
        }
      });
      server.clockListeners.push(frozenAt => updateDeviceState(page, { frozenAt }));
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map(page => page.context().close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
