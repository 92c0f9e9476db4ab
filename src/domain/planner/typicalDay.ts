import type { PlanInput } from '@/types/plan';
import { toClockMinute, toTimestamp } from '@/utils/clockMinute';
import { wrapMinuteOfDay } from '@/utils/clockTime';
import { HALF_HOUR_MS } from '@/utils/duration';

import {
  HALF_HOURS_PER_DAY,
  MINUTES_PER_HALF_HOUR,
  toHalfHourIndex,
} from '../tariff/halfHours';
import { listDayPrices } from '../tariff/prices';
import type { PeriodFactory } from './createPeriodFactory';
import {
  getEndMinute,
  getNextOccurrence,
  listHalfHours,
  listRuns,
} from './dailyRange';
import { createSelfUseDirective } from './directives';
import type { BatteryModel } from './simulateBattery';
import {
  createBatteryModel,
  getStoredValueP,
  simulateBattery,
} from './simulateBattery';
import type { DailyRange, DailyWindow, Period, SlotSetting } from './types';

/** A smaller daily gain is within the error of the forecast and the profile. */
export const MIN_DAILY_GAIN_P = 2;

/**
 * The day that the table is planned for, as if it repeated. It depends on
 * neither the SOC nor the time of planning, which keeps the table stable.
 */
export interface TypicalDay {
  input: PlanInput;
  battery: BatteryModel;
  selfUseSetting: SlotSetting;
  /** By half hour of the plant's clock. */
  periods: Period[];
  cheapestImportP: number;
  /** Longest first. */
  cheapestRanges: [DailyRange, ...DailyRange[]];
}

/** Returns `undefined` unless the import price varies during the day. */
export function createTypicalDay(
  input: PlanInput,
  createPeriod: PeriodFactory,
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
    cheapestImportP,
    cheapestRanges,
  };
}

/** Returns the day's 48 periods in order, the first starting at `minute`. */
export function listPeriodsFrom(day: TypicalDay, minute: number): Period[] {
  const index = toHalfHourIndex(wrapMinuteOfDay(minute));
  return day.periods.slice(index).concat(day.periods.slice(0, index));
}

export function createSettingLookup(
  day: TypicalDay,
  windows: DailyWindow[],
): (period: Period) => SlotSetting {
  const settings = Array<SlotSetting | undefined>(HALF_HOURS_PER_DAY);
  for (const window of windows) {
    for (const halfHour of listHalfHours(window)) {
      settings[halfHour] = window.directive.setting;
    }
  }
  return period => settings[period.halfHour] ?? day.selfUseSetting;
}

interface RepeatedDayResult {
  costP: number;
  /** At the start of each half hour of the plant's clock. */
  socs: number[];
}

/** Simulates the second of two days, so that the SOC has settled. */
export function simulateRepeatedDay(
  day: TypicalDay,
  windows: DailyWindow[],
): RepeatedDayResult {
  const periods = listPeriodsFrom(day, getEndMinute(day.cheapestRanges[0]));
  const getSetting = createSettingLookup(day, windows);
  const socs = Array<number>(HALF_HOURS_PER_DAY);
  const simulateFrom = (
    startSoc: number,
  ): { costP: number; endSoc: number; isSettled: boolean } => {
    const { costP, endSoc } = simulateBattery(
      day.battery,
      periods,
      getSetting,
      startSoc,
      (period, soc) => (socs[period.halfHour] = soc),
    );
    const socChange = endSoc - startSoc;
    return {
      costP:
        costP - getStoredValueP(day.battery, socChange, day.cheapestImportP),
      endSoc,
      isSettled: Math.abs(socChange) < 1,
    };
  };
  const firstDay = simulateFrom(
    getSetting(periods[HALF_HOURS_PER_DAY - 1] as Period).targetSoc,
  );
  const { costP } = firstDay.isSettled
    ? firstDay
    : simulateFrom(firstDay.endSoc);
  return { costP, socs };
}

export function getDailyCostP(day: TypicalDay, windows: DailyWindow[]): number {
  return simulateRepeatedDay(day, windows).costP;
}

/** Returns the cheapest of `candidates` if it saves enough, else `current`. */
export function selectCheapestWindows(
  day: TypicalDay,
  current: DailyWindow[],
  candidates: DailyWindow[][],
): DailyWindow[] {
  if (candidates.length === 0) {
    return current;
  }
  let best = current;
  let bestCostP = getDailyCostP(day, current) - MIN_DAILY_GAIN_P;
  for (const candidate of candidates) {
    const costP = getDailyCostP(day, candidate);
    if (costP < bestCostP - 1e-6) {
      best = candidate;
      bestCostP = costP;
    }
  }
  return best;
}
