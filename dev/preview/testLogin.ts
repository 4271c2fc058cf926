import { saveCredentials } from '@data/session/credentials';
import { migrateDatabase } from '@data/storage/migrations';
import type { PlatformServices } from '@platform/types';

import { callDevRoute, type TestAccount } from './devApi';

const TEST_LOGIN_KEY = 'testLogin';

/** Restarts the preview, signed in as `account`. */
export async function startTestLogin(account: TestAccount): Promise<void> {
  const credentials = await callDevRoute('POST', 'sessions', account);
  localStorage.setItem(TEST_LOGIN_KEY, JSON.stringify(credentials));
  window.location.assign('/');
}

/** Signs in with the credentials that the dev panel or Playwright left in localStorage. */
export async function applyTestLogin(services: PlatformServices): Promise<void> {
  const storedCredentials = localStorage.getItem(TEST_LOGIN_KEY);
  if (storedCredentials === null) {
    return;
  }
  localStorage.removeItem(TEST_LOGIN_KEY);
  await migrateDatabase(services.database);
  await saveCredentials(services, JSON.parse(storedCredentials));
}
