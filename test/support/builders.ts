import type { ControlState } from '@/types/control';
import type { InverterReading, LiveReading } from '@/types/reading';
import type { ScheduleLimits, ScheduleSlot } from '@/types/schedule';
import { DEFAULT_SCENARIO_TIME } from '@dev/applyScenario';
import { createFakePlant, PLANT_IDS } from '@dev/fakes/cloud/plants';

export const NOW = Date.parse(DEFAULT_SCENARIO_TIME);
export const PLANT_ID = PLANT_IDS.single;

const IDLE_FLOW = { pvW: 0, batteryW: 0, gridW: 0, loadW: 0, soc: 50 };

/** Returns Maple Cottage's table. The keys of `changes` are slot indexes. */
export function createSlots(
  changes: Record<number, Partial<ScheduleSlot>> = {},
): ScheduleSlot[] {
  return createFakePlant().slots.map(slot => ({
    ...slot,
    ...changes[slot.index],
  }));
}

export function createSlotsStartingAt(starts: string[]): ScheduleSlot[] {
  return createSlots().map((slot, arrayIndex) => ({
    ...slot,
    start: starts[arrayIndex] ?? slot.start,
  }));
}

export function createLimits(
  changes: Partial<ScheduleLimits> = {},
): ScheduleLimits {
  return { ...createFakePlant().limits, ...changes };
}

export function createControlState(
  changes: Partial<ControlState> = {},
): ControlState {
  const { slots, overrides, limits, mode } = createFakePlant();
  return {
    access: 'write',
    missingBaselines: [],
    restoreValues: {},
    slots,
    overrides,
    limits,
    mode,
    ...changes,
  };
}

export function createInverterReading(
  changes: Partial<InverterReading> = {},
): InverterReading {
  return { ...IDLE_FLOW, at: NOW, batteryKwh: 10, ...changes };
}

export function createPlantReading(
  changes: Partial<LiveReading> = {},
): LiveReading {
  return {
    ...IDLE_FLOW,
    plantId: PLANT_ID,
    at: NOW,
    isPartial: false,
    ...changes,
  };
}
