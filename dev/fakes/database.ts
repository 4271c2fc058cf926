import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database, SqlRow } from '@platform/types';

/** Wraps an in-memory sql.js database. `onChange` is called after each committed statement. */
export function createFakeDatabase(connection: SqlJsDatabase, onChange = () => {}): Database {
  return {
    execute: async (sql, parameters) => {
      const [{ columns = [], values = [] } = {}] = connection.exec(sql, parameters);
      onChange();
      return values.map(
        row => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as SqlRow,
      );
    },
    executeBatch: async statements => {
      connection.exec(['BEGIN', ...statements, 'COMMIT'].join(';'));
      onChange();
    },
  };
}
