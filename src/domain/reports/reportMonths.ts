import { countDays, toCalendarMonth } from '@/domain/statistics/calendar';
import type { MonthlyStat } from '@/types/statistics';
import type { CalendarDate, CalendarMonth } from '@/types/time';
import { addMonths } from '@/utils/plantTime';

export const MONTHS_PER_PAGE = 12;

/** Returns the months of the list page that starts at `newestMonth`, newest first. */
export function listPageMonths(newestMonth: CalendarMonth): CalendarMonth[] {
  return Array.from({ length: MONTHS_PER_PAGE }, (_, index) =>
    addMonths(newestMonth, -index),
  );
}

export function getMonthStatus(
  { month, dayCount }: MonthlyStat,
  today: CalendarDate,
): 'inProgress' | 'incomplete' | 'complete' {
  if (month === toCalendarMonth(today)) {
    return 'inProgress';
  }
  return dayCount < countDays(month) ? 'incomplete' : 'complete';
}

export function getOldestPageMonth(newestMonth: CalendarMonth): CalendarMonth {
  return addMonths(newestMonth, 1 - MONTHS_PER_PAGE);
}
