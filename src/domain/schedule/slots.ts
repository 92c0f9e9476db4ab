import type { PlanAction } from '@/types/plan';
import type { ScheduleSlot } from '@/types/schedule';
import type { ClockTime } from '@/types/time';
import { toMinuteOfDay, wrapMinuteOfDay } from '@/utils/clockTime';

export const SLOT_COUNT = 6;
export const SLOT_STEP_MINUTES = 5;
export const MAX_SOC = 100;

/** Of slots that start together, the one with the highest index is in force. */
function findNearestSlot(
  slots: ScheduleSlot[],
  getDistance: (startMinute: number) => number,
): ScheduleSlot {
  const getSlotDistance = (slot: ScheduleSlot): number =>
    wrapMinuteOfDay(getDistance(toMinuteOfDay(slot.start)));
  return slots.reduce((nearest, slot) =>
    getSlotDistance(slot) <= getSlotDistance(nearest) ? slot : nearest,
  );
}

/** Returns the slot in force at `minuteOfDay`, in a table of any order. */
export function findActiveSlot(
  slots: ScheduleSlot[],
  minuteOfDay: number,
): ScheduleSlot {
  return findNearestSlot(slots, startMinute => minuteOfDay - startMinute);
}

/** Omits each slot that shares its start with a later one, and so is never active. */
export function listEffectiveSlots(slots: ScheduleSlot[]): ScheduleSlot[] {
  return slots.filter(
    slot => findActiveSlot(slots, toMinuteOfDay(slot.start)) === slot,
  );
}

/** Returns the first slot to start after `minuteOfDay`, possibly tomorrow. */
export function findNextSlot(
  slots: ScheduleSlot[],
  minuteOfDay: number,
): ScheduleSlot {
  return findNearestSlot(slots, startMinute => startMinute - minuteOfDay - 1);
}

export function getSlotEnd(
  slots: ScheduleSlot[],
  slot: ScheduleSlot,
): ClockTime {
  return findNextSlot(slots, toMinuteOfDay(slot.start)).start;
}

/** A slot that both charges and sells counts as `charge`. */
export function getSlotAction(slot: ScheduleSlot): PlanAction {
  if (slot.gridCharge) {
    return 'charge';
  }
  if (slot.targetSoc >= MAX_SOC || slot.powerW === 0) {
    return 'hold';
  }
  return slot.sell ? 'sell' : 'selfUse';
}

/** Returns the slots in the order in which they start, with their indexes. */
export function orderByStart(slots: ScheduleSlot[]): ScheduleSlot[] {
  return [...slots].sort(
    (first, second) =>
      toMinuteOfDay(first.start) - toMinuteOfDay(second.start) ||
      first.index - second.index,
  );
}

export function replaceSlot(
  slots: ScheduleSlot[],
  replacement: ScheduleSlot,
): ScheduleSlot[] {
  return slots.map(slot =>
    slot.index === replacement.index ? replacement : slot,
  );
}
