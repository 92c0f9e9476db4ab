import type { ClockMinute } from '@/utils/clockMinute';
import { getSpanMinutes, wrapMinuteOfDay } from '@/utils/clockTime';
import {
  HALF_HOURS_PER_DAY,
  MINUTES_PER_HALF_HOUR,
  toHalfHourIndex,
} from '@/utils/halfHours';

import type { ClockRange, DailyRange } from './types';

export function containsMinute(range: DailyRange, minute: number): boolean {
  return wrapMinuteOfDay(minute - range.startMinute) < range.durationMinutes;
}

export function getEndMinute(range: DailyRange): number {
  return wrapMinuteOfDay(range.startMinute + range.durationMinutes);
}

/** Equal minutes give the whole day. */
export function createDailyRange(
  startMinute: number,
  endMinute: number,
): DailyRange {
  return {
    startMinute: wrapMinuteOfDay(startMinute),
    durationMinutes: getSpanMinutes(startMinute, endMinute),
  };
}

/** Returns the occurrence in progress at `now`, or else the next one. */
export function getNextOccurrence(
  range: DailyRange,
  now: ClockMinute,
): ClockRange {
  const end = now + getSpanMinutes(now, getEndMinute(range));
  return { start: end - range.durationMinutes, end };
}

/** `lastIndex` is inclusive. Either index may lie outside 0 to 47. */
export function createHalfHourRange(
  firstIndex: number,
  lastIndex: number,
): DailyRange {
  return createDailyRange(
    firstIndex * MINUTES_PER_HALF_HOUR,
    (lastIndex + 1) * MINUTES_PER_HALF_HOUR,
  );
}

export function listHalfHours(range: DailyRange): number[] {
  const halfHours: number[] = [];
  const firstIndex = toHalfHourIndex(range.startMinute);
  const count = toHalfHourIndex(range.durationMinutes);
  for (let index = firstIndex; index < firstIndex + count; index++) {
    halfHours.push(index % HALF_HOURS_PER_DAY);
  }
  return halfHours;
}

/** Splits the day wherever `values`, one per half hour, changes. */
export function listRuns<Value>(
  values: Value[],
): (DailyRange & { value: Value })[] {
  const starts = values.flatMap((value, index) =>
    value === values.at(index - 1) ? [] : [{ value, index }],
  );
  return starts.map(({ value, index }, runIndex) => {
    const nextIndex = starts[(runIndex + 1) % starts.length]?.index ?? index;
    return { ...createHalfHourRange(index, nextIndex - 1), value };
  });
}
