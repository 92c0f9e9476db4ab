import type { Rule, RuleAction, RuleOverride } from '@/types/rule';
import { MINUTES_PER_DAY } from '@/utils/clockTime';

import {
  ALL_DAYS,
  listRuleBoundaries,
  listRulesAtMinuteOfWeek,
  listRuleWindows,
} from './ruleWindow';
import { hasCheckedCondition } from './socCondition';

/** `sell` is `allowExport` with a level to sell down to. */
type RuleEffect = RuleAction | 'sell';

const OVERRIDDEN_EFFECTS: Record<RuleEffect, RuleEffect[]> = {
  forceCharge: ['forceCharge', 'blockDischarge', 'sell'],
  blockDischarge: ['blockDischarge', 'sell'],
  blockExport: ['allowExport', 'sell'],
  allowExport: ['blockExport'],
  sell: ['forceCharge', 'blockDischarge', 'blockExport', 'sell'],
};

export function getRuleEffect(rule: Rule): RuleEffect {
  return rule.action === 'allowExport' && rule.socAbove !== undefined
    ? 'sell'
    : rule.action;
}

/**
 * Maps each overridden rule of `rules`, which are simultaneous and highest
 * first, to the rule that overrides it. An overridden rule overrides no other.
 */
function mapOverriddenRules(rules: Rule[]): Map<Rule, Rule> {
  const overridersByEffect = new Map<RuleEffect, Rule>();
  const overridersByRule = new Map<Rule, Rule>();
  for (const rule of rules) {
    const effect = getRuleEffect(rule);
    const overrider = overridersByEffect.get(effect);
    if (overrider) {
      overridersByRule.set(rule, overrider);
      continue;
    }
    for (const overriddenEffect of OVERRIDDEN_EFFECTS[effect]) {
      if (!overridersByEffect.has(overriddenEffect)) {
        overridersByEffect.set(overriddenEffect, rule);
      }
    }
  }
  return overridersByRule;
}

/** `rules` are simultaneous and highest first. */
export function omitOverriddenRules(rules: Rule[]): Rule[] {
  const overridersByRule = mapOverriddenRules(rules);
  return rules.filter(rule => !overridersByRule.has(rule));
}

/**
 * Returns, by rule id, the enabled rules that a higher one overrides at some
 * time of the week. An override that depends on the SOC is `partial`.
 */
export function getRuleOverrides(rules: Rule[]): Map<string, RuleOverride> {
  const windows = listRuleWindows(rules);
  const boundaries = listRuleBoundaries(windows);
  const highestOverriders = new Map<Rule, Rule>();
  const effectiveRules = new Set<Rule>();

  for (const minuteOfWeek of ALL_DAYS.flatMap(day =>
    boundaries.map(minute => (day - 1) * MINUTES_PER_DAY + minute),
  )) {
    const activeRules = listRulesAtMinuteOfWeek(windows, minuteOfWeek);
    const overriders = mapOverriddenRules(activeRules);
    for (const rule of activeRules) {
      const overrider = overriders.get(rule);
      if (!overrider || hasCheckedCondition(overrider)) {
        effectiveRules.add(rule);
      }
      const highestOrder = highestOverriders.get(rule)?.order ?? Infinity;
      if (overrider && overrider.order < highestOrder) {
        highestOverriders.set(rule, overrider);
      }
    }
  }
  return new Map(
    [...highestOverriders].map(([rule, overrider]) => [
      rule.id,
      {
        byRuleId: overrider.id,
        extent: effectiveRules.has(rule) ? 'partial' : 'whole',
      },
    ]),
  );
}
