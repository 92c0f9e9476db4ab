import moment from 'moment';

import type { CalendarDate, CalendarMonth } from '@/types/time';

/** Formats a date or a month, which needs no time zone, with a moment pattern. */
export function formatCalendarDate(
  date: CalendarDate | CalendarMonth,
  pattern: string,
): string {
  return moment.utc(date).format(pattern);
}

/** Gives `June 2026`. */
export function formatMonth(month: CalendarMonth): string {
  return formatCalendarDate(month, 'MMMM YYYY');
}

/** Gives `Wed 17 Jun`. */
export function formatDay(date: CalendarDate): string {
  return formatCalendarDate(date, 'ddd D MMM');
}
