import type { Database } from '@/types/database';
import type { DailyStat } from '@/types/energy';
import type { MonthlyStat } from '@/types/statistics';
import type { CalendarDate, CalendarMonth, Timestamp } from '@/types/time';

import type { EnergyRow } from './energyColumns';
import {
  ENERGY_COLUMNS,
  ENERGY_JSON_VALUES,
  toEnergyTotals,
} from './energyColumns';
import { saveSyncTime } from './syncTimeRepository';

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

/** Sums the stored days from `firstDate` to `lastDate` by month, newest first. */
export async function listMonthlyStats(
  database: Database,
  plantId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<MonthlyStat[]> {
  const rows = await database.sql.getAllAsync<
    EnergyRow & { month: CalendarMonth; dayCount: number }
  >(
    `SELECT substr(date, 1, 7) AS month, count(*) AS dayCount,
       sum(gen_kwh) AS genKwh, sum(load_kwh) AS loadKwh,
       sum(import_kwh) AS importKwh, sum(export_kwh) AS exportKwh,
       sum(charge_kwh) AS chargeKwh, sum(discharge_kwh) AS dischargeKwh
     FROM daily_stats WHERE plant_id = ? AND date BETWEEN ? AND ?
     GROUP BY month ORDER BY month DESC`,
    [plantId, firstDate, lastDate],
  );
  return rows.map(row => ({
    month: row.month,
    dayCount: row.dayCount,
    ...toEnergyTotals(row),
  }));
}

export async function saveDailyStats(
  database: Database,
  plantId: string,
  month: CalendarMonth,
  stats: DailyStat[],
  syncedAt: Timestamp,
): Promise<void> {
  await database.sql.runAsync(
    `INSERT OR REPLACE INTO daily_stats
     SELECT ?, value ->> 'date', ${ENERGY_JSON_VALUES} FROM json_each(?)`,
    [plantId, JSON.stringify(stats)],
  );
  await saveSyncTime(database, plantId, month, syncedAt);
  database.notifyChange(DAILY_STAT_RECORD_TYPE);
}
