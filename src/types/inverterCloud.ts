import type { CloudSession, Credentials, Tokens } from './account';
import type { ControlState, OverrideChange, ScheduleChange } from './control';
import type { DailyStat, EnergyInterval } from './energy';
import type { Plant, PlantProfile } from './plant';
import type { InverterSnapshot } from './reading';
import type { CalendarDate, CalendarMonth } from './time';

/** A plant with at least one inverter, and its profile. */
export interface PlantTarget {
  plant: Plant;
  profile: PlantProfile;
}

/**
 * The inverter vendor's cloud. Every method rejects with an `AppError`.
 * Timeouts, token refresh and write confirmation are in `operations/`.
 */
export interface InverterCloud {
  /** How long after a write a read may still return the previous values. */
  confirmationTimeoutMs: number;
  signIn(credentials: Credentials, signal: AbortSignal): Promise<Tokens>;
  refreshTokens(session: CloudSession, refreshToken: string): Promise<Tokens>;
  listPlants(session: CloudSession): Promise<Plant[]>;
  readProfile(session: CloudSession, plant: Plant): Promise<PlantProfile>;
  readInverters(
    session: CloudSession,
    target: PlantTarget,
  ): Promise<InverterSnapshot[]>;
  /** Reads the schedule and the overrides, which share one settings object. */
  readControls(
    session: CloudSession,
    target: PlantTarget,
  ): Promise<ControlState>;
  /** Resolves when the write is queued. Active overrides stay in force. */
  writeSchedule(
    session: CloudSession,
    target: PlantTarget,
    change: ScheduleChange,
  ): Promise<void>;
  /** Resolves when the write is queued. Turning on only restores. */
  writeOverride(
    session: CloudSession,
    target: PlantTarget,
    change: OverrideChange,
  ): Promise<void>;
  /** Days without data are omitted. */
  readDailyStats(
    session: CloudSession,
    plant: Plant,
    month: CalendarMonth,
  ): Promise<DailyStat[]>;
  /** Half hours without data are omitted. */
  readEnergyIntervals(
    session: CloudSession,
    plant: Plant,
    date: CalendarDate,
  ): Promise<EnergyInterval[]>;
}
