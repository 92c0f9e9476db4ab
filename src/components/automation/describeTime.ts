import i18next from 'i18next';

import type { CalendarDate, TimeRange, Timestamp } from '@/types/time';
import { formatTime } from '@/utils/format';
import { addDays, getCalendarDate, toPlantMoment } from '@/utils/plantTime';

const RELATIVE_DAYS = [
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
] as const;

/** Gives `Today`, `Tomorrow`, `Yesterday` or `Fri 19 Jun`. */
export function describeDate(
  date: CalendarDate,
  now: Timestamp,
  timeZone: string,
): string {
  const today = getCalendarDate(now, timeZone);
  const [name] =
    RELATIVE_DAYS.find(([, dayCount]) => addDays(today, dayCount) === date) ??
    [];
  return name
    ? i18next.t(`automation.days.${name}`)
    : toPlantMoment(date, timeZone).format('ddd D MMM');
}

/** Gives `16:00 – 19:00`, or `Now – 19:00` for a range that has begun. */
export function describeRange(
  { start, end }: TimeRange,
  now: Timestamp,
  timeZone: string,
): string {
  return i18next.t('automation.plan.range', {
    start:
      start <= now
        ? i18next.t('automation.chart.now')
        : formatTime(start, timeZone),
    end: formatTime(end, timeZone),
  });
}

/** Gives `Tomorrow, 12:00 – 14:00`, or `Now – 14:00`. */
export function describeDatedRange(
  range: TimeRange,
  now: Timestamp,
  timeZone: string,
): string {
  const times = describeRange(range, now, timeZone);
  const date = getCalendarDate(range.start, timeZone);
  return range.start <= now
    ? times
    : `${describeDate(date, now, timeZone)}, ${times}`;
}
