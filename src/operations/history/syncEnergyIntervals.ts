import { saveEnergyIntervals } from '@/database/energyIntervalRepository';
import { getPlant } from '@/database/plantRepository';
import { listDates } from '@/domain/statistics/calendar';
import { callCloud } from '@/operations/session/callCloud';
import type { Services } from '@/types/services';
import type { CalendarDate, Timestamp } from '@/types/time';
import { getDayRange } from '@/utils/plantTime';

import { syncPeriods } from './syncPeriods';

/**
 * Stores the half hours of each missing or unfinished day from `firstDate` to
 * `lastDate`, newest first.
 */
export async function syncEnergyIntervals(
  services: Services,
  plantId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<void> {
  const plant = await getPlant(services.database, plantId);
  const periods = listDates({ firstDate, lastDate }).map(date => ({
    key: date,
    range: getDayRange(date, plant.timeZone),
    download: async (syncedAt: Timestamp) => {
      const intervals = await callCloud(services, session =>
        services.cloud.readEnergyIntervals(session, plant, date),
      );
      await saveEnergyIntervals(
        services.database,
        plantId,
        date,
        intervals,
        syncedAt,
      );
    },
  }));
  await syncPeriods(services, plantId, periods.reverse());
}
