import i18next from 'i18next';

import { toCalendarMonth } from '@/domain/statistics/calendar';
import type { Period, PeriodComparison, PeriodKind } from '@/types/statistics';
import type { CalendarDate } from '@/types/time';
import { formatCalendarDate, formatMonth } from '@/utils/formatCalendar';
import { addDays } from '@/utils/plantTime';

/** Adds the year unless it is the year of `today`. */
function formatDate(
  date: CalendarDate,
  pattern: string,
  today: CalendarDate,
): string {
  const isThisYear =
    formatCalendarDate(date, 'YYYY') === formatCalendarDate(today, 'YYYY');
  return formatCalendarDate(date, isThisYear ? pattern : `${pattern} YYYY`);
}

export function describePeriod(
  { kind, firstDate, lastDate }: Period,
  today: CalendarDate,
): string {
  if (kind === 'month') {
    return formatMonth(toCalendarMonth(firstDate));
  }
  if (kind === 'week') {
    const isInOneMonth =
      toCalendarMonth(firstDate) === toCalendarMonth(lastDate);
    const start = formatCalendarDate(firstDate, isInOneMonth ? 'D' : 'D MMM');
    return `${start} – ${formatDate(lastDate, 'D MMM', today)}`;
  }
  if (firstDate === today) {
    return i18next.t('statistics.today');
  }
  return firstDate === addDays(today, -1)
    ? i18next.t('statistics.yesterday')
    : formatDate(firstDate, 'ddd D MMM', today);
}

/** Says what the changes on the charts are measured against. */
export function describeComparison(
  { bucketCount }: PeriodComparison,
  kind: PeriodKind,
): string {
  const period = i18next.t(`statistics.change.period.${kind}`);
  if (bucketCount === undefined) {
    return i18next.t('statistics.change.whole', { period });
  }
  const key = kind === 'day' ? 'hours' : 'days';
  return i18next.t(`statistics.change.${key}`, { count: bucketCount, period });
}
