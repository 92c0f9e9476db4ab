import {
  findActiveSlot,
  findNextSlot,
  getSlotAction,
  listEffectiveSlots,
} from '@/domain/schedule/slots';
import type { ScheduleSlot } from '@/types/schedule';

/** Returns the next slot that does something else than the active slot. */
export function findNextChange(
  slots: ScheduleSlot[],
  minuteOfDay: number,
): ScheduleSlot | undefined {
  const activeSlot = findActiveSlot(slots, minuteOfDay);
  const differingSlots = listEffectiveSlots(slots).filter(
    slot =>
      getSlotAction(slot) !== getSlotAction(activeSlot) ||
      slot.targetSoc !== activeSlot.targetSoc,
  );
  return differingSlots.length > 0
    ? findNextSlot(differingSlots, minuteOfDay)
    : undefined;
}
