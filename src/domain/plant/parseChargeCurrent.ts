import { number } from 'yup';

import type { RangeCheckedInput } from '@/utils/parseInput';
import { parseInteger } from '@/utils/parseInput';

/** A plausibility limit. The safe current depends on the battery. */
export const CHARGE_CURRENT_RANGE_A = { min: 1, max: 300 };

const currentSchema = number()
  .min(CHARGE_CURRENT_RANGE_A.min)
  .max(CHARGE_CURRENT_RANGE_A.max);

export function parseChargeCurrent(text: string): RangeCheckedInput {
  const input = parseInteger(text, 'A');
  return currentSchema.isValidSync(input.value)
    ? input
    : { fault: 'outOfRange' };
}
