import { tariffRepository } from '@/database/tariffRepository';
import { getMonthSpan } from '@/domain/statistics/calendar';
import { syncDailyStats } from '@/operations/history/syncDailyStats';
import { syncEnergyIntervals } from '@/operations/history/syncEnergyIntervals';
import { requirePro } from '@/operations/pro/requirePro';
import type { Services } from '@/types/services';
import type { CalendarMonth } from '@/types/time';

export async function syncReportList(
  services: Services,
  plantId: string,
  months: CalendarMonth[],
): Promise<void> {
  await requirePro(services);
  await syncDailyStats(services, plantId, ...months);
}

/** Half hours take one call per day, so they are read only when a tariff can price them. */
export async function syncReport(
  services: Services,
  plantId: string,
  month: CalendarMonth,
): Promise<void> {
  await syncReportList(services, plantId, [month]);
  if (await tariffRepository.get(services.database, plantId)) {
    const { firstDate, lastDate } = getMonthSpan(month);
    await syncEnergyIntervals(services, plantId, firstDate, lastDate);
  }
}
