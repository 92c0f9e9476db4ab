import type { Rule, RuleAction } from '@/types/rule';
import type { ParsedInput } from '@/utils/parseInput';
import { parseClockTime, parsePercent } from '@/utils/parseInput';

export type RuleTextField = 'start' | 'end' | 'socAbove' | 'socBelow';

/** A rule as the owner typed it. An empty SOC is no condition. */
export interface RuleDraft extends Record<RuleTextField, string> {
  days: number[];
  action: RuleAction;
  blocksSolar: boolean;
}

export function toRuleDraft(rule: Rule): RuleDraft {
  return {
    days: rule.days,
    start: rule.start,
    end: rule.end,
    action: rule.action,
    socAbove: String(rule.socAbove ?? ''),
    socBelow: String(rule.socBelow ?? ''),
    blocksSolar: rule.blocksSolar ?? false,
  };
}

export function parseRuleField(
  field: RuleTextField,
  text: string,
): ParsedInput<string | number> {
  return field === 'start' || field === 'end'
    ? parseClockTime(text)
    : parsePercent(text);
}

function parseSoc(text: string): number | undefined {
  return text.trim() === '' ? undefined : (parsePercent(text).value ?? NaN);
}

/** Text that cannot be read gives a value that `validateRule` refuses. */
export function applyRuleDraft(rule: Rule, draft: RuleDraft): Rule {
  return {
    ...rule,
    days: draft.days,
    start: parseClockTime(draft.start).value ?? '',
    end: parseClockTime(draft.end).value ?? '',
    action: draft.action,
    socAbove: parseSoc(draft.socAbove),
    socBelow: parseSoc(draft.socBelow),
    blocksSolar: draft.action === 'blockExport' && draft.blocksSolar,
  };
}
