import { estimateChargeEnd } from '@/domain/dashboard/estimateChargeEnd';
import { findNextChange } from '@/domain/dashboard/findNextChange';

import {
  createPlantReading,
  createSlots,
  createSlotsStartingAt,
} from '../support/builders';

describe('findNextChange', () => {
  it('skips a slot that does the same as the active slot', () => {
    const slots = createSlots({ 4: { targetSoc: 20 } });

    expect(findNextChange(slots, 6 * 60)?.start).toBe('16:00');
  });

  it('wraps past midnight', () => {
    expect(findNextChange(createSlots(), 23 * 60)?.start).toBe('00:00');
  });

  it('finds nothing when every slot starts together', () => {
    const slots = createSlotsStartingAt(Array(6).fill('00:00'));

    expect(findNextChange(slots, 600)).toBeUndefined();
  });
});

describe('estimateChargeEnd', () => {
  const reading = createPlantReading({ at: 0, soc: 60, batteryW: 2000 });

  it('runs to 100 % outside a grid-charge slot', () => {
    expect(estimateChargeEnd(reading, 10, undefined)).toEqual({
      targetSoc: 100,
      at: 7_200_000,
    });
  });

  it('runs to the target of a grid-charge slot', () => {
    expect(estimateChargeEnd(reading, 10, createSlots()[1])).toEqual({
      targetSoc: 80,
      at: 3_600_000,
    });
  });

  it('gives no estimate for a trickle', () => {
    const trickle = { ...reading, batteryW: 100 };

    expect(estimateChargeEnd(trickle, 10, undefined)).toBeUndefined();
  });
});
