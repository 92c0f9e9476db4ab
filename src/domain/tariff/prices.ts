import type { Band, HalfHourPrice } from '@/types/tariff';
import type { Timestamp } from '@/types/time';
import { toClockTime, wrapMinuteOfDay } from '@/utils/clockTime';
import { MINUTE_MS } from '@/utils/duration';
import {
  HALF_HOURS_PER_DAY,
  MINUTES_PER_HALF_HOUR,
  toHalfHourIndex,
} from '@/utils/halfHours';
import { getUtcOffsetMinutes } from '@/utils/plantTime';

import { listBandHalfHours } from './listBandHalfHours';

export function hasUtcBands(bands: Band[]): boolean {
  return bands.some(band => band.timeBasis === 'utc');
}

function indexBandsByHalfHour(bands: Band[]): Map<number, Band> {
  return new Map(
    bands.flatMap(band => listBandHalfHours(band).map(index => [index, band])),
  );
}

/**
 * Returns a constant-time lookup of the band in force at an instant. It yields
 * `undefined` only where `bands` has a gap. All bands share one time basis.
 */
export function createBandLookup(
  bands: Band[],
  timeZone: string,
): (at: Timestamp) => Band | undefined {
  const bandsByHalfHour = indexBandsByHalfHour(bands);
  const isUtc = hasUtcBands(bands);
  return at => {
    const offsetMinutes = isUtc ? 0 : getUtcOffsetMinutes(at, timeZone);
    const minuteOfDay = wrapMinuteOfDay(at / MINUTE_MS + offsetMinutes);
    return bandsByHalfHour.get(toHalfHourIndex(minuteOfDay));
  };
}

/**
 * Returns the prices from 00:00 to 23:30 on the plant's clock, with UTC bands
 * shifted by the offset in force at `at`. A half hour in a gap is omitted.
 */
export function listDayPrices(
  bands: Band[],
  timeZone: string,
  at: Timestamp,
): HalfHourPrice[] {
  const bandsByHalfHour = indexBandsByHalfHour(bands);
  const shiftMinutes = hasUtcBands(bands)
    ? getUtcOffsetMinutes(at, timeZone)
    : 0;
  return Array.from({ length: HALF_HOURS_PER_DAY }).flatMap((_, index) => {
    const minuteOfDay = index * MINUTES_PER_HALF_HOUR;
    const band = bandsByHalfHour.get(
      toHalfHourIndex(wrapMinuteOfDay(minuteOfDay - shiftMinutes)),
    );
    if (!band) {
      return [];
    }
    const { importP, exportP } = band;
    return [{ start: toClockTime(minuteOfDay), importP, exportP }];
  });
}
