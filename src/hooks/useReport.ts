import { DAILY_STAT_RECORD_TYPE } from '@/database/dailyStatRepository';
import { ENERGY_INTERVAL_RECORD_TYPE } from '@/database/energyIntervalRepository';
import { tariffRepository } from '@/database/tariffRepository';
import { readReport } from '@/operations/reports/readReport';
import { syncReport } from '@/operations/reports/syncReports';
import type { MonthlyReport } from '@/types/report';
import type { CalendarMonth } from '@/types/time';

import { useDatabaseQuery } from './useDatabaseQuery';
import type { HistoryView } from './useHistorySync';
import { useHistorySync } from './useHistorySync';
import { usePlant } from './usePlant';
import { usePlantRecord } from './useRecord';

export function useReport(month: CalendarMonth): HistoryView<MonthlyReport> {
  const plantId = usePlant().id;
  // A first tariff makes the half hours necessary, so it starts a new sync.
  const hasTariff = Boolean(usePlantRecord(tariffRepository));
  const sync = useHistorySync(['report', month, hasTariff], services =>
    syncReport(services, plantId, month),
  );
  const { data } = useDatabaseQuery({
    key: ['report', plantId, month],
    recordTypes: [
      DAILY_STAT_RECORD_TYPE,
      ENERGY_INTERVAL_RECORD_TYPE,
      tariffRepository.recordType,
    ],
    read: services => readReport(services, plantId, month),
  });
  return { data: data ?? undefined, sync };
}
