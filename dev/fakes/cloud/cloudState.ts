import type { ControlAccess } from '@/types/control';
import type { InverterCloud } from '@/types/inverterCloud';
import type { CalendarDate, Timestamp } from '@/types/time';
import type { ErrorCode } from '@/utils/AppError';

import type { FakeStore } from '../createFakeStore';
import type { FakePlant } from './plants';
import { createDefaultPlants } from './plants';

export type CloudMethod = Exclude<keyof InverterCloud, 'confirmationTimeoutMs'>;

/**
 * An error code is thrown at once; `unreachable` is a captive portal, and
 * `unauthorized` exempts the sign-in and the refresh. `hang` answers only when
 * the fault is cleared, so the app's own timeout applies.
 */
export type ConnectionFault = ErrorCode | 'hang' | 'none';

/**
 * `differs` drops a table's grid-charge flags, `halfHoursOnly` ignores its
 * other start times, and `lost` acknowledges a write that changes nothing.
 */
export type WriteFault =
  'none' | 'refused' | 'differs' | 'halfHoursOnly' | 'lost';

/** `deniedOnWrite` reports write access and then refuses each write. */
export type FakeAccess = ControlAccess | 'deniedOnWrite';

export interface QueuedWrite {
  plantId: string;
  patch: Partial<FakePlant>;
  appliesAt: Timestamp;
}

export interface FakeCloudState {
  plants: FakePlant[];
  access: FakeAccess;
  connectionFault: ConnectionFault;
  /** Limits `connectionFault` to these methods. `null` is every method. */
  faultyMethods: CloudMethod[] | null;
  writeFault: WriteFault;
  /** The time on the fake clock until a write appears in reads. */
  writeDelayMs: number;
  confirmationTimeoutMs: number;
  /** The real time that each call takes. */
  latencyMs: number;
  /** How old each reading is when it arrives. */
  readingAgeMs: number;
  /** 0 leaves only today. */
  historyMonthCount: number;
  /** Days without history, besides the few that recur every year. */
  missingDates: CalendarDate[];
  callCounts: Partial<Record<CloudMethod, number>>;
  queuedWrites: QueuedWrite[];
  accessTokenVersion: number;
  refreshTokenVersion: number;
}

export type CloudStore = FakeStore<FakeCloudState>;

export function createInitialCloudState(): FakeCloudState {
  return {
    plants: createDefaultPlants(),
    access: 'write',
    connectionFault: 'none',
    faultyMethods: null,
    writeFault: 'none',
    writeDelayMs: 0,
    confirmationTimeoutMs: 0,
    latencyMs: 0,
    readingAgeMs: 0,
    historyMonthCount: 14,
    missingDates: [],
    callCounts: {},
    queuedWrites: [],
    accessTokenVersion: 1,
    refreshTokenVersion: 1,
  };
}

/** Slow enough to show each waiting state, and quick enough to demonstrate. */
export const REALISTIC_TIMING = {
  latencyMs: 200,
  writeDelayMs: 0,
  confirmationTimeoutMs: 4500,
};
