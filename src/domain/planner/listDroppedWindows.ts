import type { PlanInput, PlanWindow } from '@/types/plan';
import { toClockMinute, toTimestamp } from '@/utils/clockMinute';

import { createBumpDirective } from './addBumpSlots';
import { createRuleDirective } from './applyRules';
import { getNextOccurrence } from './dailyRange';
import { getNextRuleOccurrence } from './layers';
import type { ClockRange, Directive, Layers } from './types';

/** Returns the windows, bump slots and rules of `layers` that `other` lacks. */
export function subtractLayers(layers: Layers, other: Layers): Layers {
  return {
    base: layers.base,
    windows: layers.windows.filter(window => !other.windows.includes(window)),
    bumps: layers.bumps.filter(bump => !other.bumps.includes(bump)),
    rules: layers.rules.filter(rule => !other.rules.includes(rule)),
  };
}

/** Returns the next occurrence of everything in `dropped`, earliest first. */
export function listDroppedWindows(
  input: PlanInput,
  dropped: Layers,
): PlanWindow[] {
  const { timeZone, limits } = input;
  const now = toClockMinute(input.now, timeZone);
  const toPlanWindow = (
    { start, end }: ClockRange,
    { setting, ...directive }: Directive,
  ): PlanWindow => ({
    ...directive,
    start: toTimestamp(start, timeZone),
    end: toTimestamp(end, timeZone),
    targetSoc: setting.targetSoc,
  });
  return [
    ...dropped.windows.map(window =>
      toPlanWindow(getNextOccurrence(window, now), window.directive),
    ),
    ...dropped.bumps.map(bump =>
      toPlanWindow(bump, createBumpDirective(input)),
    ),
    ...dropped.rules.map(window =>
      toPlanWindow(
        getNextRuleOccurrence(window, now),
        createRuleDirective(limits, window.rule),
      ),
    ),
  ].sort((first, second) => first.start - second.start);
}
