import { boolean, number, object } from 'yup';

import type { AlertSettings } from '@/types/alert';
import type { RangeCheckedInput } from '@/utils/parseInput';
import { parsePercent, parsePower } from '@/utils/parseInput';

export type AlertThreshold = 'lowSoc' | 'highLoadW';

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  lowSoc: 20,
  highLoadW: 6000,
  systemEvents: true,
};

export const THRESHOLD_LIMITS = {
  lowSoc: { min: 5, max: 90 },
  highLoadW: { min: 100, max: 100_000 },
};

const { lowSoc, highLoadW } = THRESHOLD_LIMITS;

export const alertSettingsSchema = object({
  lowSoc: number().required().integer().min(lowSoc.min).max(lowSoc.max),
  highLoadW: number()
    .required()
    .integer()
    .min(highLoadW.min)
    .max(highLoadW.max),
  systemEvents: boolean().required(),
}).strict();

export function parseThreshold(
  threshold: AlertThreshold,
  text: string,
): RangeCheckedInput {
  const input = threshold === 'lowSoc' ? parsePercent(text) : parsePower(text);
  const settings = { ...DEFAULT_ALERT_SETTINGS, [threshold]: input.value };
  return input.fault || alertSettingsSchema.isValidSync(settings)
    ? input
    : { fault: 'outOfRange' };
}
