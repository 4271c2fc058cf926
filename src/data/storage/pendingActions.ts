import type { PendingAction } from '@data/actions/types';
import type { Database } from '@platform/types';

export async function readPendingActions(database: Database): Promise<PendingAction[]> {
  const rows = await database.execute(
    'SELECT id, action, created_at FROM pending_actions ORDER BY position',
  );
  return rows.map(row => ({
    id: String(row.id),
    action: JSON.parse(String(row.action)),
    createdAt: Number(row.created_at),
  }));
}

export async function insertPendingAction(
  database: Database,
  { id, action, createdAt }: PendingAction,
): Promise<void> {
  await database.execute('INSERT INTO pending_actions (id, action, created_at) VALUES (?, ?, ?)', [
    id,
    JSON.stringify(action),
    createdAt,
  ]);
}

export async function deletePendingAction(database: Database, id: string): Promise<void> {
  await database.execute('DELETE FROM pending_actions WHERE id = ?', [id]);
}
