import type { PlanWindow } from '@/types/plan';
import type { ScheduleSlot } from '@/types/schedule';
import type { DispatchSlot } from '@/types/tariff';
import type { TimeRange } from '@/types/time';
import type { ClockMinute } from '@/utils/clockMinute';

import type { RuleWindow } from '../rules/ruleWindow';

export type SlotSetting = Omit<ScheduleSlot, 'index' | 'start'>;

/** What the table tells the battery to do, and why. */
export interface Directive extends Pick<
  PlanWindow,
  'action' | 'reason' | 'ruleId'
> {
  setting: SlotSetting;
}

/** Repeats every day on the plant's clock, and may cross midnight. */
export interface DailyRange {
  startMinute: number;
  durationMinutes: number;
}

export interface DailyWindow extends DailyRange {
  directive: Directive;
}

/** One dated occurrence. `end` is exclusive. */
export interface ClockRange {
  start: ClockMinute;
  end: ClockMinute;
}

export interface BumpWindow extends ClockRange {
  source: DispatchSlot['source'];
  importP: number;
}

/** The sources of a table, lowest priority first. */
export interface Layers {
  base: Directive;
  /** The planner's or the owner's. They do not overlap. */
  windows: DailyWindow[];
  bumps: BumpWindow[];
  rules: RuleWindow[];
}

/** What the battery simulation needs to know about one step. */
export interface Conditions {
  durationHours: number;
  loadKwh: number;
  solarKwh: number;
  importP: number;
  exportP: number;
}

/** Lies within one half hour, 0 to 47, of the plant's clock. */
export interface Period extends TimeRange, Conditions {
  halfHour: number;
}
