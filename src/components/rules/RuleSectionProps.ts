import type { RuleDraft } from '@/domain/rules/ruleDraft';
import type { Rule, RuleIssue } from '@/types/rule';

export interface RuleSectionProps {
  draft: RuleDraft;
  /** `draft` as parsed. It is valid when `issues` is empty. */
  rule: Rule;
  issues: RuleIssue[];
  onChange: (changes: Partial<RuleDraft>) => void;
}
