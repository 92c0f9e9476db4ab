import type { BandTimes } from '@/types/tariff';
import { toMinuteOfDay } from '@/utils/clockTime';
import {
  HALF_HOURS_PER_DAY,
  toHalfHourIndex,
  wrapHalfHour,
} from '@/utils/halfHours';

/** Returns the half hours of the day, 0 to 47, that `band` covers, in order. */
export function listBandHalfHours(band: BandTimes): number[] {
  const startIndex = toHalfHourIndex(toMinuteOfDay(band.start));
  const endIndex = toHalfHourIndex(toMinuteOfDay(band.end));
  const length = wrapHalfHour(endIndex - startIndex) || HALF_HOURS_PER_DAY;
  return Array.from({ length }, (_, offset) =>
    wrapHalfHour(startIndex + offset),
  );
}
