import { DAILY_STAT_RECORD_TYPE } from '@/database/dailyStatRepository';
import { listPageMonths } from '@/domain/reports/reportMonths';
import type { ReportPage } from '@/operations/reports/readReportPage';
import { readReportPage } from '@/operations/reports/readReportPage';
import { syncReportList } from '@/operations/reports/syncReports';
import type { CalendarMonth } from '@/types/time';

import { useDatabaseQuery } from './useDatabaseQuery';
import type { HistoryView } from './useHistorySync';
import { useHistorySync } from './useHistorySync';
import { usePlant } from './usePlant';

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
    read: services => readReportPage(services, plantId, newestMonth),
  });
  return { data: data ?? undefined, sync };
}
