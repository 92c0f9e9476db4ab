import { saveDailyStats } from '@/database/dailyStatRepository';
import { getPlant } from '@/database/plantRepository';
import { getMonthSpan, toTimeRange } from '@/domain/statistics/calendar';
import { callCloud } from '@/operations/session/callCloud';
import type { Services } from '@/types/services';
import type { CalendarMonth, Timestamp } from '@/types/time';

import { syncPeriods } from './syncPeriods';

/** Stores the daily totals of each of `months` that is missing or unfinished. */
export async function syncDailyStats(
  services: Services,
  plantId: string,
  ...months: CalendarMonth[]
): Promise<void> {
  const plant = await getPlant(services.database, plantId);
  const periods = months.map(month => ({
    key: month,
    range: toTimeRange(getMonthSpan(month), plant.timeZone),
    download: async (syncedAt: Timestamp) => {
      const stats = await callCloud(services, session =>
        services.cloud.readDailyStats(session, plant, month),
      );
      await saveDailyStats(services.database, plantId, month, stats, syncedAt);
    },
  }));
  await syncPeriods(services, plantId, periods);
}
