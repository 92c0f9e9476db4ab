import type { PlanInput } from '@/types/plan';
import type { Rule } from '@/types/rule';
import type { ScheduleLimits } from '@/types/schedule';

import { getRuleEffect, omitOverriddenRules } from '../rules/rulePriority';
import { MAX_SOC } from '../schedule/slots';
import { createDirective } from './directives';
import type { Directive } from './types';

/** Returns what `rule` asks for where nothing else is planned. */
export function createRuleDirective(
  limits: ScheduleLimits,
  rule: Rule,
): Directive {
  const create = (action: Directive['action'], soc?: number): Directive => ({
    ...createDirective(limits, action, 'rule', soc),
    ruleId: rule.id,
  });
  switch (getRuleEffect(rule)) {
    case 'forceCharge':
      return create('charge', rule.socBelow ?? MAX_SOC);
    case 'blockDischarge':
      return create('hold', rule.socBelow ?? MAX_SOC);
    case 'sell':
      return create('sell', rule.socAbove);
    case 'blockExport':
    case 'allowExport':
      return create('selfUse');
  }
}

function applyRule(
  limits: ScheduleLimits,
  current: Directive,
  rule: Rule,
): Directive {
  const requested = createRuleDirective(limits, rule);
  const { setting } = current;
  const isHigher = setting.targetSoc > requested.setting.targetSoc;

  switch (getRuleEffect(rule)) {
    case 'forceCharge':
      return setting.gridCharge && isHigher ? current : requested;
    case 'blockDischarge':
      if (setting.gridCharge || (isHigher && !setting.sell)) {
        return stopSelling(current, requested);
      }
      return {
        ...requested,
        setting: { ...requested.setting, powerW: setting.powerW },
      };
    case 'sell':
      return limits.supportsSell ? requested : current;
    case 'blockExport':
      return stopSelling(current, requested);
    case 'allowExport':
      return current;
  }
}

/** Drops a planned sale with its target SOC. An owner's slot keeps its target SOC. */
function stopSelling(current: Directive, requested: Directive): Directive {
  if (!current.setting.sell) {
    return current;
  }
  if (current.reason !== 'ownerSchedule') {
    return requested;
  }
  return {
    ...requested,
    action: current.action === 'sell' ? 'selfUse' : current.action,
    setting: { ...current.setting, sell: false },
  };
}

/** `rules` are simultaneous and highest first. */
export function applyRules(
  { limits }: PlanInput,
  directive: Directive,
  rules: Rule[],
): Directive {
  // The rules that are left are compatible, and one of each effect is enough.
  const rulesByEffect = new Map(
    omitOverriddenRules(rules)
      .reverse()
      .map(rule => [getRuleEffect(rule), rule]),
  );
  return [...rulesByEffect.values()].reduce(
    (current, rule) => applyRule(limits, current, rule),
    directive,
  );
}
