import fc from 'fast-check';

import {
  findIgnoredStart,
  listScheduleWarnings,
} from '@/domain/schedule/listScheduleWarnings';
import { moveSlotStart } from '@/domain/schedule/moveSlotStart';
import { createSlotForm, parseSlotForm } from '@/domain/schedule/parseSlotForm';
import {
  needsOnlySorting,
  repairSchedule,
} from '@/domain/schedule/repairSchedule';
import {
  findActiveSlot,
  findNextSlot,
  getSlotAction,
  getSlotEnd,
} from '@/domain/schedule/slots';
import { validateSchedule } from '@/domain/schedule/validateSchedule';
import { toClockTime, toMinuteOfDay } from '@/utils/clockTime';

import {
  createControlState,
  createLimits,
  createSlots,
  createSlotsStartingAt,
} from '../support/builders';

const LIMITS = createLimits();
const SLOT = createSlots()[2]!;
const ROTATED_SLOTS = createSlotsStartingAt([
  '10:00',
  '13:00',
  '17:00',
  '21:00',
  '02:00',
  '07:00',
]);
const BLANK_SLOTS = createSlots().map(slot => ({
  ...slot,
  start: '00:00',
  targetSoc: 0,
}));
const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const anyMinute = fc.integer({ min: 0, max: 1439 });
const anyValidTable = fc
  .uniqueArray(anyMinute, { minLength: 6, maxLength: 6 })
  .map(minutes => createSlotsStartingAt(minutes.map(toClockTime).sort()));
const anyStoredTable = fc
  .array(
    fc.record({
      start: fc.oneof(anyMinute, fc.constantFrom(0, 720)).map(toClockTime),
      targetSoc: fc.integer({ min: 0, max: 120 }),
      powerW: fc.integer({ min: 0, max: 9000 }),
      gridCharge: fc.boolean(),
      sell: fc.boolean(),
    }),
    { minLength: 6, maxLength: 6 },
  )
  .map(slots =>
    slots.map((slot, arrayIndex) => ({ ...slot, index: arrayIndex + 1 })),
  );

describe('slot lookup', () => {
  it.each([
    ['05:29', 2],
    ['05:30', 3],
    ['23:59', 6],
  ])('finds the slot in force at %s', (time, index) => {
    expect(findActiveSlot(createSlots(), toMinuteOfDay(time)).index).toBe(
      index,
    );
  });

  it.each([
    ['15:00', 2],
    ['00:30', 4],
  ])('finds the slot in force at %s in a rotated table', (time, index) => {
    expect(findActiveSlot(ROTATED_SLOTS, toMinuteOfDay(time)).index).toBe(
      index,
    );
  });

  it('finds slot 1 next during the last slot', () => {
    expect(findNextSlot(createSlots(), toMinuteOfDay('19:00')).index).toBe(1);
  });

  it('ends slot 6 at the start of slot 1', () => {
    const slots = createSlots({ 1: { start: '00:15' } });

    expect(getSlotEnd(slots, slots[5]!)).toBe('00:15');
  });

  it.each([
    [{ gridCharge: true }, 'charge'],
    [{ sell: true }, 'sell'],
    [{ targetSoc: 100 }, 'hold'],
    [{ powerW: 0, sell: true }, 'hold'],
    [{}, 'selfUse'],
  ])('gives a slot with %j the action %s', (changes, action) => {
    expect(getSlotAction({ ...SLOT, ...changes })).toBe(action);
  });
});

describe('validateSchedule', () => {
  it.each([
    { start: '00:35' },
    { targetSoc: 10 },
    { targetSoc: 100 },
    { powerW: 0 },
    { powerW: 3600 },
  ])('accepts %j', changes => {
    expect(validateSchedule(createSlots({ 3: changes }), LIMITS)).toEqual([]);
  });

  it.each([
    ['start', '00:30'],
    ['start', '05:60'],
    ['targetSoc', 9],
    ['targetSoc', 101],
    ['targetSoc', 20.5],
    ['powerW', -1],
    ['powerW', 3601],
    ['powerW', NaN],
  ])('rejects a %s of %s', (field, value) => {
    const slots = createSlots({ 3: { [field]: value } });

    expect(validateSchedule(slots, LIMITS)).toEqual([{ slotIndex: 3, field }]);
  });

  it('rejects a target below 5 even when the inverter allows it', () => {
    const slots = createSlots({ 1: { targetSoc: 4 } });

    expect(validateSchedule(slots, createLimits({ minSoc: 0 }))).toEqual([
      { slotIndex: 1, field: 'targetSoc' },
    ]);
  });

  it('rejects selling on an inverter without the sell flag', () => {
    expect(
      validateSchedule(createSlots(), createLimits({ supportsSell: false })),
    ).toEqual([{ slotIndex: 5, field: 'sell' }]);
  });

  it('throws for a table that does not have six slots', () => {
    expect(() => validateSchedule([SLOT], LIMITS)).toThrow(
      'slots.length must be 6, received 1',
    );
  });
});

