import type { PlanInput } from '@/types/plan';
import type { ScheduleSlot } from '@/types/schedule';

import { validateSchedule } from '../schedule/validateSchedule';
import { isCheapBandDirective } from './addBumpSlots';
import { createScheduleSlots, fitsSixSlots } from './createScheduleSlots';
import { isSameSetting } from './directives';
import { getTableDirective, listBoundaries } from './layers';
import type { DailyWindow, Layers } from './types';

interface FittedTable {
  slots: ScheduleSlot[];
  /** The part of the given layers that `slots` holds. */
  layers: Layers;
}

/** True when the owner's valid table can stay exactly as they wrote it. */
function isOwnerTableUnchanged(input: PlanInput, layers: Layers): boolean {
  const ownerLayers = { ...layers, bumps: [], rules: [] };
  return (
    input.bands.length === 0 &&
    listBoundaries(layers).every(minute =>
      isSameSetting(
        getTableDirective(input, layers, minute).setting,
        getTableDirective(input, ownerLayers, minute).setting,
      ),
    ) &&
    validateSchedule(input.ownerSlots, input.limits).length === 0
  );
}

/** Adds rules, cheap bands, bump slots and then the rest, each if it fits. */
function selectFittingLayers(input: PlanInput, all: Layers): Layers {
  let kept: Layers = { base: all.base, windows: [], bumps: [], rules: [] };
  const addIfFits = (change: Partial<Layers>): void => {
    const candidate = { ...kept, ...change };
    kept = fitsSixSlots(input, candidate) ? candidate : kept;
  };
  const addWindow = (window: DailyWindow): void =>
    addIfFits({ windows: [...kept.windows, window] });
  const cheapWindows = all.windows.filter(({ directive }) =>
    isCheapBandDirective(directive),
  );

  all.rules.forEach(rule => addIfFits({ rules: [...kept.rules, rule] }));
  cheapWindows.forEach(addWindow);
  all.bumps.forEach(bump => addIfFits({ bumps: [...kept.bumps, bump] }));
  // A sale and a hold were priced with every charge in place.
  if (kept.windows.length === cheapWindows.length) {
    all.windows
      .filter(window => !cheapWindows.includes(window))
      .forEach(addWindow);
  }
  return kept;
}

/** Each list in `layers` is in order of priority, the highest first. */
export function fitScheduleSlots(
  input: PlanInput,
  layers: Layers,
): FittedTable {
  if (isOwnerTableUnchanged(input, layers)) {
    return { slots: input.ownerSlots, layers };
  }
  const keptLayers = fitsSixSlots(input, layers)
    ? layers
    : selectFittingLayers(input, layers);
  return { slots: createScheduleSlots(input, keptLayers), layers: keptLayers };
}
