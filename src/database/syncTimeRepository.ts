import type { Database } from '@/types/database';
import type { SyncKey, SyncTimes } from '@/types/statistics';
import type { Timestamp } from '@/types/time';

export async function getSyncTimes(
  database: Database,
  plantId: string,
  keys: SyncKey[],
): Promise<SyncTimes> {
  const rows = await database.sql.getAllAsync<{
    period: SyncKey;
    syncedAt: Timestamp;
  }>(
    `SELECT period, synced_at AS syncedAt FROM synced_periods
     WHERE plant_id = ? AND period IN (SELECT value FROM json_each(?))`,
    [plantId, JSON.stringify(keys)],
  );
  return Object.fromEntries(rows.map(row => [row.period, row.syncedAt]));
}

/** The repository that stores the data of `key` announces the change. */
export async function saveSyncTime(
  database: Database,
  plantId: string,
  key: SyncKey,
  syncedAt: Timestamp,
): Promise<void> {
  await database.sql.runAsync(
    'INSERT OR REPLACE INTO synced_periods VALUES (?, ?, ?)',
    [plantId, key, syncedAt],
  );
}
