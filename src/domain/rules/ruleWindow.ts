import type { Rule } from '@/types/rule';
import {
  MINUTES_PER_DAY,
  toMinuteOfDay,
  wrapMinuteOfDay,
} from '@/utils/clockTime';

/** ISO weekdays, 1 for Monday. */
export const ALL_DAYS = [1, 2, 3, 4, 5, 6, 7];
export const MINUTES_PER_WEEK = ALL_DAYS.length * MINUTES_PER_DAY;

/** A rule with its times parsed, for lookups in a loop. */
export interface RuleWindow {
  rule: Rule;
  startMinute: number;
  endMinute: number;
}

export function isDailyRule(rule: Rule): boolean {
  return ALL_DAYS.every(day => rule.days.includes(day));
}

/** Returns the windows of the enabled rules, highest priority first. */
export function listRuleWindows(rules: Rule[]): RuleWindow[] {
  return rules
    .filter(rule => rule.enabled)
    .sort((first, second) => first.order - second.order)
    .map(rule => ({
      rule,
      startMinute: toMinuteOfDay(rule.start),
      endMinute: toMinuteOfDay(rule.end),
    }));
}

/** Returns the distinct minutes of the day at which a window starts or ends. */
export function listRuleBoundaries(windows: RuleWindow[]): number[] {
  return [
    ...new Set(
      windows.flatMap(({ startMinute, endMinute }) => [startMinute, endMinute]),
    ),
  ];
}

function containsTimeOfDay(
  { startMinute, endMinute }: RuleWindow,
  minuteOfDay: number,
): boolean {
  return startMinute < endMinute
    ? minuteOfDay >= startMinute && minuteOfDay < endMinute
    : minuteOfDay >= startMinute || minuteOfDay < endMinute;
}

/** Ignores the rules' days. */
export function listRulesAtTimeOfDay(
  windows: RuleWindow[],
  minuteOfDay: number,
): Rule[] {
  return windows
    .filter(window => containsTimeOfDay(window, minuteOfDay))
    .map(({ rule }) => rule);
}

/**
 * Returns the rules whose window contains `minuteOfWeek`, which counts from
 * Monday 00:00. A window that crosses midnight belongs to the day of its start.
 */
export function listRulesAtMinuteOfWeek(
  windows: RuleWindow[],
  minuteOfWeek: number,
): Rule[] {
  const minuteOfDay = wrapMinuteOfDay(minuteOfWeek);
  const weekday = Math.floor(minuteOfWeek / MINUTES_PER_DAY) + 1;
  const previousWeekday = weekday === 1 ? ALL_DAYS.length : weekday - 1;
  return windows
    .filter(
      window =>
        containsTimeOfDay(window, minuteOfDay) &&
        window.rule.days.includes(
          minuteOfDay >= window.startMinute ? weekday : previousWeekday,
        ),
    )
    .map(({ rule }) => rule);
}
