import type { ClockTime } from './time';

/**
 * One row of the six-slot time-of-use table. A slot ends at the next slot's
 * start. Its plant is the key of the record that holds the table.
 */
export interface ScheduleSlot {
  /** From 1 to 6. */
  index: number;
  start: ClockTime;
  /** The discharge floor, and the target while `gridCharge` is true. */
  targetSoc: number;
  /** Per inverter. */
  powerW: number;
  gridCharge: boolean;
  sell: boolean;
}

/** The owner's unsaved edits. */
export interface ScheduleDraft {
  slots: ScheduleSlot[];
  /** The inverter's table when the owner last saw it. */
  baseSlots: ScheduleSlot[];
}

/** What the inverter accepts in a slot. */
export interface ScheduleLimits {
  minSoc: number;
  ratedPowerW: number;
  supportsSell: boolean;
}
