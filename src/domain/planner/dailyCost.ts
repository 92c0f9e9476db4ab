import { HALF_HOURS_PER_DAY, wrapHalfHour } from '@/utils/halfHours';
import { getMean } from '@/utils/math';

import { SLOT_COUNT } from '../schedule/slots';
import { getEndMinute, listHalfHours } from './dailyRange';
import { getStoredValueP, simulateBattery } from './simulateBattery';
import type { DailyWindow, Period, SlotSetting } from './types';
import type { TypicalDay } from './typicalDay';
import { rotatePeriods } from './typicalDay';

/** About £2 a year: a smaller daily gain is not worth a slot. */
export const MIN_DAILY_GAIN_P = 0.5;
/** Keeps the earlier of two candidates that differ only by rounding. */
const TIE_TOLERANCE_P = 1e-6;
const SETTLED_SOC_CHANGE = 1;

type SettingLookup = (period: Pick<Period, 'halfHour'>) => SlotSetting;

interface RepeatedDayResult {
  costP: number;
  /** At the end of the longest cheap band. */
  startSoc: number;
}

/** Where `windows` overlap, the later one applies. */
export function createSettingLookup(
  day: TypicalDay,
  windows: DailyWindow[],
): SettingLookup {
  const settings = Array<SlotSetting | undefined>(HALF_HOURS_PER_DAY);
  for (const window of windows) {
    for (const halfHour of listHalfHours(window)) {
      settings[halfHour] = window.directive.setting;
    }
  }
  return period => settings[period.halfHour] ?? day.selfUseSetting;
}

/**
 * Runs one day from the end of the longest cheap band, at that band's target.
 * If the day ends at another SOC, the next day is the one that counts.
 */
export function simulateRepeatedDay(
  day: TypicalDay,
  dayPeriods: Period[],
  getSetting: SettingLookup,
): RepeatedDayResult {
  const { battery, cheapestImportP, cheapestRanges } = day;
  const periods = rotatePeriods(dayPeriods, getEndMinute(cheapestRanges[0]));
  const lastHalfHour = wrapHalfHour((periods[0]?.halfHour ?? 0) - 1);
  let startSoc = getSetting({ halfHour: lastHalfHour }).targetSoc;
  let result = simulateBattery(battery, periods, getSetting, startSoc);
  if (Math.abs(result.endSoc - startSoc) > SETTLED_SOC_CHANGE) {
    startSoc = result.endSoc;
    result = simulateBattery(battery, periods, getSetting, startSoc);
  }
  const leftoverValueP = getStoredValueP(
    battery,
    result.endSoc - startSoc,
    cheapestImportP,
  );
  return { costP: result.costP - leftoverValueP, startSoc };
}

/** Returns the mean over the day's samples. */
export function getDailyCostP(day: TypicalDay, windows: DailyWindow[]): number {
  const getSetting = createSettingLookup(day, windows);
  const costsP = day.samples.map(
    periods => simulateRepeatedDay(day, periods, getSetting).costP,
  );
  return getMean(costsP);
}

/** Returns the cheapest of `candidates` if it saves enough, else `current`. */
export function selectLowestCostWindows(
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
    if (costP < bestCostP - TIE_TOLERANCE_P) {
      best = candidate;
      bestCostP = costP;
    }
  }
  return best;
}

/** True when `windows` alone, without bump slots or rules, need six slots or fewer. */
export function canFitWindows(windows: DailyWindow[]): boolean {
  const starts = windows.flatMap(window => [
    window.startMinute,
    getEndMinute(window),
  ]);
  return new Set([0, ...starts]).size <= SLOT_COUNT;
}
