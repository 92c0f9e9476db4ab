import type { ClockTime } from '@/types/time';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export function toMinuteOfDay(time: ClockTime): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

/** Wraps any minute count, including a negative one, into one day. */
export function wrapMinuteOfDay(minuteCount: number): number {
  'worklet';
  return ((minuteCount % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** May cross midnight. Equal minutes give the whole day. */
export function getSpanMinutes(startMinute: number, endMinute: number): number {
  return wrapMinuteOfDay(endMinute - startMinute) || MINUTES_PER_DAY;
}

export function toClockTime(minuteCount: number): ClockTime {
  'worklet';
  const minuteOfDay = wrapMinuteOfDay(minuteCount);
  const hours = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minutes = minuteOfDay % MINUTES_PER_HOUR;
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}
