import type { ClockTime } from '@/types/time';

import { MINUTES_PER_DAY, toMinuteOfDay } from './clockTime';

interface DaySegment {
  startMinute: number;
  minuteCount: number;
}

/** Splits a window at midnight. Equal `start` and `end` cover the whole day. */
export function listDaySegments(window: {
  start: ClockTime;
  end: ClockTime;
}): DaySegment[] {
  const startMinute = toMinuteOfDay(window.start);
  const endMinute = toMinuteOfDay(window.end);
  if (startMinute < endMinute) {
    return [{ startMinute, minuteCount: endMinute - startMinute }];
  }
  return [
    { startMinute: 0, minuteCount: endMinute },
    { startMinute, minuteCount: MINUTES_PER_DAY - startMinute },
  ].filter(({ minuteCount }) => minuteCount > 0);
}
