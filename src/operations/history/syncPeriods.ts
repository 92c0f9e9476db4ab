import { getSyncTimes } from '@/database/syncTimeRepository';
import { isSyncDue } from '@/domain/statistics/isSyncDue';
import type { Services } from '@/types/services';
import type { SyncKey } from '@/types/statistics';
import type { TimeRange, Timestamp } from '@/types/time';

const MAX_CONCURRENT_CALL_COUNT = 4;

interface PeriodSync {
  key: SyncKey;
  range: TimeRange;
  /** Reads the period from the cloud and stores it with `syncedAt`. */
  download: (syncedAt: Timestamp) => Promise<void>;
}

/** Checks again inside the lock, where another caller may have synced it. */
function syncPeriod(
  { database, clock, runExclusive }: Services,
  plantId: string,
  { key, range, download }: PeriodSync,
): Promise<void> {
  return runExclusive(`history:${plantId}:${key}`, async () => {
    const syncTimes = await getSyncTimes(database, plantId, [key]);
    const now = clock.now();
    if (isSyncDue(range, syncTimes[key], now)) {
      await download(now);
    }
  });
}

/**
 * Downloads the periods that are due, in order, and stops at the first failure.
 * Each is stored as it arrives, so the stored sync times show the progress and
 * the next call resumes.
 */
export async function syncPeriods(
  services: Services,
  plantId: string,
  periods: PeriodSync[],
): Promise<void> {
  const keys = periods.map(period => period.key);
  const syncTimes = await getSyncTimes(services.database, plantId, keys);
  const queue = periods.filter(({ key, range }) =>
    isSyncDue(range, syncTimes[key], services.clock.now()),
  );
  while (queue.length > 0) {
    const batch = queue.splice(0, MAX_CONCURRENT_CALL_COUNT);
    await Promise.all(
      batch.map(period => syncPeriod(services, plantId, period)),
    );
  }
}
