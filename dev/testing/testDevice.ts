import initSqlJs from 'sql.js';

import { migrateDatabase } from '@data/storage/migrations';
import type { PlatformServices } from '@platform/types';

import { createFakeDatabase } from '../fakes/database';
import { createFakeDevice, type DeviceState, type FakeDevice } from '../fakes/device';
import { createFakeServices } from '../fakes/services';
import { NOW } from './builders';

export type TestDevice = { device: FakeDevice; services: PlatformServices };

/** Returns a fake device with a frozen clock and an empty, migrated database. */
export async function createTestDevice(state: Partial<DeviceState> = {}): Promise<TestDevice> {
  const sqlJs = await initSqlJs();
  const device = createFakeDevice({ frozenAt: NOW, pushPermission: 'denied', ...state });
  const services = createFakeServices(device, {
    apiBaseUrl: 'https://stumpup.example',
    database: createFakeDatabase(new sqlJs.Database()),
    socialSignIn: { providers: [], requestCredential: async () => null },
  });
  await migrateDatabase(services.database);
  return { device, services };
}
