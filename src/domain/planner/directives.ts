import type { PlanAction, PlanReason } from '@/types/plan';
import type { ScheduleLimits } from '@/types/schedule';
import { clamp } from '@/utils/math';

import { MAX_SOC } from '../schedule/slots';
import { getMinTargetSoc } from '../schedule/validateSchedule';
import type { Directive, SlotSetting } from './types';

export const SELL_RESERVE_SOC = 20;

/** Computed levels move in steps, so that small changes cause no write. */
const SOC_STEP = 5;
const ROUNDING_TOLERANCE = 1e-6;

export function roundUpSoc(soc: number): number {
  return Math.ceil(soc / SOC_STEP - ROUNDING_TOLERANCE) * SOC_STEP;
}

export function clampTargetSoc(soc: number, limits: ScheduleLimits): number {
  return Math.ceil(clamp(soc, getMinTargetSoc(limits), MAX_SOC));
}

/** Raises `targetSoc` to the inverter's minimum, and a sale's to the reserve. */
export function createDirective(
  limits: ScheduleLimits,
  action: PlanAction,
  reason: PlanReason,
  targetSoc = 0,
): Directive {
  const sell = action === 'sell';
  const reserveSoc = sell ? SELL_RESERVE_SOC : 0;
  return {
    action,
    reason,
    setting: {
      targetSoc: clampTargetSoc(Math.max(targetSoc, reserveSoc), limits),
      powerW: limits.ratedPowerW,
      gridCharge: action === 'charge',
      sell,
    },
  };
}

export function createSelfUseDirective(limits: ScheduleLimits): Directive {
  return createDirective(limits, 'selfUse', 'selfUse');
}

export function isSameSetting(
  first: SlotSetting,
  second: SlotSetting,
): boolean {
  return (
    first.targetSoc === second.targetSoc &&
    first.powerW === second.powerW &&
    first.gridCharge === second.gridCharge &&
    first.sell === second.sell
  );
}
