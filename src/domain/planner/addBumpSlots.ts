import type { PlanInput, PlanReason } from '@/types/plan';
import { toClockMinute } from '@/utils/clockMinute';
import { MINUTE_MS } from '@/utils/duration';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';

import { SLOT_STEP_MINUTES } from '../schedule/slots';
import { createDirective } from './directives';
import type { BumpWindow, ClockRange, Directive } from './types';

const CHEAP_BAND_REASONS: PlanReason[] = [
  'cheapBand',
  'solarTopUp',
  'solarCoversCharge',
];

export function isCheapBandDirective({ reason }: Directive): boolean {
  return CHEAP_BAND_REASONS.includes(reason);
}

/** Suppliers bill every half hour that a slot touches at the cheap price. */
function roundOutwards({ start, end }: ClockRange): ClockRange {
  const step = MINUTES_PER_HALF_HOUR;
  return {
    start: Math.floor(start / step) * step,
    end: Math.ceil(end / step) * step,
  };
}

function roundInwards({ start, end }: ClockRange): ClockRange {
  const step = SLOT_STEP_MINUTES;
  return {
    start: Math.ceil(start / step) * step,
    end: Math.floor(end / step) * step,
  };
}

/** Returns the slots that have not ended, earliest first. */
export function listBumpWindows({
  dispatchSlots,
  now,
  timeZone,
}: PlanInput): BumpWindow[] {
  return dispatchSlots
    .map(({ start, end, source, importP }) => {
      const range = {
        start: toClockMinute(start, timeZone),
        // The last minute's offset, because a slot may end at a clock change.
        end: toClockMinute(end - MINUTE_MS, timeZone) + 1,
      };
      const round = source === 'bump' ? roundOutwards : roundInwards;
      return { ...round(range), source, importP };
    })
    .filter(
      ({ start, end }) => end > Math.max(start, toClockMinute(now, timeZone)),
    )
    .sort((first, second) => first.start - second.start);
}

export function createBumpDirective({
  limits,
  settings,
}: PlanInput): Directive {
  return createDirective(limits, 'charge', 'bumpSlot', settings.targetSoc);
}

/**
 * Charges during `bumps`, which are simultaneous. A supplier's slot inside a
 * cheap band offers nothing extra, and no slot lowers a charge target.
 */
export function addBumpSlots(
  input: PlanInput,
  directive: Directive,
  bumps: BumpWindow[],
): Directive {
  const isExtra = bumps.some(
    ({ source }) => source === 'scheduled' || !isCheapBandDirective(directive),
  );
  const { gridCharge, targetSoc } = directive.setting;
  return isExtra && !(gridCharge && targetSoc > input.settings.targetSoc)
    ? createBumpDirective(input)
    : directive;
}
