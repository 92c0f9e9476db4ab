import moment from 'moment';

import type { Timestamp } from '@/types/time';

import { MINUTES_PER_DAY } from './clockTime';
import { DAY_MS, MINUTE_MS } from './duration';
import { getUtcOffsetMinutes } from './plantTime';

/**
 * Minutes since 1970-01-01 00:00 on the plant's clock. Every day has 1440 of
 * them, so adding a day keeps the time of day across a clock change.
 */
export type ClockMinute = number;

export function toClockMinute(at: Timestamp, timeZone: string): ClockMinute {
  return Math.floor(at / MINUTE_MS) + getUtcOffsetMinutes(at, timeZone);
}

/**
 * A minute that the clock repeats gives its first instant later than `after`.
 * One that it skips gives the same minute of the next hour.
 */
export function toTimestamp(
  minute: ClockMinute,
  timeZone: string,
  after: Timestamp = -Infinity,
): Timestamp {
  const applyOffsetAt = (at: Timestamp): Timestamp =>
    (minute - getUtcOffsetMinutes(at, timeZone)) * MINUTE_MS;
  const withEarlierOffset = applyOffsetAt(minute * MINUTE_MS - DAY_MS);
  const withLaterOffset = applyOffsetAt(minute * MINUTE_MS + DAY_MS);
  return (
    [withEarlierOffset, withLaterOffset].find(
      at => at > after && toClockMinute(at, timeZone) === minute,
    ) ?? withEarlierOffset
  );
}

/** Returns the number of days since 1970-01-01 on the plant's clock. */
export function toDayIndex(minute: ClockMinute): number {
  return Math.floor(minute / MINUTES_PER_DAY);
}

export function findNextClockChange(
  at: Timestamp,
  timeZone: string,
): Timestamp | undefined {
  return moment.tz
    .zone(timeZone)
    ?.untils.find(until => until > at && Number.isFinite(until));
}
