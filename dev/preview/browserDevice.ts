import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Database } from '@platform/types';

import { createFakeDatabase } from '../fakes/database';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { pollDevRoute, type ServerClock } from './devApi';

const DEVICE_KEY = 'device';
const DATABASE_KEY = 'database';

/** The navigator opens the address bar's path, which must not carry over to the next user. */
function resetAddressOnSignOut(device: FakeDevice): void {
  let previousToken = device.getState().sessionToken;
  device.subscribe(() => {
    const { sessionToken } = device.getState();
    if (previousToken !== null && sessionToken === null) {
      window.history.replaceState(null, '', '/');
    }
    previousToken = sessionToken;
  });
}

/** Returns a fake device whose state is kept in localStorage, so a reload acts as a restart. */
export function openBrowserDevice(): FakeDevice {
  const device = createFakeDevice(JSON.parse(localStorage.getItem(DEVICE_KEY) ?? '{}'));
  device.subscribe(() => localStorage.setItem(DEVICE_KEY, JSON.stringify(device.getState())));
  resetAddressOnSignOut(device);
  window.addEventListener('online', () => device.updateState({ isOnline: true }));
  window.addEventListener('offline', () => device.updateState({ isOnline: false }));
  pollDevRoute<ServerClock>('clock', ({ now, isFrozen }) =>
    device.updateState({ frozenAt: isFrozen ? now : null }),
  );
  return device;
}

export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const storedFile = localStorage.getItem(DATABASE_KEY) ?? '';
  const connection = new sqlJs.Database(Uint8Array.from(storedFile, byte => byte.charCodeAt(0)));
  return createFakeDatabase(connection, () => {
    // Each byte becomes one UTF-16 code unit.
    const codeUnits = new Uint16Array(connection.export());
    localStorage.setItem(DATABASE_KEY, new TextDecoder('utf-16le').decode(codeUnits));
  });
}
