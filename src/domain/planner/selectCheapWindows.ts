import { MINUTES_PER_DAY } from '@/utils/clockTime';
import { HALF_HOURS_PER_DAY } from '@/utils/halfHours';

import { MAX_SOC } from '../schedule/slots';
import {
  canFitWindows,
  getDailyCostP,
  MIN_DAILY_GAIN_P,
  selectLowestCostWindows,
} from './dailyCost';
import {
  createDailyRange,
  getEndMinute,
  listHalfHours,
  listRuns,
} from './dailyRange';
import { createDirective } from './directives';
import { canSellAt } from './selectSellWindows';
import { getDeliveredCostP } from './simulateBattery';
import type { DailyRange, DailyWindow } from './types';
import type { TypicalDay } from './typicalDay';

/** Joins ranges that touch. Ranges that cover the whole day give no window. */
function createChargeWindows(
  { input: { limits, settings } }: TypicalDay,
  ranges: DailyRange[],
): DailyWindow[] {
  const directive = createDirective(
    limits,
    'charge',
    'cheapBand',
    settings.targetSoc,
  );
  const isCharging = Array<boolean>(HALF_HOURS_PER_DAY).fill(false);
  for (const halfHour of ranges.flatMap(listHalfHours)) {
    isCharging[halfHour] = true;
  }
  return listRuns(isCharging)
    .filter(run => run.value)
    .map(({ startMinute, durationMinutes }) => ({
      startMinute,
      durationMinutes,
      directive,
    }));
}

/** Evaluated without solar, because the table also repeats on overcast days. */
function isChargingProfitable(
  day: TypicalDay,
  windows: DailyWindow[],
): boolean {
  const dayWithoutSolar = {
    ...day,
    samples: [day.periods.map(period => ({ ...period, solarKwh: 0 }))],
  };
  const deliveredCostP = getDeliveredCostP(day.cheapestImportP);
  return (
    day.periods.some(period => canSellAt(day, period)) ||
    (day.periods.some(period => period.importP > deliveredCostP) &&
      getDailyCostP(dayWithoutSolar, windows) <
        getDailyCostP(dayWithoutSolar, []))
  );
}

/** `range` alone, or extended to join the window before or after it. */
function listExtensions(
  range: DailyRange,
  windows: DailyWindow[],
): DailyRange[] {
  const findShortest = (ranges: DailyRange[]): DailyRange =>
    ranges.reduce((shortest, other) =>
      other.durationMinutes < shortest.durationMinutes ? other : shortest,
    );
  const joinedRange = findShortest(
    windows.flatMap(window => [
      createDailyRange(getEndMinute(window), getEndMinute(range)),
      createDailyRange(range.startMinute, window.startMinute),
    ]),
  );
  return joinedRange.durationMinutes > range.durationMinutes &&
    joinedRange.durationMinutes < MINUTES_PER_DAY
    ? [range, joinedRange]
    : [range];
}

/** Adds `range` only if buying in it beats both using and holding the battery. */
function addRangeIfRequired(
  day: TypicalDay,
  windows: DailyWindow[],
  range: DailyRange,
): DailyWindow[] {
  const candidates = listExtensions(range, windows)
    .map(extension => createChargeWindows(day, [...windows, extension]))
    .filter(candidate => candidate.length > 0 && canFitWindows(candidate));
  const extendedWindows = selectLowestCostWindows(day, windows, candidates);
  if (extendedWindows === windows) {
    return windows;
  }
  const hold = createDirective(day.input.limits, 'hold', 'selfUse', MAX_SOC);
  const holdCostP = getDailyCostP(day, [
    { ...range, directive: hold },
    ...windows,
  ]);
  return getDailyCostP(day, extendedWindows) < holdCostP - MIN_DAILY_GAIN_P
    ? extendedWindows
    : windows;
}

function sortByValue(day: TypicalDay, windows: DailyWindow[]): DailyWindow[] {
  return windows
    .map(window => ({ window, costP: getDailyCostP(day, [window]) }))
    .sort((first, second) => first.costP - second.costP)
    .map(({ window }) => window);
}

/**
 * Returns the cheapest bands, and then each next cheapest in which buying more
 * energy lowers the day's cost. The most valuable window is first.
 */
export function selectCheapWindows(typicalDay: TypicalDay): DailyWindow[] {
  // What is required follows from the forecast, not from past days' solar.
  const day = { ...typicalDay, samples: [typicalDay.periods] };
  const cheapestWindows = createChargeWindows(day, day.cheapestRanges);
  if (!isChargingProfitable(day, cheapestWindows)) {
    return [];
  }
  const importPrices = day.periods.map(period => period.importP);
  const highestImportP = Math.max(...importPrices);
  const windows = listRuns(importPrices)
    .filter(
      ({ value }) =>
        value > day.cheapestImportP &&
        getDeliveredCostP(value) < highestImportP,
    )
    .sort((first, second) => first.value - second.value)
    .reduce(
      (selected, range) => addRangeIfRequired(day, selected, range),
      cheapestWindows,
    );
  return sortByValue(day, windows);
}
