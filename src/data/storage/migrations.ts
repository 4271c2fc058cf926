import type { Database } from '@platform/types';

/**
 * Migration N is at index N - 1, and SQLite's `user_version` holds the latest one applied.
 * Append only. A change to the JSON of a stored action needs a migration too.
 */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE pending_actions (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      action TEXT NOT NULL,
      created_at INTEGER NOT NULL
    )`,
    'CREATE TABLE calendar_events (fixture_id TEXT PRIMARY KEY, event_id TEXT NOT NULL)',
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const currentVersion = Number(row?.user_version);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= currentVersion) {
      await database.executeBatch([...statements, `PRAGMA user_version = ${index + 1}`]);
    }
  }
}
