import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/types/database';

/** Opens an empty in-memory SQLite database. */
export async function createSqlConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  // Without these, each statement opens files in sql.js's slow file system.
  database.exec(
    'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE',
  );
  return {
    execAsync: async sql => {
      database.exec(sql);
    },
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => {
      const statement = database.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
  };
}
