import type { AlertEvent } from '@/types/alert';
import type { CalendarDate } from '@/types/time';
import { getCalendarDate, getDayRange } from '@/utils/plantTime';

interface AlertDay {
  date: CalendarDate;
  events: AlertEvent[];
}

/** `events` must be newest first. The result keeps that order. */
export function groupEventsByDay(
  events: AlertEvent[],
  timeZone: string,
): AlertDay[] {
  const days: AlertDay[] = [];
  let dayStart = Infinity;
  for (const event of events) {
    if (event.at < dayStart) {
      const date = getCalendarDate(event.at, timeZone);
      dayStart = getDayRange(date, timeZone).start;
      days.push({ date, events: [] });
    }
    days.at(-1)?.events.push(event);
  }
  return days;
}
