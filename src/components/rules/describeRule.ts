import i18next from 'i18next';
import moment from 'moment';

import { SELL_RESERVE_SOC } from '@/domain/planner/directives';
import { isSolarBlockRule } from '@/domain/rules/listPhoneDependencies';
import { ALL_DAYS } from '@/domain/rules/ruleWindow';
import { MAX_SOC } from '@/domain/schedule/slots';
import type { Rule } from '@/types/rule';

const MIN_DAY_RANGE_LENGTH = 3;

export const WEEKDAYS = [1, 2, 3, 4, 5];

export const DAY_GROUPS = [
  { name: 'everyDay', days: ALL_DAYS },
  { name: 'weekdays', days: WEEKDAYS },
  { name: 'weekends', days: [6, 7] },
] as const;

export function findDayGroup(
  days: number[],
): (typeof DAY_GROUPS)[number] | undefined {
  return DAY_GROUPS.find(
    group =>
      group.days.length === days.length &&
      group.days.every(day => days.includes(day)),
  );
}

export function formatWeekday(
  isoDay: number,
  length: 'long' | 'short',
): string {
  const dayIndex = isoDay % ALL_DAYS.length;
  return length === 'long'
    ? moment.weekdays(dayIndex)
    : moment.weekdaysShort(dayIndex);
}

/** Gives `Weekdays`, `Mon–Thu` or `Mon, Wed`. */
function describeDays(days: number[]): string {
  const group = findDayGroup(days);
  if (group) {
    return i18next.t(`rules.days.${group.name}`);
  }
  const names = ALL_DAYS.filter(day => days.includes(day)).map(day =>
    formatWeekday(day, 'short'),
  );
  const isRange =
    days.length >= MIN_DAY_RANGE_LENGTH &&
    Math.max(...days) - Math.min(...days) === days.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

function addSocCondition(effect: string, { socAbove, socBelow }: Rule): string {
  if (socAbove !== undefined && socBelow !== undefined) {
    return i18next.t('rules.effect.between', { effect, socAbove, socBelow });
  }
  if (socAbove !== undefined) {
    return i18next.t('rules.effect.above', { effect, socAbove });
  }
  return socBelow === undefined
    ? effect
    : i18next.t('rules.effect.below', { effect, socBelow });
}

function describeCharge({ socAbove, socBelow = MAX_SOC }: Rule): string {
  const effect = i18next.t('rules.effect.forceCharge', { soc: socBelow });
  return socAbove === undefined
    ? effect
    : i18next.t('rules.effect.whileAbove', { effect, socAbove });
}

function describeSale(socAbove: number, socBelow?: number): string {
  const effect = i18next.t('rules.effect.sell', {
    soc: Math.max(socAbove, SELL_RESERVE_SOC),
  });
  return socBelow === undefined
    ? effect
    : i18next.t('rules.effect.whileBelow', { effect, socBelow });
}

function describeEffect(rule: Rule): string {
  if (rule.action === 'forceCharge') {
    return describeCharge(rule);
  }
  if (rule.action === 'allowExport' && rule.socAbove !== undefined) {
    return describeSale(rule.socAbove, rule.socBelow);
  }
  const name = isSolarBlockRule(rule) ? 'blockAllExport' : rule.action;
  return addSocCondition(i18next.t(`rules.effect.${name}`), rule);
}

/** Gives `Weekdays 16:00–19:00: block discharge below 40%`. */
export function describeRule(rule: Rule): string {
  const { days, start, end } = rule;
  return i18next.t('rules.sentence', {
    days: describeDays(days),
    start,
    end,
    effect: describeEffect(rule),
  });
}
