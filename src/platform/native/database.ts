import type { DB } from '@op-engineering/op-sqlite';

import type { Database, SqlRow } from '../types';

export function createDatabase(connection: DB): Database {
  return {
    async execute(sql, parameters) {
      const { rows } = await connection.execute(sql, parameters);
      // The library's row type also allows blobs, which SqlValue cannot write.
      return rows as SqlRow[];
    },

    async executeBatch(statements) {
      await connection.executeBatch(statements.map(statement => [statement]));
    },
  };
}
