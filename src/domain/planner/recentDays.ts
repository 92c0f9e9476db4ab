import type { EnergyInterval } from '@/types/energy';
import type { PlanInput } from '@/types/plan';
import { toClockMinute, toDayIndex } from '@/utils/clockMinute';
import { MINUTES_PER_DAY } from '@/utils/clockTime';
import { HALF_HOURS_PER_DAY, toHalfHourIndex } from '@/utils/halfHours';

import { HISTORY_DAY_COUNT } from '../forecast/getClearSkyIndex';

/** By half hour of the plant's clock. A gap is `undefined`. */
export type MeasuredDay = (EnergyInterval | undefined)[];

/** The default without history: 9 kWh a day, in four blocks of six hours. */
const DEFAULT_BLOCK_LOADS_KWH = [1.2, 2.1, 2.4, 3.3];
const HALF_HOURS_PER_BLOCK =
  HALF_HOURS_PER_DAY / DEFAULT_BLOCK_LOADS_KWH.length;
const DEFAULT_LOAD_PROFILE = DEFAULT_BLOCK_LOADS_KWH.flatMap(loadKwh =>
  Array<number>(HALF_HOURS_PER_BLOCK).fill(loadKwh / HALF_HOURS_PER_BLOCK),
);

const GROUP_COUNT = 4;
/** A day with more gaps than this cannot be ranked by its total. */
const MAX_GAP_COUNT = 4;

/** Leaves out today, so the result does not change during the day. */
export function listRecentDays({
  history,
  now,
  timeZone,
}: Pick<PlanInput, 'history' | 'now' | 'timeZone'>): MeasuredDay[] {
  const today = toDayIndex(toClockMinute(now, timeZone));
  const days = Array.from({ length: HISTORY_DAY_COUNT }, (): MeasuredDay =>
    Array(HALF_HOURS_PER_DAY).fill(undefined),
  );
  for (const interval of history) {
    const minute = toClockMinute(interval.start, timeZone);
    const day = days[today - 1 - toDayIndex(minute)];
    if (day) {
      day[toHalfHourIndex(minute % MINUTES_PER_DAY)] = interval;
    }
  }
  return days;
}

/** Returns `undefined` when none of `days` has a value for `halfHour`. */
export function getMeanKwh(
  days: MeasuredDay[],
  halfHour: number,
  field: 'loadKwh' | 'genKwh',
): number | undefined {
  let totalKwh = 0;
  let count = 0;
  for (const day of days) {
    const kwh = day[halfHour]?.[field];
    if (kwh !== undefined) {
      totalKwh += kwh;
      count++;
    }
  }
  return count > 0 ? totalKwh / count : undefined;
}

/** Returns the mean load in kWh of each half hour of the plant's clock. */
export function createLoadProfile(days: MeasuredDay[]): number[] {
  return DEFAULT_LOAD_PROFILE.map(
    (defaultKwh, halfHour) =>
      getMeanKwh(days, halfHour, 'loadKwh') ?? defaultKwh,
  );
}

/** Returns solar less load, or `undefined` for a day with too many gaps. */
function getBalanceKwh(day: MeasuredDay): number | undefined {
  let balanceKwh = 0;
  let gapCount = 0;
  for (const interval of day) {
    if (interval?.loadKwh === undefined) {
      gapCount++;
    } else {
      balanceKwh += (interval.genKwh ?? 0) - interval.loadKwh;
    }
  }
  return gapCount <= MAX_GAP_COUNT ? balanceKwh : undefined;
}

/** Splits the complete days into quartiles of solar less load. */
export function groupDaysByBalance(days: MeasuredDay[]): MeasuredDay[][] {
  const sortedDays = days
    .flatMap(day => {
      const balanceKwh = getBalanceKwh(day);
      return balanceKwh === undefined ? [] : [{ day, balanceKwh }];
    })
    .sort((first, second) => first.balanceKwh - second.balanceKwh)
    .map(({ day }) => day);
  const groupSize = sortedDays.length / GROUP_COUNT;
  return Array.from({ length: GROUP_COUNT }, (_, index) =>
    sortedDays.slice(
      Math.round(index * groupSize),
      Math.round((index + 1) * groupSize),
    ),
  ).filter(group => group.length > 0);
}
