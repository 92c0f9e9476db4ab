import i18next from 'i18next';

import type { RuleDraft, RuleTextField } from '@/domain/rules/ruleDraft';
import { parseRuleField } from '@/domain/rules/ruleDraft';
import { SOC_CONDITION_LIMITS } from '@/domain/rules/validateRule';
import type { RuleIssue } from '@/types/rule';

/** Returns the message for a typed field, or undefined when it is valid. */
export function describeRuleIssue(
  field: RuleTextField,
  draft: RuleDraft,
  issues: RuleIssue[],
): string | undefined {
  const cause = issues.find(issue => issue.field === field)?.cause;
  if (!cause) {
    return undefined;
  }
  const isTime = field === 'start' || field === 'end';
  const label = isTime
    ? i18next.t(`common.timeRange.${field}`)
    : i18next.t('rules.condition.fieldName');
  const { fault } = parseRuleField(field, draft[field]);
  if (fault) {
    return i18next.t(`input.${fault}`, { field: label });
  }
  if (isTime) {
    return cause === 'emptyWindow'
      ? i18next.t('rules.issue.emptyWindow')
      : i18next.t('rules.issue.notFiveMinuteStep', { field: label });
  }
  return cause === 'impossibleSocRange'
    ? i18next.t('rules.issue.impossibleSocRange')
    : i18next.t('input.outOfRange', {
        field: label,
        ...SOC_CONDITION_LIMITS[field],
      });
}
