import { wrapHalfHour } from '@/utils/halfHours';

import { MAX_SOC } from '../schedule/slots';
import { canFitWindows, selectLowestCostWindows } from './dailyCost';
import { createHalfHourRange, getEndMinute, listHalfHours } from './dailyRange';
import { createDirective, roundUpSoc, SELL_RESERVE_SOC } from './directives';
import { getRequiredSoc } from './getRequiredSoc';
import { getDeliveredCostP } from './simulateBattery';
import type { DailyRange, DailyWindow, Period } from './types';
import type { TypicalDay } from './typicalDay';
import { rotatePeriods } from './typicalDay';

/** Six hours empty any home battery that is worth selling from. */
const MAX_SALE_HALF_HOURS = 12;
/** Per kWh. A thinner margin is lost to one evening of higher load. */
const MIN_MARGIN_P = 1;

export function canSellAt(day: TypicalDay, { exportP }: Period): boolean {
  const { settings, limits } = day.input;
  const { cheapestImportP } = day;
  return (
    settings.isSellEnabled &&
    limits.supportsSell &&
    exportP > cheapestImportP &&
    exportP >= getDeliveredCostP(cheapestImportP) + MIN_MARGIN_P
  );
}

/** Returns the reserve plus what the home would buy back above `exportP`. */
function getSaleFloorSoc(
  day: TypicalDay,
  range: DailyRange,
  exportP: number,
  chargeHalfHours: Set<number>,
): number {
  const periods = rotatePeriods(day.periods, getEndMinute(range));
  const nextChargeIndex = periods.findIndex(({ halfHour }) =>
    chargeHalfHours.has(halfHour),
  );
  const requiredSoc = getRequiredSoc(
    day,
    periods.slice(0, nextChargeIndex),
    exportP,
  );
  const reserveSoc = Math.max(SELL_RESERVE_SOC, day.selfUseSetting.targetSoc);
  return roundUpSoc(reserveSoc + requiredSoc);
}

/** Grows from `seed` towards the better price, and backwards on a tie. */
function listSaleRanges(
  seed: Period,
  pricesByHalfHour: Map<number, number>,
): DailyRange[] {
  const getExportP = (index: number): number =>
    pricesByHalfHour.get(wrapHalfHour(index)) ?? -Infinity;
  let firstIndex = seed.halfHour;
  let lastIndex = seed.halfHour;
  const ranges = [createHalfHourRange(firstIndex, lastIndex)];
  while (ranges.length < MAX_SALE_HALF_HOURS) {
    const earlierP = getExportP(firstIndex - 1);
    const laterP = getExportP(lastIndex + 1);
    if (Math.max(earlierP, laterP) === -Infinity) {
      break;
    }
    if (earlierP >= laterP) {
      firstIndex--;
    } else {
      lastIndex++;
    }
    ranges.push(createHalfHourRange(firstIndex, lastIndex));
  }
  return ranges;
}

/**
 * Adds the most profitable sale, if any, to `windows`. It ends with the
 * peak export band, or else where the cheap band starts: once the battery is at
 * the sale's floor the home runs on the grid, so that time must be short.
 */
export function selectSellWindows(
  day: TypicalDay,
  windows: DailyWindow[],
): DailyWindow[] {
  const plannedHalfHours = new Set(windows.flatMap(listHalfHours));
  const chargeHalfHours = new Set(
    windows
      .filter(window => window.directive.action === 'charge')
      .flatMap(listHalfHours),
  );
  const dayPeriods = rotatePeriods(
    day.periods,
    day.cheapestRanges[0].startMinute,
  ).filter(({ halfHour }) => !chargeHalfHours.has(halfHour));
  const salePeriods = dayPeriods.filter(
    period => !plannedHalfHours.has(period.halfHour) && canSellAt(day, period),
  );
  if (salePeriods.length === 0 || chargeHalfHours.size === 0) {
    return windows;
  }
  const seed = salePeriods.reduce((best, period) =>
    period.exportP >= best.exportP ? period : best,
  );
  const reason = dayPeriods.some(({ exportP }) => exportP < seed.exportP)
    ? 'peakExport'
    : 'sellBeforeCheap';
  const pricesByHalfHour = new Map(
    salePeriods.map(({ halfHour, exportP }) => [halfHour, exportP]),
  );

  const candidates = listSaleRanges(seed, pricesByHalfHour).flatMap(range => {
    const lowestExportP = Math.min(
      ...listHalfHours(range).map(index => pricesByHalfHour.get(index) ?? 0),
    );
    const floorSoc = getSaleFloorSoc(
      day,
      range,
      lowestExportP,
      chargeHalfHours,
    );
    const directive = createDirective(
      day.input.limits,
      'sell',
      reason,
      floorSoc,
    );
    return floorSoc < MAX_SOC ? [[...windows, { ...range, directive }]] : [];
  });
  // A sale that cannot fit is still chosen, so that the plan lists it as dropped.
  const fitting = candidates.filter(canFitWindows);
  return selectLowestCostWindows(
    day,
    windows,
    fitting.length > 0 ? fitting : candidates,
  );
}
