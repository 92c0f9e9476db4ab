import type { DailyStat, EnergyInterval } from '@/types/energy';
import type {
  Bucket,
  BucketStatus,
  DateSpan,
  SyncTimes,
} from '@/types/statistics';
import type { CalendarDate, TimeRange, Timestamp } from '@/types/time';
import { HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';
import { getDayRange } from '@/utils/plantTime';

import { listDates, toCalendarMonth } from './calendar';
import { hasEnergyData, sumEnergyTotals } from './energyTotals';

function getBucketStatus(
  range: TimeRange,
  hasData: boolean,
  syncedAt: Timestamp | undefined,
): BucketStatus {
  const hadEnded = syncedAt !== undefined && syncedAt >= range.end;
  if (hasData) {
    return hadEnded ? 'complete' : 'partial';
  }
  return hadEnded ? 'missing' : 'pending';
}

/** Returns 23 or 25 buckets on a day when the clocks change. */
export function createHourBuckets(
  date: CalendarDate,
  timeZone: string,
  intervals: EnergyInterval[],
  syncTimes: SyncTimes,
): Bucket[] {
  const day = getDayRange(date, timeZone);
  const buckets: Bucket[] = [];
  for (let start = day.start; start < day.end; start += HOUR_MS) {
    const end = Math.min(start + HOUR_MS, day.end);
    const parts = intervals.filter(
      interval => interval.start >= start && interval.start < end,
    );
    const totals = sumEnergyTotals(parts);
    const status = getBucketStatus(
      { start, end },
      hasEnergyData(totals),
      syncTimes[date],
    );
    const lacksHalfHour =
      status === 'complete' && parts.length * HALF_HOUR_MS < end - start;
    buckets.push({
      date,
      start,
      end,
      totals,
      status: lacksHalfHour ? 'partial' : status,
    });
  }
  return buckets;
}

export function createDayBuckets(
  span: DateSpan,
  timeZone: string,
  stats: DailyStat[],
  syncTimes: SyncTimes,
): Bucket[] {
  return listDates(span).map(date => {
    const range = getDayRange(date, timeZone);
    const totals = sumEnergyTotals(stats.filter(stat => stat.date === date));
    const syncedAt = syncTimes[toCalendarMonth(date)];
    return {
      date,
      ...range,
      totals,
      status: getBucketStatus(range, hasEnergyData(totals), syncedAt),
    };
  });
}

/** Returns the earliest bucket with the most generation, if any has some. */
export function findBestBucket(buckets: Bucket[]): Bucket | undefined {
  const maxKwh = Math.max(...buckets.map(({ totals }) => totals.genKwh ?? 0));
  return buckets.find(({ totals }) => maxKwh > 0 && totals.genKwh === maxKwh);
}
