import { listMonthlyStats } from '@/database/dailyStatRepository';
import { getSyncTimes } from '@/database/syncTimeRepository';
import {
  getOldestPageMonth,
  listPageMonths,
} from '@/domain/reports/reportMonths';
import { getMonthSpan } from '@/domain/statistics/calendar';
import type { Services } from '@/types/services';
import type { MonthlyStat } from '@/types/statistics';
import type { CalendarMonth } from '@/types/time';

export interface ReportPage {
  /** The months that have data, newest first. */
  stats: MonthlyStat[];
  loadedMonthCount: number;
}

export async function readReportPage(
  { database }: Services,
  plantId: string,
  newestMonth: CalendarMonth,
): Promise<ReportPage> {
  const { firstDate } = getMonthSpan(getOldestPageMonth(newestMonth));
  const { lastDate } = getMonthSpan(newestMonth);
  const months = listPageMonths(newestMonth);
  const syncTimes = await getSyncTimes(database, plantId, months);
  return {
    stats: await listMonthlyStats(database, plantId, firstDate, lastDate),
    loadedMonthCount: Object.keys(syncTimes).length,
  };
}
