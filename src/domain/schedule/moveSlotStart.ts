import type { ScheduleSlot } from '@/types/schedule';
import { MINUTES_PER_DAY, toClockTime, toMinuteOfDay } from '@/utils/clockTime';
import { clamp } from '@/utils/math';

import { orderByStart, SLOT_STEP_MINUTES } from './slots';

/**
 * Returns the step nearest to `requestedMinute` that lies between the
 * neighbours of `startMinutes[arrayIndex]`, or that start if no step does.
 */
export function snapStartMinute(
  startMinutes: number[],
  arrayIndex: number,
  requestedMinute: number,
): number {
  'worklet';
  const previousMinute = startMinutes[arrayIndex - 1] ?? -1;
  const nextMinute = startMinutes[arrayIndex + 1] ?? MINUTES_PER_DAY;
  const firstStep = Math.floor(previousMinute / SLOT_STEP_MINUTES) + 1;
  const lastStep = Math.ceil(nextMinute / SLOT_STEP_MINUTES) - 1;
  if (firstStep > lastStep) {
    return startMinutes[arrayIndex] ?? requestedMinute;
  }
  const requestedStep = Math.round(requestedMinute / SLOT_STEP_MINUTES);
  return clamp(requestedStep, firstStep, lastStep) * SLOT_STEP_MINUTES;
}

/** Moves one start by about `deltaMinutes`, and never past its neighbours. */
export function moveSlotStart(
  slots: ScheduleSlot[],
  slotIndex: number,
  deltaMinutes: number,
): ScheduleSlot[] {
  const orderedSlots = orderByStart(slots);
  const startMinutes = orderedSlots.map(slot => toMinuteOfDay(slot.start));
  return slots.map(slot => {
    if (slot.index !== slotIndex) {
      return slot;
    }
    const startMinute = snapStartMinute(
      startMinutes,
      orderedSlots.indexOf(slot),
      toMinuteOfDay(slot.start) + deltaMinutes,
    );
    return { ...slot, start: toClockTime(startMinute) };
  });
}
