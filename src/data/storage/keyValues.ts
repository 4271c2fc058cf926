import type { Database } from '@platform/types';

export async function readValue(database: Database, key: string): Promise<string | null> {
  const [row] = await database.execute('SELECT value FROM key_values WHERE key = ?', [key]);
  return row ? String(row.value) : null;
}

export async function writeValue(database: Database, key: string, value: string): Promise<void> {
  await database.execute('REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, value]);
}

export async function deleteValue(database: Database, key: string): Promise<void> {
  await database.execute('DELETE FROM key_values WHERE key = ?', [key]);
}
