import type { TimeRange, Timestamp } from '@/types/time';
import { HOUR_MS, MINUTE_MS } from '@/utils/duration';

/** How long after a period's end the cloud may still receive its uploads. */
const LATE_UPLOAD_MS = 6 * HOUR_MS;

const MIN_SYNC_INTERVAL_MS = MINUTE_MS;

/** Whether the cloud may hold data for `range` that it lacked at `syncedAt`. */
export function isSyncDue(
  range: TimeRange,
  syncedAt: Timestamp | undefined,
  now: Timestamp,
): boolean {
  if (now < range.start) {
    return false;
  }
  // A `syncedAt` after `now` was recorded while the phone's clock was wrong.
  if (syncedAt === undefined || syncedAt > now) {
    return true;
  }
  const isFinal = syncedAt >= range.end + LATE_UPLOAD_MS;
  return !isFinal && now - syncedAt >= MIN_SYNC_INTERVAL_MS;
}
