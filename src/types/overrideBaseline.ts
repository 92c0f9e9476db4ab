import type { ScheduleSlot } from './schedule';
import type { Timestamp } from './time';

/** The settings of Sunsynk's System Mode group that the app may change. */
export interface SystemMode {
  slots: ScheduleSlot[];
  isTimerOn: boolean;
  isSolarSellOn: boolean;
  workMode: number;
}

/** The overrides that change the System Mode group. */
export type SystemModeOverride = 'discharge' | 'export';

/** What the owner asked for: their own values, and the toggles that are off. */
export interface OwnerIntent {
  ownerValues: SystemMode;
  blockedKinds: SystemModeOverride[];
  /** Blocks that the app did not set, so `ownerValues` has nothing to restore. */
  missingKinds: SystemModeOverride[];
}

/** Values that the inverter holds or was sent, and the intent that they implement. */
export interface SystemModeState extends OwnerIntent {
  inverterValues: SystemMode;
}

export interface SystemModeWrite extends SystemModeState {
  sentAt: Timestamp;
}

export interface SystemModeHistory {
  /** The result of the last read. */
  observed: SystemModeState;
  /** Writes that no read has shown yet, oldest first. */
  pendingWrites: SystemModeWrite[];
  /** Recent writes that were shown or superseded, oldest first. */
  pastWrites: (SystemModeWrite & { wasShown: boolean })[];
}

export interface ChargeBaseline {
  /** Always above 0. */
  currentA: number;
  /** When the app last wrote the charge current. */
  sentAt: Timestamp;
  /** That write was to lift a block that a read had shown. */
  isRelease: boolean;
  /** The last read showed a current above 0. */
  wasLastOn: boolean;
}

/** What the Sunsynk client stores, before each write, to undo an override. */
export interface OverrideBaseline {
  charge?: ChargeBaseline;
  systemMode?: SystemModeHistory;
}
