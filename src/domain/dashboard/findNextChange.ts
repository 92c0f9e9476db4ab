import {
  findActiveSlot,
  findNextSlot,
  getSlotAction,
} from '@/domain/schedule/slots';
import type { ScheduleSlot } from '@/types/schedule';
import { toMinuteOfDay } from '@/utils/clockTime';

/** Returns the next slot that does something else than the active slot. */
export function findNextChange(
  slots: ScheduleSlot[],
  minuteOfDay: number,
): ScheduleSlot | undefined {
  const activeSlot = findActiveSlot(slots, minuteOfDay);
  const differingSlots = slots.filter(
    slot =>
      // A slot that shares its start with a later slot is never in force.
      findActiveSlot(slots, toMinuteOfDay(slot.start)) === slot &&
      (getSlotAction(slot) !== getSlotAction(activeSlot) ||
        slot.targetSoc !== activeSlot.targetSoc),
  );
  return differingSlots.length > 0
    ? findNextSlot(differingSlots, minuteOfDay)
    : undefined;
}
