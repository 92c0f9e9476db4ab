import type { EnergyTotals } from './energy';
import type { CalendarDate, CalendarMonth, TimeRange, Timestamp } from './time';

export type EnergyKey = keyof EnergyTotals;

/** What one cloud call covers: a month of daily totals, or a date of half hours. */
export type SyncKey = CalendarMonth | CalendarDate;

/** When each key was last read from the cloud. A key never read is absent. */
export type SyncTimes = Partial<Record<SyncKey, Timestamp>>;

/** Both dates are inclusive. */
export interface DateSpan {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export type PeriodKind = 'day' | 'week' | 'month';

export interface Period extends DateSpan {
  kind: PeriodKind;
}

/**
 * At the last sync, a `pending` bucket had no data and had not ended, and a
 * `missing` one had ended without data. A `partial` one has some of its data.
 */
export type BucketStatus = 'complete' | 'partial' | 'missing' | 'pending';

/** An hour of a day, or a day of a week or month. */
export interface Bucket extends TimeRange {
  date: CalendarDate;
  status: BucketStatus;
  totals: EnergyTotals;
}

/** What is stored for a period. */
export interface PeriodEnergy {
  period: Period;
  buckets: Bucket[];
  totals: EnergyTotals;
  /** Absent until every part of the period that has begun was read once. */
  syncedAt?: Timestamp;
}

export interface PeriodComparison {
  /** Absent when the two periods are compared whole. */
  bucketCount?: number;
  changePercents: Partial<Record<EnergyKey, number>>;
}

export interface MonthlyStat extends EnergyTotals {
  month: CalendarMonth;
  /** The number of days that have data. */
  dayCount: number;
}
