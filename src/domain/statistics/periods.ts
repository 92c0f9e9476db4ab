import moment from 'moment';

import type { Period, PeriodKind } from '@/types/statistics';
import type { CalendarDate, CalendarMonth } from '@/types/time';
import { addDays } from '@/utils/plantTime';

import { getMonthSpan, toCalendarMonth } from './calendar';

export function getMonthPeriod(month: CalendarMonth): Period {
  return { kind: 'month', ...getMonthSpan(month) };
}

/** Returns the period that contains `date`. A week starts on Monday. */
export function getPeriod(kind: PeriodKind, date: CalendarDate): Period {
  switch (kind) {
    case 'day':
      return { kind, firstDate: date, lastDate: date };
    case 'week': {
      const firstDate = addDays(date, 1 - moment.utc(date).isoWeekday());
      return { kind, firstDate, lastDate: addDays(firstDate, 6) };
    }
    case 'month':
      return getMonthPeriod(toCalendarMonth(date));
  }
}

export function getPreviousPeriod({ kind, firstDate }: Period): Period {
  return getPeriod(kind, addDays(firstDate, -1));
}

/** Returns `undefined` when the next period begins after `today`. */
export function getNextPeriod(
  { kind, lastDate }: Period,
  today: CalendarDate,
): Period | undefined {
  return lastDate < today ? getPeriod(kind, addDays(lastDate, 1)) : undefined;
}

/** Returns the one or two months that `period` touches, oldest first. */
export function listPeriodMonths({
  firstDate,
  lastDate,
}: Period): CalendarMonth[] {
  return [...new Set([firstDate, lastDate].map(toCalendarMonth))];
}
