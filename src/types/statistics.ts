import type { CalendarDate, CalendarMonth, Timestamp } from './time';

/** What one cloud call covers: a month of daily totals, or a date of half hours. */
export type SyncKey = CalendarMonth | CalendarDate;

/** When each key was last read from the cloud. A key never read is absent. */
export type SyncTimes = Partial<Record<SyncKey, Timestamp>>;
