import { DAILY_STAT_RECORD_TYPE } from '@/database/dailyStatRepository';
import { ENERGY_INTERVAL_RECORD_TYPE } from '@/database/energyIntervalRepository';
import {
  readPeriodEnergy,
  syncPeriodEnergy,
} from '@/operations/history/periodEnergy';
import type { Period, PeriodEnergy } from '@/types/statistics';

import { useDatabaseQuery } from './useDatabaseQuery';
import type { HistoryView } from './useHistorySync';
import { useHistorySync } from './useHistorySync';
import { usePlant } from './usePlant';

export function usePeriodEnergy(period: Period): HistoryView<PeriodEnergy> {
  const plant = usePlant();
  const sync = useHistorySync(['period', period], services =>
    syncPeriodEnergy(services, plant.id, period),
  );
  const { data } = useDatabaseQuery({
    key: ['periodEnergy', plant.id, plant.timeZone, period],
    recordTypes:
      period.kind === 'day'
        ? [DAILY_STAT_RECORD_TYPE, ENERGY_INTERVAL_RECORD_TYPE]
        : [DAILY_STAT_RECORD_TYPE],
    read: services => readPeriodEnergy(services, plant, period),
  });
  return { data: data ?? undefined, sync };
}
