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
