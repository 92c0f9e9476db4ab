import { listEnergyIntervals } from '@/database/energyIntervalRepository';
import { getPlant } from '@/database/plantRepository';
import { getSyncTimes } from '@/database/syncTimeRepository';
import { tariffRepository } from '@/database/tariffRepository';
import { estimateCosts } from '@/domain/reports/estimateCosts';
import { toTimeRange } from '@/domain/statistics/calendar';
import { getMonthPeriod } from '@/domain/statistics/periods';
import { readPeriodEnergy } from '@/operations/history/periodEnergy';
import type { Plant } from '@/types/plant';
import type { MonthlyReport, ReportCosts } from '@/types/report';
import type { Services } from '@/types/services';
import type { PeriodEnergy } from '@/types/statistics';
import type { CalendarMonth } from '@/types/time';

async function readCosts(
  { database, clock }: Services,
  plant: Plant,
  { period, buckets, syncedAt = clock.now() }: PeriodEnergy,
): Promise<ReportCosts> {
  const tariff = await tariffRepository.get(database, plant.id);
  if (!tariff) {
    return { status: 'noTariff' };
  }
  const dates = buckets
    .filter(bucket => bucket.start <= syncedAt)
    .map(bucket => bucket.date);
  const syncTimes = await getSyncTimes(database, plant.id, dates);
  const loadedDayCount = Object.keys(syncTimes).length;
  if (loadedDayCount < dates.length) {
    return { status: 'loading', loadedDayCount, dayCount: dates.length };
  }
  const { start, end } = toTimeRange(period, plant.timeZone);
  const range = { start, end: Math.min(end, syncedAt) };
  const intervals = await listEnergyIntervals(database, plant.id, range);
  const estimate = estimateCosts(
    intervals,
    range,
    tariff.bands,
    plant.timeZone,
  );
  return estimate ? { status: 'ready', estimate } : { status: 'noData' };
}

/** Builds the report from the database alone. */
export async function readReport(
  services: Services,
  plantId: string,
  month: CalendarMonth,
): Promise<MonthlyReport> {
  const plant = await getPlant(services.database, plantId);
  const energy = await readPeriodEnergy(services, plant, getMonthPeriod(month));
  return {
    plant,
    month,
    energy,
    costs: await readCosts(services, plant, energy),
  };
}
