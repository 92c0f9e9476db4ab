import { ALL_DAYS } from '@/domain/rules/ruleWindow';
import { MAX_RULE_COUNT } from '@/domain/rules/validateRule';
import type { Rule } from '@/types/rule';
import { createId } from '@/utils/createId';

import { WEEKDAYS } from './describeRule';

/** Returns a rule for the end of the list, with `template` over the defaults. */
export function createRule(template?: Partial<Rule>): Rule {
  return {
    id: createId(),
    order: MAX_RULE_COUNT,
    days: ALL_DAYS,
    start: '16:00',
    end: '19:00',
    action: 'blockDischarge',
    enabled: true,
    ...template,
  };
}

interface RuleTemplate {
  name: 'chargeOvernight' | 'keepReserve' | 'sellAtPeak';
  values: Partial<Rule>;
}

export const RULE_TEMPLATES: RuleTemplate[] = [
  {
    name: 'chargeOvernight',
    values: { action: 'forceCharge', start: '02:00', end: '05:00' },
  },
  {
    name: 'keepReserve',
    values: { action: 'blockDischarge', days: WEEKDAYS, socBelow: 40 },
  },
  { name: 'sellAtPeak', values: { action: 'allowExport', socAbove: 40 } },
];
