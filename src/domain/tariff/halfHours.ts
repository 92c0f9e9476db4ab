import type { Band } from '@/types/tariff';
import { toMinuteOfDay } from '@/utils/clockTime';

export const MINUTES_PER_HALF_HOUR = 30;
export const HALF_HOURS_PER_DAY = 48;

export function toHalfHourIndex(minuteOfDay: number): number {
  return Math.floor(minuteOfDay / MINUTES_PER_HALF_HOUR);
}

/** Returns the half hours of the day, 0 to 47, that `band` covers, in order. */
export function listBandHalfHours(band: Pick<Band, 'start' | 'end'>): number[] {
  const startIndex = toHalfHourIndex(toMinuteOfDay(band.start));
  const endIndex = toHalfHourIndex(toMinuteOfDay(band.end));
  const length =
    (endIndex - startIndex + HALF_HOURS_PER_DAY) % HALF_HOURS_PER_DAY ||
    HALF_HOURS_PER_DAY;
  return Array.from(
    { length },
    (_, offset) => (startIndex + offset) % HALF_HOURS_PER_DAY,
  );
}
