import mitt from 'mitt';

import type { Database, SqlConnection } from '@/types/database';
import { createKeyedMutex } from '@/utils/createKeyedMutex';

import { MIGRATIONS } from './migrations';

async function readSchemaVersion(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  return row?.user_version ?? 0;
}

async function applyMigration(
  sql: SqlConnection,
  statements: string,
  version: number,
): Promise<void> {
  await sql.execAsync('BEGIN');
  try {
    await sql.execAsync(`${statements}; PRAGMA user_version = ${version}`);
    await sql.execAsync('COMMIT');
  } catch (error) {
    await sql.execAsync('ROLLBACK');
    throw error;
  }
}

export async function openDatabase(
  sql: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<Database> {
  await sql.execAsync('PRAGMA foreign_keys = ON');
  const schemaVersion = await readSchemaVersion(sql);
  if (schemaVersion > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index >= schemaVersion) {
      await applyMigration(sql, statements, index + 1);
    }
  }

  const emitter = mitt<{ change: string | undefined }>();
  return {
    sql,
    notifyChange: recordType => emitter.emit('change', recordType),
    subscribe: listener => {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
    runExclusive: createKeyedMutex(),
  };
}
