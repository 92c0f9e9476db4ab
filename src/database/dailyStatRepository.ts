import type { Database } from '@/types/database';
import type { DailyStat } from '@/types/energy';
import type { CalendarDate } from '@/types/time';

import type { EnergyRow } from './energyColumns';
import {
  ENERGY_COLUMNS,
  ENERGY_JSON_VALUES,
  toEnergyTotals,
} from './energyColumns';

export const DAILY_STAT_RECORD_TYPE = 'dailyStat';

/** Returns the stored days from `firstDate` to `lastDate`, oldest first. */
export async function listDailyStats(
  database: Database,
  plantId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<DailyStat[]> {
  const rows = await database.sql.getAllAsync<
    EnergyRow & { date: CalendarDate }
  >(
    `SELECT date, ${ENERGY_COLUMNS} FROM daily_stats
     WHERE plant_id = ? AND date BETWEEN ? AND ? ORDER BY date`,
    [plantId, firstDate, lastDate],
  );
  return rows.map(row => ({ date: row.date, ...toEnergyTotals(row) }));
}

export async function saveDailyStats(
  database: Database,
  plantId: string,
  stats: DailyStat[],
): Promise<void> {
  await database.sql.runAsync(
    `INSERT OR REPLACE INTO daily_stats
     SELECT ?, value ->> 'date', ${ENERGY_JSON_VALUES} FROM json_each(?)`,
    [plantId, JSON.stringify(stats)],
  );
  database.notifyChange(DAILY_STAT_RECORD_TYPE);
}
