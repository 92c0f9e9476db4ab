import type { PlanInput } from '@/types/plan';
import { DAY_MS } from '@/utils/duration';
import { sum } from '@/utils/math';
import {
  getCalendarDate,
  getDayRange,
  getMinuteOfDay,
} from '@/utils/plantTime';

import { HALF_HOURS_PER_DAY, toHalfHourIndex } from '../tariff/halfHours';

/** Whole weeks, so that every weekday has the same weight. */
const PROFILE_DAY_COUNT = 14;

/** Stands in for missing history: 9 kWh a day, in four blocks of six hours. */
const DEFAULT_BLOCK_LOADS_KWH = [1.2, 2.1, 2.4, 3.3];
const HALF_HOURS_PER_BLOCK =
  HALF_HOURS_PER_DAY / DEFAULT_BLOCK_LOADS_KWH.length;
const DEFAULT_PROFILE = DEFAULT_BLOCK_LOADS_KWH.flatMap(loadKwh =>
  Array<number>(HALF_HOURS_PER_BLOCK).fill(loadKwh / HALF_HOURS_PER_BLOCK),
);

/**
 * Returns the mean load in kWh of each half hour of the plant's clock. Today is
 * left out, so the profile does not change during the day.
 */
export function createLoadProfile({
  history,
  now,
  timeZone,
}: Pick<PlanInput, 'history' | 'now' | 'timeZone'>): number[] {
  const end = getDayRange(getCalendarDate(now, timeZone), timeZone).start;
  const start = end - PROFILE_DAY_COUNT * DAY_MS;
  const samples = DEFAULT_PROFILE.map((): number[] => []);
  for (const { start: at, loadKwh } of history) {
    if (at >= start && at < end && loadKwh !== undefined) {
      samples[toHalfHourIndex(getMinuteOfDay(at, timeZone))]?.push(loadKwh);
    }
  }
  return DEFAULT_PROFILE.map((defaultKwh, halfHour) => {
    const loadsKwh = samples[halfHour] ?? [];
    return loadsKwh.length > 0 ? sum(loadsKwh) / loadsKwh.length : defaultKwh;
  });
}
