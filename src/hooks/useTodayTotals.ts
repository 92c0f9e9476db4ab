import {
  DAILY_STAT_RECORD_TYPE,
  listDailyStats,
} from '@/database/dailyStatRepository';
import { toCalendarMonth } from '@/domain/statistics/calendar';
import { syncDailyStats } from '@/operations/history/syncDailyStats';
import type { EnergyTotals } from '@/types/energy';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useHistorySync } from './useHistorySync';
import { usePlant } from './usePlant';
import { useToday } from './useToday';

/** Undefined while loading. Every value is absent when today has no data. */
export function useTodayTotals(): EnergyTotals | undefined {
  const plantId = usePlant().id;
  const today = useToday();
  const { isSettled } = useHistorySync(['today', today], services =>
    syncDailyStats(services, plantId, toCalendarMonth(today)),
  );
  const { data } = useDatabaseQuery({
    key: ['todayTotals', plantId, today],
    recordTypes: [DAILY_STAT_RECORD_TYPE],
    read: async ({ database }) => {
      const [stat] = await listDailyStats(database, plantId, today, today);
      return stat;
    },
  });
  return data ?? (isSettled ? {} : undefined);
}
