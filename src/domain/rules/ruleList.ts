import type { Rule } from '@/types/rule';

function assignOrder(rules: Rule[]): Rule[] {
  return rules.map((rule, order) => ({ ...rule, order }));
}

export function removeRule(rules: Rule[], ruleId: string): Rule[] {
  return assignOrder(rules.filter(({ id }) => id !== ruleId));
}

/** Puts `rule` at the index `rule.order`, or last, replacing its old version. */
export function upsertRule(rules: Rule[], rule: Rule): Rule[] {
  const otherRules = removeRule(rules, rule.id);
  otherRules.splice(rule.order, 0, rule);
  return assignOrder(otherRules);
}
