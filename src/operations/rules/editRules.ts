import { ruleRepository } from '@/database/ruleRepository';
import { removeRule, upsertRule } from '@/domain/rules/ruleList';
import { MAX_RULE_COUNT, validateRule } from '@/domain/rules/validateRule';
import { startReplan } from '@/operations/automation/replan';
import { requirePro } from '@/operations/pro/requirePro';
import type { Rule } from '@/types/rule';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';

/** Resolves once the rules are stored, without waiting for the new plan. */
async function updateRules(
  services: Services,
  plantId: string,
  transform: (rules: Rule[]) => Rule[],
): Promise<void> {
  await requirePro(services);
  await ruleRepository.update(services.database, plantId, (rules = []) =>
    transform(rules),
  );
  startReplan(services, plantId, 'rulesChanged');
}

/** Adds or replaces `rule` at the index `rule.order`, which also undoes a deletion. */
export function saveRule(
  services: Services,
  plantId: string,
  rule: Rule,
): Promise<void> {
  return updateRules(services, plantId, rules => {
    const issues = validateRule(rule);
    if (issues.length > 0) {
      throw new RangeError(`rule has issues: ${JSON.stringify(issues)}`);
    }
    const nextRules = upsertRule(rules, rule);
    if (nextRules.length > MAX_RULE_COUNT) {
      throw new AppError(
        'ruleLimitReached',
        `Plant ${plantId} already has ${MAX_RULE_COUNT} rules`,
      );
    }
    return nextRules;
  });
}

/** Switches or moves a stored rule. It does nothing to a deleted one. */
export function changeRule(
  services: Services,
  plantId: string,
  ruleId: string,
  changes: Partial<Pick<Rule, 'enabled' | 'order'>>,
): Promise<void> {
  return updateRules(services, plantId, rules => {
    const rule = rules.find(({ id }) => id === ruleId);
    return rule ? upsertRule(rules, { ...rule, ...changes }) : rules;
  });
}

export function deleteRule(
  services: Services,
  plantId: string,
  ruleId: string,
): Promise<void> {
  return updateRules(services, plantId, rules => removeRule(rules, ruleId));
}
