import type { Rule } from '@/types/rule';

type SocCondition = Pick<Rule, 'socAbove' | 'socBelow'>;

/** Returns the part of the condition that a slot's target SOC cannot express. */
function getCheckedCondition(rule: Rule): SocCondition {
  switch (rule.action) {
    case 'forceCharge':
    case 'blockDischarge':
      return { socAbove: rule.socAbove };
    case 'allowExport':
      return { socBelow: rule.socBelow };
    case 'blockExport':
      return rule;
  }
}

/** True when the phone has to evaluate the rule's condition at each check. */
export function hasCheckedCondition(rule: Rule): boolean {
  const { socAbove, socBelow } = getCheckedCondition(rule);
  return socAbove !== undefined || socBelow !== undefined;
}

export function isCheckedConditionMet(rule: Rule, soc: number): boolean {
  const { socAbove = -Infinity, socBelow = Infinity } =
    getCheckedCondition(rule);
  return soc > socAbove && soc < socBelow;
}
