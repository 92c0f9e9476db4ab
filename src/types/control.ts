import type { ScheduleLimits, ScheduleSlot } from './schedule';
import type { Timestamp } from './time';

export type OverrideKind = 'charge' | 'discharge' | 'export';

/** On means allowed. */
export interface Overrides {
  chargeOn: boolean;
  dischargeOn: boolean;
  exportOn: boolean;
}

export type WorkMode =
  'sellingFirst' | 'zeroExportToLoad' | 'limitedToHome' | 'unknown';

/** The inverter settings that decide whether it follows its table. */
export interface InverterMode {
  workMode: WorkMode;
  isTimerOn: boolean;
  isGridChargeEnabled: boolean;
  isBatterySocControlled: boolean;
}

/** `unsupported` is a model that has no time-of-use table. */
export type ControlAccess = 'write' | 'viewOnly' | 'unsupported';

/** What turning Charge and Export on restores. Absent while on or unknown. */
export interface RestoreValues {
  chargeCurrentA?: number;
  workMode?: WorkMode;
}

/** Everything that one read of the master inverter's settings yields. */
export interface ControlState {
  access: ControlAccess;
  /** The table as the owner set it, without the effect of the overrides. */
  slots: ScheduleSlot[];
  overrides: Overrides;
  /** Overrides that are off and have no stored values to restore. */
  missingBaselines: OverrideKind[];
  restoreValues: RestoreValues;
  limits: ScheduleLimits;
  mode: InverterMode;
}

/** The owner's answer when an override has no stored values to restore. */
export interface BaselineConsent {
  /** Required for `charge`. */
  chargeCurrentA?: number;
}

export interface OverrideChange {
  kind: OverrideKind;
  isOn: boolean;
  consent?: BaselineConsent;
  /** The owner agreed to turn the inverter's timer on. */
  enableTimer?: boolean;
}

export interface ScheduleChange {
  slots: ScheduleSlot[];
  /** The owner agreed to turn the inverter's timer on. */
  enableTimer?: boolean;
}

/** Who asked for a write. */
export type WriteSource = 'owner' | 'automation' | 'rule';

/** Why a write was made, as the activity log shows it. */
export type WriteReason =
  | 'ownerEdit'
  | 'restore'
  | 'automationOn'
  | 'dailyPlan'
  | 'ratesChanged'
  | 'bumpSlotsChanged'
  | 'rulesChanged'
  | 'settingsChanged'
  | 'planExpiring'
  | 'retry'
  | 'ruleWindow';

export type WriteRequest = { source: WriteSource; reason: WriteReason } & (
  | { type: 'schedule'; change: ScheduleChange }
  | { type: 'override'; change: OverrideChange }
);

/** A write that was sent and has not yet appeared in a read. */
export type PendingWrite = WriteRequest & { id: string; sentAt: Timestamp };

export type WriteOutcome = 'sent' | 'confirmed' | 'unconfirmed' | 'refused';

export type ActivityEntry = PendingWrite & {
  outcome: WriteOutcome;
  /** True when it was sent while an earlier write was unconfirmed. */
  isOverlapping?: boolean;
};

/** Why and since when an override is off. */
export interface OverrideBlock {
  /** `external`: the app found it off, so `since` is the first sighting. */
  source: 'owner' | 'rule' | 'external';
  since: Timestamp;
}

export type OverrideBlocks = Partial<Record<OverrideKind, OverrideBlock>>;

/** The last table that the app wrote and then read back. */
export interface ConfirmedSchedule {
  slots: ScheduleSlot[];
  source: WriteSource;
  confirmedAt: Timestamp;
}

/** The app's stored view of a plant's controls. */
export interface PlantControls {
  state: ControlState;
  updatedAt: Timestamp;
  blocks: OverrideBlocks;
  /** Oldest first. */
  pendingWrites: PendingWrite[];
  confirmedSchedule?: ConfirmedSchedule;
  /** True after the cloud refused a write for lack of permission. */
  isWriteDenied: boolean;
}
