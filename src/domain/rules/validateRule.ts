import { array, number, object, string } from 'yup';

import type { Rule, RuleAction, RuleIssue } from '@/types/rule';
import { listFieldIssues } from '@/utils/listFieldIssues';

import { ALL_DAYS } from './ruleWindow';

export const MAX_RULE_COUNT = 50;

/** A SOC is never above 100 or below 0, so those conditions cannot be met. */
export const SOC_CONDITION_LIMITS = {
  socAbove: { min: 0, max: 99 },
  socBelow: { min: 1, max: 100 },
};

export const RULE_ACTIONS: RuleAction[] = [
  'forceCharge',
  'blockDischarge',
  'blockExport',
  'allowExport',
];

export const fiveMinuteTimeSchema = string()
  .required('required')
  .matches(/^([01]\d|2[0-3]):[0-5][05]$/, 'notFiveMinuteStep');

const socSchema = number().typeError('required').integer('outOfRange');

const ruleSchema = object({
  days: array()
    .required('noDays')
    .min(1, 'noDays')
    .test('isoWeekdays', 'outOfRange', (days = []) =>
      days.every(day => ALL_DAYS.includes(day)),
    ),
  start: fiveMinuteTimeSchema,
  end: fiveMinuteTimeSchema.test(
    'differsFromStart',
    'emptyWindow',
    (end, { parent }) => end !== parent.start,
  ),
  action: string().required('required').oneOf(RULE_ACTIONS, 'required'),
  socAbove: socSchema
    .min(SOC_CONDITION_LIMITS.socAbove.min, 'outOfRange')
    .max(SOC_CONDITION_LIMITS.socAbove.max, 'outOfRange'),
  socBelow: socSchema
    .min(SOC_CONDITION_LIMITS.socBelow.min, 'outOfRange')
    .max(SOC_CONDITION_LIMITS.socBelow.max, 'outOfRange')
    .test(
      'leavesRoomAboveSocAbove',
      'impossibleSocRange',
      // Both bounds are exclusive, and the inverter reports whole percentages.
      (socBelow = Infinity, { parent }) => !(socBelow - parent.socAbove < 2),
    ),
});

/** Returns at most one issue per field. A SOC that is `NaN` is `required`. */
export function validateRule(rule: Partial<Rule>): RuleIssue[] {
  return listFieldIssues<RuleIssue>(ruleSchema, rule);
}
