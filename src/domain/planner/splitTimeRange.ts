import type { TimeRange } from '@/types/time';
import { MINUTE_MS } from '@/utils/duration';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';
import { getMinuteOfDay } from '@/utils/plantTime';

/** Splits at every half hour of the plant's clock, and at `minutesOfDay`. */
export function splitTimeRange(
  range: TimeRange,
  timeZone: string,
  minutesOfDay: number[] = [],
): TimeRange[] {
  const ranges: TimeRange[] = [];
  let start = range.start;
  while (start < range.end) {
    const minute = getMinuteOfDay(start, timeZone);
    const nextMinute = Math.min(
      minute - (minute % MINUTES_PER_HALF_HOUR) + MINUTES_PER_HALF_HOUR,
      ...minutesOfDay.filter(other => other > minute),
    );
    const end = Math.min(
      range.end,
      start - (start % MINUTE_MS) + (nextMinute - minute) * MINUTE_MS,
    );
    ranges.push({ start, end });
    start = end;
  }
  return ranges;
}
