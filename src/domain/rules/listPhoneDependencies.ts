import type { PhoneDependency, Rule } from '@/types/rule';

import { isDailyRule } from './ruleWindow';
import { hasCheckedCondition } from './socCondition';

export function isSolarBlockRule(rule: Rule): boolean {
  return rule.action === 'blockExport' && rule.blocksSolar === true;
}

/** Returns nothing for a rule that the inverter follows without the phone. */
export function listPhoneDependencies(rule: Rule): PhoneDependency[] {
  const dependencies: PhoneDependency[] = [];
  if (!isDailyRule(rule)) {
    dependencies.push('specificDays');
  }
  if (hasCheckedCondition(rule)) {
    dependencies.push('socCondition');
  }
  if (isSolarBlockRule(rule)) {
    dependencies.push('blocksSolar');
  }
  return dependencies;
}
