import type { Schema } from 'yup';
import { boolean, number, string } from 'yup';

import type { ScheduleLimits, ScheduleSlot } from '@/types/schedule';

import { MAX_SOC, SLOT_COUNT } from './slots';

const LOWEST_TARGET_SOC = 5;
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const SLOT_FIELDS = ['start', 'targetSoc', 'powerW', 'sell'] as const;

export type SlotField = (typeof SLOT_FIELDS)[number];

/** Each field has one rule, so `field` also identifies the cause. */
export interface ScheduleFault {
  /** From 1 to 6, as `ScheduleSlot.index`. */
  slotIndex: number;
  field: SlotField;
}

export function getMinTargetSoc(limits: ScheduleLimits): number {
  return Math.max(LOWEST_TARGET_SOC, limits.minSoc);
}

function createFieldSchemas(limits: ScheduleLimits): Record<SlotField, Schema> {
  return {
    start: string()
      .required()
      .matches(CLOCK_TIME_PATTERN)
      .test('ascending', (start, { options }) => {
        const previousStart = options.context?.previousStart;
        return previousStart === undefined || start > previousStart;
      }),
    targetSoc: number()
      .required()
      .integer()
      .min(getMinTargetSoc(limits))
      .max(MAX_SOC),
    powerW: number().required().integer().min(0).max(limits.ratedPowerW),
    sell: limits.supportsSell ? boolean() : boolean().isFalse(),
  };
}

/** Returns no faults when the inverter can follow the table. */
export function validateSchedule(
  slots: ScheduleSlot[],
  limits: ScheduleLimits,
): ScheduleFault[] {
  if (slots.length !== SLOT_COUNT) {
    throw new RangeError(
      `slots.length must be ${SLOT_COUNT}, received ${slots.length}`,
    );
  }
  const schemas = createFieldSchemas(limits);
  return slots.flatMap((slot, arrayIndex) => {
    const context = { previousStart: slots[arrayIndex - 1]?.start };
    return SLOT_FIELDS.filter(
      field =>
        !schemas[field].isValidSync(slot[field], { strict: true, context }),
    ).map(field => ({ slotIndex: slot.index, field }));
  });
}
