import type { ScheduleLimits, ScheduleSlot } from '@/types/schedule';
import { getSpanMinutes, toClockTime, toMinuteOfDay } from '@/utils/clockTime';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';
import { clamp } from '@/utils/math';

import {
  getSlotEnd,
  listEffectiveSlots,
  MAX_SOC,
  orderByStart,
  SLOT_COUNT,
} from './slots';
import { getMinTargetSoc, validateSchedule } from './validateSchedule';

function sortSchedule(slots: ScheduleSlot[]): ScheduleSlot[] {
  return orderByStart(slots).map((slot, arrayIndex) => ({
    ...slot,
    index: arrayIndex + 1,
  }));
}

/** A table's only slot lasts the whole day. */
function getDurationMinutes(slots: ScheduleSlot[], slot: ScheduleSlot): number {
  const endMinute = toMinuteOfDay(getSlotEnd(slots, slot));
  return getSpanMinutes(toMinuteOfDay(slot.start), endMinute);
}

function splitLongestSlot(slots: ScheduleSlot[]): ScheduleSlot[] {
  const longestSlot = slots.reduce((longest, slot) =>
    getDurationMinutes(slots, slot) > getDurationMinutes(slots, longest)
      ? slot
      : longest,
  );
  const middleMinute =
    toMinuteOfDay(longestSlot.start) +
    getDurationMinutes(slots, longestSlot) / 2;
  const start = toClockTime(
    Math.round(middleMinute / MINUTES_PER_HALF_HOUR) * MINUTES_PER_HALF_HOUR,
  );
  return [...slots, { ...longestSlot, start }];
}

/**
 * Returns a valid table that does the same at each minute, as far as `limits`
 * allow. A slot that is never in force becomes half of the longest one.
 */
export function repairSchedule(
  slots: ScheduleSlot[],
  limits: ScheduleLimits,
): ScheduleSlot[] {
  let distinctSlots = listEffectiveSlots(slots);
  while (distinctSlots.length < SLOT_COUNT) {
    distinctSlots = splitLongestSlot(distinctSlots);
  }
  return sortSchedule(distinctSlots).map(slot => ({
    ...slot,
    targetSoc: clamp(
      Math.round(slot.targetSoc),
      getMinTargetSoc(limits),
      MAX_SOC,
    ),
    powerW: clamp(Math.round(slot.powerW), 0, limits.ratedPowerW),
    sell: slot.sell && limits.supportsSell,
  }));
}

/** True when `repairSchedule` would only change the order of the slots. */
export function needsOnlySorting(
  slots: ScheduleSlot[],
  limits: ScheduleLimits,
): boolean {
  return validateSchedule(sortSchedule(slots), limits).length === 0;
}
