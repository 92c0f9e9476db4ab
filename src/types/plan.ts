import type { Overrides } from './control';
import type { EnergyInterval, SolarForecast } from './energy';
import type { Rule } from './rule';
import type { ScheduleLimits, ScheduleSlot } from './schedule';
import type { Band, DispatchSlot } from './tariff';
import type { TimeRange, Timestamp } from './time';

export interface PlannerSettings {
  isSolarAware: boolean;
  isSellEnabled: boolean;
  targetSoc: number;
}

export interface PlannerBattery {
  capacityKwh: number;
  /** Grid charge power of the whole plant. */
  chargePowerW: number;
  /** Rated AC power of the whole plant. */
  dischargePowerW: number;
  soc: number;
}

export interface PlanInput {
  now: Timestamp;
  timeZone: string;
  battery: PlannerBattery;
  limits: ScheduleLimits;
  settings: PlannerSettings;
  overrides: Overrides;
  /** Empty without a tariff: the rules then apply on top of `ownerSlots`. */
  bands: Band[];
  ownerSlots: ScheduleSlot[];
  dispatchSlots: DispatchSlot[];
  rules: Rule[];
  /** Recent half hours, oldest first. May be empty. */
  history: EnergyInterval[];
  forecast: SolarForecast[];
}

export type PlanAction = 'charge' | 'sell' | 'hold' | 'selfUse';

export type PlanReason =
  | 'cheapBand'
  | 'solarTopUp'
  | 'solarCoversCharge'
  | 'peakExport'
  | 'sellBeforeCheap'
  | 'holdForDearerBand'
  | 'bumpSlot'
  | 'rule'
  | 'ownerSchedule'
  | 'selfUse';

/** A period in which the battery does one thing for one reason. */
export interface PlanWindow extends TimeRange {
  action: PlanAction;
  reason: PlanReason;
  targetSoc: number;
  ruleId?: string;
  /** The export price for `sell`, else the import price. Absent if it varies. */
  priceP?: number;
  /** Cost of the energy bought for `charge`; negative income for `sell`. */
  costP?: number;
  /** The toggle that prevents this action while it is off. */
  blockedBy?: keyof Overrides;
}

/** One half hour of the battery simulation. */
export interface PlanPoint {
  start: Timestamp;
  /** The SOC at `start`. */
  soc: number;
  action: PlanAction;
  importP?: number;
  exportP?: number;
}

export type ExpiryCause =
  'bumpSlot' | 'rule' | 'solarExportBlock' | 'clockChange';

/** The planner's output. */
export interface PlanProposal {
  createdAt: Timestamp;
  slots: ScheduleSlot[];
  /** The next 24 hours, in order and without gaps. */
  windows: PlanWindow[];
  /** Windows that did not fit in six slots. */
  droppedWindows: PlanWindow[];
  projection: PlanPoint[];
  /** Over 24 hours, against the same battery with no schedule. */
  savingP?: number;
  solarKwh: number;
  /** The first instant at which the repeating table would be wrong. */
  validUntil?: Timestamp;
  expiryCause?: ExpiryCause;
  /** True while a rule asks for solar export to be off. */
  blocksSolarExport: boolean;
}

export interface Plan extends PlanProposal {
  status: 'draft' | 'applied' | 'failed';
  appliedAt?: Timestamp;
}
