import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import moment from 'moment';
import type { Moment } from 'moment-timezone';

import type {
  CalendarDate,
  CalendarMonth,
  TimeRange,
  Timestamp,
} from '@/types/time';

import { wrapMinuteOfDay } from './clockTime';
import { MINUTE_MS } from './duration';

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

/** Accepts a timestamp, or an ISO 8601 text that is read on the zone's clock. */
export function toPlantMoment(
  value: Timestamp | string,
  timeZone: string,
): Moment {
  return moment.tz(value, timeZone);
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** Positive east of Greenwich. Creates no moment, so it suits hot loops. */
export function getUtcOffsetMinutes(at: Timestamp, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`timeZone must be an IANA name, received ${timeZone}`);
  }
  return 0 - zone.utcOffset(at);
}

export function getMinuteOfDay(at: Timestamp, timeZone: string): number {
  const utcMinuteCount = Math.floor(at / MINUTE_MS);
  return wrapMinuteOfDay(utcMinuteCount + getUtcOffsetMinutes(at, timeZone));
}

export function getCalendarDate(at: Timestamp, timeZone: string): CalendarDate {
  return toPlantMoment(at, timeZone).format(DATE_FORMAT);
}

export function getCalendarMonth(
  at: Timestamp,
  timeZone: string,
): CalendarMonth {
  return toPlantMoment(at, timeZone).format(MONTH_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(
  month: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

/** Spans 23 or 25 hours on a day when the clocks change. */
export function getDayRange(date: CalendarDate, timeZone: string): TimeRange {
  return {
    start: toPlantMoment(date, timeZone).valueOf(),
    end: toPlantMoment(addDays(date, 1), timeZone).valueOf(),
  };
}
