import fc from 'fast-check';

import type { ScheduleSlot } from '@/types/schedule';
import { toClockTime } from '@/utils/clockTime';

import { OWNER_TABLE } from './settingsFixtures';

/** Returns the table of the default settings. The keys of `changes` are slot indexes. */
export function createOwnerSlots(
  changes: Record<number, Partial<ScheduleSlot>> = {},
): ScheduleSlot[] {
  return OWNER_TABLE.map((row, arrayIndex) => ({
    index: arrayIndex + 1,
    start: row.start,
    targetSoc: row.soc,
    powerW: row.powerW,
    gridCharge: row.isCharge ?? false,
    sell: row.isSell ?? false,
    ...changes[arrayIndex + 1],
  }));
}

const slotValuesArbitrary = fc.record({
  offsetMinutes: fc.constantFrom(0, 45),
  targetSoc: fc.constantFrom(20, 100),
  powerW: fc.constantFrom(0, 1000, 3600),
  gridCharge: fc.boolean(),
  sell: fc.boolean(),
});

/** Valid tables from few values, so that equal and borderline tables are common. */
export const slotsArbitrary: fc.Arbitrary<ScheduleSlot[]> = fc
  .oneof(
    fc.array(slotValuesArbitrary, { minLength: 6, maxLength: 6 }),
    slotValuesArbitrary.map(values => Array.from({ length: 6 }, () => values)),
  )
  .map(rows =>
    rows.map(({ offsetMinutes, ...values }, arrayIndex) => ({
      ...values,
      index: arrayIndex + 1,
      start: toClockTime(arrayIndex * 240 + offsetMinutes),
    })),
  );
