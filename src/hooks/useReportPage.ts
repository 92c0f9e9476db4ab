import {
  DAILY_STAT_RECORD_TYPE,
  listMonthlyStats,
} from '@/database/dailyStatRepository';
import { getSyncTimes } from '@/database/syncTimeRepository';
import {
  getOldestPageMonth,
  listPageMonths,
} from '@/domain/reports/reportMonths';
import { getMonthSpan } from '@/domain/statistics/calendar';
import { syncReportList } from '@/operations/reports/syncReports';
import type { MonthlyStat } from '@/types/statistics';
import type { CalendarMonth } from '@/types/time';

import { useDatabaseQuery } from './useDatabaseQuery';
import type { HistoryView } from './useHistorySync';
import { useHistorySync } from './useHistorySync';
import { usePlant } from './usePlant';

interface ReportPage {
  /** The months that have data, newest first. */
  stats: MonthlyStat[];
  loadedMonthCount: number;
}

/** Reads and syncs one page of months, however long the plant's history is. */
export function useReportPage(
  newestMonth: CalendarMonth,
): HistoryView<ReportPage> {
  const plantId = usePlant().id;
  const months = listPageMonths(newestMonth);
  const sync = useHistorySync(['reportPage', newestMonth], services =>
    syncReportList(services, plantId, months),
  );
  const { data } = useDatabaseQuery({
    key: ['reportPage', plantId, newestMonth],
    recordTypes: [DAILY_STAT_RECORD_TYPE],
    read: async ({ database }) => {
      const { firstDate } = getMonthSpan(getOldestPageMonth(newestMonth));
      const { lastDate } = getMonthSpan(newestMonth);
      const syncTimes = await getSyncTimes(database, plantId, months);
      return {
        stats: await listMonthlyStats(database, plantId, firstDate, lastDate),
        loadedMonthCount: Object.keys(syncTimes).length,
      };
    },
  });
  return { data: data ?? undefined, sync };
}
