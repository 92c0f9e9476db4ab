import type { ErrorCode } from '@/utils/AppError';

import type { Overrides, PlantControls } from './control';
import type { ExpiryCause, Plan, PlannerSettings } from './plan';
import type { Plant, PlantDetails, PlantProfile } from './plant';
import type { PlantSnapshot } from './reading';
import type { Rule } from './rule';
import type { ScheduleLimits, ScheduleSlot } from './schedule';
import type { Band, DispatchSlot, Tariff } from './tariff';
import type { Timestamp } from './time';

export interface AutomationSettings {
  /** The master switch. */
  isEnabled: boolean;
  isClockConfirmed: boolean;
  /** The owner's choices. The other settings follow the tariff's defaults. */
  choices: Partial<PlannerSettings>;
}

/** The owner's table, stored before automation first replaces it. */
export interface ManualSchedule {
  slots: ScheduleSlot[];
  savedAt: Timestamp;
}

/** Who replaced automation's table. */
export type PauseCause = 'owner' | 'external';

export interface PlanExpiry {
  at: Timestamp;
  cause: ExpiryCause;
}

/** Automation's claim on the inverter's table. */
export interface Ownership {
  /** Absent until automation takes the table over after being turned on. */
  since?: Timestamp;
  /** The table that automation last found acceptable, and those sent since. */
  tables: ScheduleSlot[][];
  pauseCause?: PauseCause;
  /** When the table that automation left on the inverter becomes wrong. */
  expiry?: PlanExpiry;
}

/** The inputs whose change makes a new plan due at once. */
export interface PlanBasis {
  /** False for a preview. */
  isActive: boolean;
  bands: Band[];
  dispatchSlots: DispatchSlot[];
  rules: Rule[];
  /** The rules whose SOC condition, if the phone evaluates one, is met. */
  metRuleIds: string[];
  configuration: {
    settings: PlannerSettings;
    overrides: Overrides;
    limits: ScheduleLimits;
    details: PlantDetails;
  };
}

export type FailureCode = ErrorCode | 'unexpected';

export type SourceFailure =
  'supplierRejected' | 'supplierUnreachable' | 'forecastUnavailable';

export interface WriteFailure {
  code: FailureCode;
  at: Timestamp;
  /** Consecutive failed attempts. */
  count: number;
}

export interface AutomationState {
  plan?: Plan;
  basis?: PlanBasis;
  /** When a plan last changed the inverter's table. */
  appliedAt?: Timestamp;
  /** When the inverter was last compared with the plan. */
  checkedAt?: Timestamp;
  /** Why the latest check ended early. */
  checkFailure?: FailureCode;
  writeFailure?: WriteFailure;
  sourceFailures: SourceFailure[];
  /** True when `sourceFailures` left the previous plan in place. */
  isPlanKept: boolean;
}

/** The supplier's rates as last read, which the owner's bands may differ from. */
export interface SupplierRates {
  supplierCode: string;
  accountNumber: string;
  bands: Band[];
}

/** Everything stored that bears on one plant's automation. */
export interface AutomationRecords {
  plant: Plant;
  settings: AutomationSettings;
  state: AutomationState;
  ownership: Ownership;
  details: PlantDetails;
  rules: Rule[];
  dispatchSlots: DispatchSlot[];
  tariff?: Tariff;
  profile?: PlantProfile;
  snapshot?: PlantSnapshot;
  controls?: PlantControls;
  manualSchedule?: ManualSchedule;
}

/** Why no plan can be made. */
export type PlanningBlocker =
  'unsupported' | 'independent' | 'detailsMissing' | 'noReading';

/** An inverter setting under which it would not follow a plan. */
export type Precondition =
  | 'sellingFirst'
  | 'unknownWorkMode'
  | 'timerOff'
  | 'gridChargeOff'
  | 'voltageControlled';

export type WriteBlocker = Precondition | 'viewOnly';
