import type { Database } from '@/types/database';
import type { EnergyInterval } from '@/types/energy';
import type { CalendarDate, TimeRange, Timestamp } from '@/types/time';

import type { EnergyRow } from './energyColumns';
import {
  ENERGY_COLUMNS,
  ENERGY_JSON_VALUES,
  toEnergyTotals,
} from './energyColumns';
import { saveSyncTime } from './syncTimeRepository';

export const ENERGY_INTERVAL_RECORD_TYPE = 'energyInterval';

/** Returns the stored half hours that start in `range`, oldest first. */
export async function listEnergyIntervals(
  database: Database,
  plantId: string,
  range: TimeRange,
): Promise<EnergyInterval[]> {
  const rows = await database.sql.getAllAsync<EnergyRow & { start: Timestamp }>(
    `SELECT start, ${ENERGY_COLUMNS} FROM energy_intervals
     WHERE plant_id = ? AND start >= ? AND start < ? ORDER BY start`,
    [plantId, range.start, range.end],
  );
  return rows.map(row => ({ start: row.start, ...toEnergyTotals(row) }));
}

export async function saveEnergyIntervals(
  database: Database,
  plantId: string,
  date: CalendarDate,
  intervals: EnergyInterval[],
  syncedAt: Timestamp,
): Promise<void> {
  await database.sql.runAsync(
    `INSERT OR REPLACE INTO energy_intervals
     SELECT ?, value ->> 'start', ${ENERGY_JSON_VALUES} FROM json_each(?)`,
    [plantId, JSON.stringify(intervals)],
  );
  await saveSyncTime(database, plantId, date, syncedAt);
  database.notifyChange(ENERGY_INTERVAL_RECORD_TYPE);
}
