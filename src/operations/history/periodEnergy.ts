import { listDailyStats } from '@/database/dailyStatRepository';
import { listEnergyIntervals } from '@/database/energyIntervalRepository';
import { getSyncTimes } from '@/database/syncTimeRepository';
import {
  createDayBuckets,
  createHourBuckets,
} from '@/domain/statistics/buckets';
import { sumEnergyTotals } from '@/domain/statistics/energyTotals';
import { listPeriodMonths } from '@/domain/statistics/periods';
import type { Plant } from '@/types/plant';
import type { Services } from '@/types/services';
import type { Period, PeriodEnergy } from '@/types/statistics';
import { getCalendarMonth, getDayRange } from '@/utils/plantTime';

import { syncDailyStats } from './syncDailyStats';
import { syncEnergyIntervals } from './syncEnergyIntervals';

async function readDayEnergy(
  { database }: Services,
  plant: Plant,
  period: Period,
): Promise<PeriodEnergy> {
  const date = period.firstDate;
  const syncTimes = await getSyncTimes(database, plant.id, [date]);
  const intervals = await listEnergyIntervals(
    database,
    plant.id,
    getDayRange(date, plant.timeZone),
  );
  const stats = await listDailyStats(database, plant.id, date, date);
  return {
    period,
    buckets: createHourBuckets(date, plant.timeZone, intervals, syncTimes),
    // The inverter's daily counters also cover the half hours that it did not upload.
    totals: sumEnergyTotals(stats.length > 0 ? stats : intervals),
    syncedAt: syncTimes[date],
  };
}

async function readMultiDayEnergy(
  { database, clock }: Services,
  plant: Plant,
  period: Period,
): Promise<PeriodEnergy> {
  const currentMonth = getCalendarMonth(clock.now(), plant.timeZone);
  const months = listPeriodMonths(period).filter(
    month => month <= currentMonth,
  );
  const syncTimes = await getSyncTimes(database, plant.id, months);
  const stats = await listDailyStats(
    database,
    plant.id,
    period.firstDate,
    period.lastDate,
  );
  const monthSyncTimes = months.map(month => syncTimes[month]);
  return {
    period,
    buckets: createDayBuckets(period, plant.timeZone, stats, syncTimes),
    totals: sumEnergyTotals(stats),
    syncedAt: monthSyncTimes.includes(undefined)
      ? undefined
      : monthSyncTimes.at(-1),
  };
}

/** Reads only the database: hourly buckets for a day, and otherwise daily ones. */
export function readPeriodEnergy(
  services: Services,
  plant: Plant,
  period: Period,
): Promise<PeriodEnergy> {
  return period.kind === 'day'
    ? readDayEnergy(services, plant, period)
    : readMultiDayEnergy(services, plant, period);
}

export async function syncPeriodEnergy(
  services: Services,
  plantId: string,
  period: Period,
): Promise<void> {
  await syncDailyStats(services, plantId, ...listPeriodMonths(period));
  if (period.kind === 'day') {
    await syncEnergyIntervals(
      services,
      plantId,
      period.firstDate,
      period.lastDate,
    );
  }
}
