import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';

import { MAX_SOC } from '../schedule/slots';
import { canFitWindows, selectLowestCostWindows } from './dailyCost';
import { createHalfHourRange, listHalfHours } from './dailyRange';
import { createDirective } from './directives';
import type { DailyRange, DailyWindow, Period } from './types';
import type { TypicalDay } from './typicalDay';
import { rotatePeriods } from './typicalDay';

const HOLD_LEVEL_STEP = 10;
/** Each costs one simulation per level, and the largest rises matter most. */
const MAX_PRICE_RISE_COUNT = 3;

/** Returns the cheaper, unplanned time that leads up to each large price rise. */
function listHoldRanges(day: TypicalDay, windows: DailyWindow[]): DailyRange[] {
  const plannedHalfHours = new Set(windows.flatMap(listHalfHours));
  const getRiseP = ({ halfHour, importP }: Period): number =>
    importP - (day.periods.at(halfHour - 1)?.importP ?? importP);

  return day.periods
    .filter(period => getRiseP(period) > 0)
    .sort((first, second) => getRiseP(second) - getRiseP(first))
    .flatMap(({ halfHour, importP }) => {
      const length = rotatePeriods(
        day.periods,
        halfHour * MINUTES_PER_HALF_HOUR,
      )
        .reverse()
        .findIndex(
          earlier =>
            earlier.importP >= importP ||
            plannedHalfHours.has(earlier.halfHour),
        );
      return length > 0
        ? [createHalfHourRange(halfHour - length, halfHour - 1)]
        : [];
    })
    .slice(0, MAX_PRICE_RISE_COUNT);
}

/** Adds the best floor, if any, that keeps energy for a dearer band. */
export function selectHoldWindows(
  day: TypicalDay,
  windows: DailyWindow[],
): DailyWindow[] {
  const levels = Array.from(
    { length: MAX_SOC / HOLD_LEVEL_STEP },
    (_, index) => (index + 1) * HOLD_LEVEL_STEP,
  ).filter(level => level > day.selfUseSetting.targetSoc);
  const directives = levels.map(level =>
    createDirective(day.input.limits, 'hold', 'holdForDearerBand', level),
  );
  const candidates = listHoldRanges(day, windows).flatMap(range =>
    directives.map(directive => [...windows, { ...range, directive }]),
  );
  return selectLowestCostWindows(
    day,
    windows,
    candidates.filter(canFitWindows),
  );
}
