import moment from 'moment';

import type { DateSpan } from '@/types/statistics';
import type { CalendarDate, CalendarMonth, TimeRange } from '@/types/time';
import { addDays, getDayRange } from '@/utils/plantTime';

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function countDays(month: CalendarMonth): number {
  return moment.utc(month).daysInMonth();
}

export function getMonthSpan(month: CalendarMonth): DateSpan {
  return {
    firstDate: `${month}-01`,
    lastDate: `${month}-${countDays(month)}`,
  };
}

export function listDates({ firstDate, lastDate }: DateSpan): CalendarDate[] {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

export function toTimeRange(
  { firstDate, lastDate }: DateSpan,
  timeZone: string,
): TimeRange {
  return {
    start: getDayRange(firstDate, timeZone).start,
    end: getDayRange(lastDate, timeZone).end,
  };
}
