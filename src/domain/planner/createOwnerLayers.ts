import {
  getSlotAction,
  getSlotEnd,
  listEffectiveSlots,
} from '@/domain/schedule/slots';
import type { PlanAction, PlanInput } from '@/types/plan';
import { toMinuteOfDay } from '@/utils/clockTime';
import { clamp } from '@/utils/math';

import { createDailyRange } from './dailyRange';
import { clampTargetSoc, createDirective } from './directives';
import type { DailyWindow, Layers } from './types';

const ACTIONS_BY_PRIORITY: PlanAction[] = ['charge', 'sell', 'hold', 'selfUse'];

function compareByPriority(first: DailyWindow, second: DailyWindow): number {
  return (
    ACTIONS_BY_PRIORITY.indexOf(first.directive.action) -
      ACTIONS_BY_PRIORITY.indexOf(second.directive.action) ||
    second.durationMinutes - first.durationMinutes
  );
}

/**
 * Returns the owner's slots as windows, the most important first. The longest
 * self-use slot is the base, which fills in for a slot that has to be dropped.
 */
export function createOwnerLayers({
  ownerSlots,
  limits,
}: PlanInput): Pick<Layers, 'base' | 'windows'> {
  const windows = listEffectiveSlots(ownerSlots)
    .map((slot): DailyWindow => {
      const setting = {
        targetSoc: clampTargetSoc(slot.targetSoc, limits),
        powerW: clamp(slot.powerW, 0, limits.ratedPowerW),
        gridCharge: slot.gridCharge,
        sell: slot.sell && limits.supportsSell,
      };
      const action = getSlotAction({ ...slot, ...setting });
      return {
        ...createDailyRange(
          toMinuteOfDay(slot.start),
          toMinuteOfDay(getSlotEnd(ownerSlots, slot)),
        ),
        directive: { action, reason: 'ownerSchedule', setting },
      };
    })
    .sort(compareByPriority);
  const base =
    windows.find(({ directive }) => directive.action === 'selfUse')
      ?.directive ?? createDirective(limits, 'selfUse', 'selfUse');
  return { base, windows };
}
