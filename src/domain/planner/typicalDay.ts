import type { PlanInput } from '@/types/plan';
import { toClockMinute, toTimestamp } from '@/utils/clockMinute';
import { wrapMinuteOfDay } from '@/utils/clockTime';
import { HALF_HOUR_MS } from '@/utils/duration';
import {
  HALF_HOURS_PER_DAY,
  MINUTES_PER_HALF_HOUR,
  toHalfHourIndex,
} from '@/utils/halfHours';

import { listDayPrices } from '../tariff/prices';
import type { PeriodFactory } from './createPeriodFactory';
import { getNextOccurrence, listRuns } from './dailyRange';
import { createSelfUseDirective } from './directives';
import type { MeasuredDay } from './recentDays';
import { getMeanKwh, groupDaysByBalance } from './recentDays';
import type { BatteryModel } from './simulateBattery';
import { createBatteryModel } from './simulateBattery';
import type { DailyRange, Period, SlotSetting } from './types';

/**
 * The day that the table is planned for, as if it repeated. It depends on
 * neither the SOC nor the time of planning, which keeps the table stable.
 */
export interface TypicalDay {
  input: PlanInput;
  battery: BatteryModel;
  selfUseSetting: SlotSetting;
  /** The load profile and the forecast, by half hour of the plant's clock. */
  periods: Period[];
  /** Equally likely variants of `periods`, on which candidates are priced. */
  samples: Period[][];
  cheapestImportP: number;
  /** Longest first. */
  cheapestRanges: [DailyRange, ...DailyRange[]];
}

/** A sale or hold sized on the mean day would ignore how much days differ. */
function listSamples(periods: Period[], recentDays: MeasuredDay[]): Period[][] {
  const samples = groupDaysByBalance(recentDays).map(days =>
    periods.map((period, halfHour) => ({
      ...period,
      loadKwh: getMeanKwh(days, halfHour, 'loadKwh') ?? period.loadKwh,
      solarKwh: getMeanKwh(days, halfHour, 'genKwh') ?? period.solarKwh,
    })),
  );
  return samples.length > 0 ? samples : [periods];
}

/** Returns `undefined` unless the import price varies during the day. */
export function createTypicalDay(
  input: PlanInput,
  createPeriod: PeriodFactory,
  recentDays: MeasuredDay[],
): TypicalDay | undefined {
  const { bands, timeZone, now } = input;
  const prices = listDayPrices(bands, timeZone, now);
  const importPrices = prices.map(price => price.importP);
  const cheapestImportP = Math.min(...importPrices);
  const [longestRange, ...otherRanges] = listRuns(importPrices)
    .filter(run => run.value === cheapestImportP)
    .sort((first, second) => second.durationMinutes - first.durationMinutes);
  if (!longestRange || prices.length < HALF_HOURS_PER_DAY) {
    return undefined;
  }
  const cheapestRanges: TypicalDay['cheapestRanges'] = [
    longestRange,
    ...otherRanges,
  ];

  // The solar that matters is that of the 24 hours from the next charge.
  const nowMinute = toClockMinute(now, timeZone);
  const firstMinute = Math.min(
    ...cheapestRanges.map(range => getNextOccurrence(range, nowMinute).start),
  );
  const periods = prices.map(({ importP, exportP }, halfHour) => {
    const delayMinutes = wrapMinuteOfDay(
      halfHour * MINUTES_PER_HALF_HOUR - firstMinute,
    );
    const start = toTimestamp(firstMinute + delayMinutes, timeZone);
    const period = createPeriod({ start, end: start + HALF_HOUR_MS });
    return { ...period, halfHour, importP, exportP };
  });
  return {
    input,
    battery: createBatteryModel(input),
    selfUseSetting: createSelfUseDirective(input.limits).setting,
    periods,
    samples: listSamples(periods, recentDays),
    cheapestImportP,
    cheapestRanges,
  };
}

/** Returns a day's 48 `periods` in order, the first starting at `minute`. */
export function rotatePeriods(periods: Period[], minute: number): Period[] {
  const index = toHalfHourIndex(wrapMinuteOfDay(minute));
  return periods.slice(index).concat(periods.slice(0, index));
}