describe('moveSlotStart', () => {
  it.each([
    [3, 28, '06:00'],
    [3, -600, '00:35'],
    [3, 600, '11:55'],
    [1, -5, '00:00'],
    [6, 600, '23:55'],
  ])('moves slot %i by %i minutes to %s', (index, deltaMinutes, start) => {
    expect(
      moveSlotStart(createSlots(), index, deltaMinutes)[index - 1]?.start,
    ).toBe(start);
  });

  it('keeps any valid table valid', () => {
    fc.assert(
      fc.property(
        anyValidTable,
        fc.integer({ min: 1, max: 6 }),
        fc.integer({ min: -2000, max: 2000 }),
        (slots, index, deltaMinutes) => {
          expect(
            validateSchedule(moveSlotStart(slots, index, deltaMinutes), LIMITS),
          ).toEqual([]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('repairSchedule', () => {
  it('sorts a rotated table', () => {
    expect(
      repairSchedule(ROTATED_SLOTS, LIMITS).map(slot => slot.start),
    ).toEqual(['02:00', '07:00', '10:00', '13:00', '17:00', '21:00']);
  });

  it('tells a table that needs sorting from one that needs more', () => {
    expect(
      [ROTATED_SLOTS, BLANK_SLOTS].map(slots =>
        needsOnlySorting(slots, LIMITS),
      ),
    ).toEqual([true, false]);
  });

  it('makes any stored table valid', () => {
    fc.assert(
      fc.property(anyStoredTable, fc.boolean(), (slots, supportsSell) => {
        const limits = createLimits({ supportsSell });
        expect(validateSchedule(repairSchedule(slots, limits), limits)).toEqual(
          [],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps grid charging at the same times', () => {
    fc.assert(
      fc.property(anyStoredTable, anyMinute, (slots, minute) => {
        expect(
          findActiveSlot(repairSchedule(slots, LIMITS), minute).gridCharge,
        ).toBe(findActiveSlot(slots, minute).gridCharge);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves a valid table as it is', () => {
    fc.assert(
      fc.property(anyValidTable, slots => {
        expect(repairSchedule(slots, LIMITS)).toEqual(slots);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseSlotForm', () => {
  it.each([
    ['start', '6:30', '06:30'],
    ['start', '0630', '06:30'],
    ['start', '06.30', '06:30'],
    ['targetSoc', ' 80% ', 80],
    ['powerW', '2,600', 2600],
    ['powerW', '2600 W', 2600],
  ])('reads the %s "%s"', (field, text, value) => {
    const form = { ...createSlotForm(SLOT), [field]: text };

    expect(parseSlotForm(form, SLOT).slot).toEqual({ ...SLOT, [field]: value });
  });

  it('refuses a typed start between two steps', () => {
    const form = { ...createSlotForm(SLOT), start: '05:32' };

    expect(parseSlotForm(form, SLOT).inputFaults.start).toBe('notOnStep');
  });

  it('accepts a stored start between two steps', () => {
    const slot = { ...SLOT, start: '05:32' };

    expect(
      parseSlotForm(createSlotForm(slot), slot).inputFaults.start,
    ).toBeUndefined();
  });
});

describe('warnings', () => {
  const { mode, overrides } = createControlState();

  it.each([
    ['sellingFirst', { mode: { ...mode, workMode: 'sellingFirst' as const } }],
    ['voltageControlled', { mode: { ...mode, isBatterySocControlled: false } }],
    ['gridChargeDisabled', { mode: { ...mode, isGridChargeEnabled: false } }],
    ['chargeOff', { overrides: { ...overrides, chargeOn: false } }],
    ['dischargeOff', { overrides: { ...overrides, dischargeOn: false } }],
    ['exportOff', { overrides: { ...overrides, exportOn: false } }],
  ])('lists %s', (warning, changes) => {
    expect(
      listScheduleWarnings(createSlots(), createControlState(changes)),
    ).toEqual([warning]);
  });

  it('omits the Export toggle when no slot sells', () => {
    const state = createControlState({
      overrides: { ...overrides, exportOn: false },
    });

    expect(
      listScheduleWarnings(createSlots({ 5: { sell: false } }), state),
    ).toEqual([]);
  });

  it('does not blame an ignored start that is on the half hour', () => {
    expect(
      findIgnoredStart(createSlots({ 6: { start: '22:30' } }), createSlots()),
    ).toBeUndefined();
  });
});
