import type { PlanInput } from '@/types/plan';
import type { Rule } from '@/types/rule';
import type { ClockMinute } from '@/utils/clockMinute';
import { toClockMinute } from '@/utils/clockMinute';
import { MINUTES_PER_DAY, wrapMinuteOfDay } from '@/utils/clockTime';

import type { RuleWindow } from '../rules/ruleWindow';
import {
  listRuleBoundaries,
  listRulesAtMinuteOfWeek,
  listRulesAtTimeOfDay,
  MINUTES_PER_WEEK,
} from '../rules/ruleWindow';
import { addBumpSlots } from './addBumpSlots';
import { applyRules } from './applyRules';
import {
  containsMinute,
  createDailyRange,
  getEndMinute,
  getNextOccurrence,
} from './dailyRange';
import type { BumpWindow, ClockRange, Directive, Layers } from './types';

/** 1970-01-01 was a Thursday. */
const EPOCH_MINUTE_OF_WEEK = 3 * MINUTES_PER_DAY;

export function listRulesAtClockMinute(
  rules: RuleWindow[],
  minute: ClockMinute,
): Rule[] {
  return listRulesAtMinuteOfWeek(
    rules,
    (minute + EPOCH_MINUTE_OF_WEEK) % MINUTES_PER_WEEK,
  );
}

export function listBumpsAt(
  bumps: BumpWindow[],
  minute: ClockMinute,
): BumpWindow[] {
  return bumps.filter(({ start, end }) => minute >= start && minute < end);
}

export function getNextRuleOccurrence(
  { startMinute, endMinute }: RuleWindow,
  now: ClockMinute,
): ClockRange {
  return getNextOccurrence(createDailyRange(startMinute, endMinute), now);
}

/** Keeps the bump slots and rules whose next daily repetition is on one of their dates. */
export function selectDueLayers(input: PlanInput, layers: Layers): Layers {
  const now = toClockMinute(input.now, input.timeZone);
  return {
    ...layers,
    bumps: layers.bumps.filter(
      ({ start, end }) => start <= now || end - MINUTES_PER_DAY <= now,
    ),
    rules: layers.rules.filter(window => {
      const { start } = getNextRuleOccurrence(window, now);
      return listRulesAtClockMinute([window], start).length > 0;
    }),
  };
}

/** Returns midnight and each minute of the day at which a layer starts or ends. */
export function listBoundaries({ windows, bumps, rules }: Layers): number[] {
  const minutes = [
    0,
    ...windows.flatMap(window => [window.startMinute, getEndMinute(window)]),
    ...bumps.flatMap(({ start, end }) => [start, end].map(wrapMinuteOfDay)),
    ...listRuleBoundaries(rules),
  ];
  return [...new Set(minutes)].sort((first, second) => first - second);
}

/**
 * With Charge off, a sale could not be bought back. With Export off, only its
 * floor would be left. In both cases the table makes none.
 */
function applyToggles(
  { overrides }: PlanInput,
  directive: Directive,
  base: Directive,
): Directive {
  const isPlannedSale =
    directive.action === 'sell' && directive.reason !== 'ownerSchedule';
  return isPlannedSale && !(overrides.chargeOn && overrides.exportOn)
    ? { ...directive, setting: base.setting }
    : directive;
}

function combineLayers(
  input: PlanInput,
  { base, windows }: Layers,
  minute: number,
  bumps: BumpWindow[],
  rules: Rule[],
): Directive {
  const planned =
    windows.find(window => containsMinute(window, minute))?.directive ?? base;
  const bumped = addBumpSlots(input, planned, bumps);
  const ruled = rules.length > 0 ? applyRules(input, bumped, rules) : bumped;
  return applyToggles(input, ruled, base);
}

/** Treats every layer as daily, as the inverter does once it is written. */
export function getTableDirective(
  input: PlanInput,
  layers: Layers,
  minuteOfDay: number,
): Directive {
  const bumps = layers.bumps.filter(({ start, end }) =>
    containsMinute(
      { startMinute: start, durationMinutes: end - start },
      minuteOfDay,
    ),
  );
  const rules = listRulesAtTimeOfDay(layers.rules, minuteOfDay);
  return combineLayers(input, layers, minuteOfDay, bumps, rules);
}

/** Applies each bump slot and rule only on its own dates. */
export function getDatedDirective(
  input: PlanInput,
  layers: Layers,
  minute: ClockMinute,
): Directive {
  const bumps = listBumpsAt(layers.bumps, minute);
  const rules = listRulesAtClockMinute(layers.rules, minute);
  return combineLayers(input, layers, minute, bumps, rules);
}
