import type { PlanInput } from '@/types/plan';
import type { TimeRange, Timestamp } from '@/types/time';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';
import { toHalfHourIndex } from '@/utils/halfHours';
import { getMinuteOfDay } from '@/utils/plantTime';

import { createBandLookup } from '../tariff/prices';
import type { Period } from './types';

/** `range` must lie within one half hour. Without a tariff, prices are 0. */
export type PeriodFactory = (range: TimeRange) => Period;

export function createPeriodFactory(
  input: PlanInput,
  loadProfile: number[],
): PeriodFactory {
  const { bands, forecast, timeZone } = input;
  const findBand = createBandLookup(bands, timeZone);
  const toKey = (at: Timestamp): number => Math.floor(at / HALF_HOUR_MS);
  const solarKwByKey = new Map(
    forecast.flatMap(({ hour, predictedKwh }) => [
      [toKey(hour), predictedKwh],
      [toKey(hour) + 1, predictedKwh],
    ]),
  );
  // An hour outside the forecast takes the value of the nearest day in it.
  const getSolarKw = (at: Timestamp): number =>
    solarKwByKey.get(toKey(at)) ??
    solarKwByKey.get(toKey(at - DAY_MS)) ??
    solarKwByKey.get(toKey(at + DAY_MS)) ??
    0;

  return ({ start, end }) => {
    const halfHour = toHalfHourIndex(getMinuteOfDay(start, timeZone));
    const band = findBand(start);
    const durationHours = (end - start) / HOUR_MS;
    return {
      start,
      end,
      halfHour,
      durationHours,
      loadKwh: ((loadProfile[halfHour] ?? 0) * (end - start)) / HALF_HOUR_MS,
      solarKwh: getSolarKw(start) * durationHours,
      importP: band?.importP ?? 0,
      exportP: band?.exportP ?? 0,
    };
  };
}
