import type { ClockTime } from './time';

export type RuleAction =
  'forceCharge' | 'blockDischarge' | 'blockExport' | 'allowExport';

export interface Rule {
  id: string;
  /** A lower number outranks a higher one. */
  order: number;
  /** ISO weekdays, 1 for Monday. A window belongs to the day of its start. */
  days: number[];
  start: ClockTime;
  end: ClockTime;
  action: RuleAction;
  socAbove?: number;
  socBelow?: number;
  /** With `blockExport`: also turn solar export off at each check. */
  blocksSolar?: boolean;
  enabled: boolean;
}

export interface RuleIssue {
  field: 'days' | 'start' | 'end' | 'action' | 'socAbove' | 'socBelow';
  cause:
    | 'required'
    | 'noDays'
    | 'notFiveMinuteStep'
    | 'emptyWindow'
    | 'outOfRange'
    | 'impossibleSocRange';
}

/** Why a rule works only while the phone runs its checks. */
export type PhoneDependency = 'specificDays' | 'socCondition' | 'blocksSolar';

export interface RuleOverride {
  /** The highest rule that overrides this one. */
  byRuleId: string;
  extent: 'whole' | 'partial';
}
