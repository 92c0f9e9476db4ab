import type { ScheduleSlot } from '@/types/schedule';
import { toMinuteOfDay } from '@/utils/clockTime';
import type { InputFault } from '@/utils/parseInput';
import { parseClockTime, parsePercent, parsePower } from '@/utils/parseInput';

import { SLOT_STEP_MINUTES } from './slots';

export type TypedSlotField = 'start' | 'targetSoc' | 'powerW';

/** A slot as the owner typed it. */
export type SlotForm = Record<TypedSlotField, string> &
  Pick<ScheduleSlot, 'gridCharge' | 'sell'>;

interface ParsedSlotForm {
  /** A field with an input fault keeps its previous value. */
  slot: ScheduleSlot;
  inputFaults: Record<TypedSlotField, InputFault | 'notOnStep' | undefined>;
}

export function createSlotForm(slot: ScheduleSlot): SlotForm {
  const { start, targetSoc, powerW, gridCharge, sell } = slot;
  return {
    start,
    targetSoc: String(targetSoc),
    powerW: String(powerW),
    gridCharge,
    sell,
  };
}

/** A start that the inverter already holds may lie between two steps. */
export function parseSlotForm(
  form: SlotForm,
  previousSlot: ScheduleSlot,
): ParsedSlotForm {
  const start = parseClockTime(form.start);
  const targetSoc = parsePercent(form.targetSoc);
  const powerW = parsePower(form.powerW);
  const startTime = start.value ?? previousSlot.start;
  const isOffStep =
    startTime !== previousSlot.start &&
    toMinuteOfDay(startTime) % SLOT_STEP_MINUTES !== 0;
  return {
    slot: {
      index: previousSlot.index,
      start: isOffStep ? previousSlot.start : startTime,
      targetSoc: targetSoc.value ?? previousSlot.targetSoc,
      powerW: powerW.value ?? previousSlot.powerW,
      gridCharge: form.gridCharge,
      sell: form.sell,
    },
    inputFaults: {
      start: isOffStep ? 'notOnStep' : start.fault,
      targetSoc: targetSoc.fault,
      powerW: powerW.fault,
    },
  };
}
