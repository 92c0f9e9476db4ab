import { boolean, number, object } from 'yup';

import type { AlertSettings } from '@/types/alert';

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

export function isThresholdValid(
  threshold: AlertThreshold,
  value: number,
): boolean {
  return alertSettingsSchema.isValidSync({
    ...DEFAULT_ALERT_SETTINGS,
    [threshold]: value,
  });
}
