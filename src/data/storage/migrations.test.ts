import initSqlJs from 'sql.js';

import { createFakeDatabase } from '@dev/fakes/database';

import { migrateDatabase } from './migrations';
import { readPendingActions } from './pendingActions';

const VERSION_1_DATABASE = `
  CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE calendar_events (fixture_id TEXT PRIMARY KEY, event_id TEXT NOT NULL);
  CREATE TABLE pending_actions (
    position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE,
    action TEXT NOT NULL, created_at INTEGER NOT NULL
  );
  INSERT INTO pending_actions
    VALUES (1, 'action-1', '{"type":"cancelFixture","squadId":"s","fixtureId":"f"}', 1000);
  PRAGMA user_version = 1;
`;

it('preserves the queue of a version 1 database', async () => {
  const sqlJs = await initSqlJs();
  const database = createFakeDatabase(new sqlJs.Database().run(VERSION_1_DATABASE));

  await migrateDatabase(database);

  expect(await readPendingActions(database)).toEqual([
    {
      id: 'action-1',
      action: { type: 'cancelFixture', squadId: 's', fixtureId: 'f' },
      createdAt: 1000,
    },
  ]);
});
