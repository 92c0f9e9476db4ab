import type { CalendarDate, ClockTime, TimeRange } from './time';

/** `utc` bands keep to GMT, so they fall an hour later in British summer. */
export type TimeBasis = 'local' | 'utc';

/** May cross midnight. Equal `start` and `end` cover the whole day. */
export interface Band {
  start: ClockTime;
  end: ClockTime;
  importP: number;
  exportP: number;
  timeBasis: TimeBasis;
}

export type BandTimes = Pick<Band, 'start' | 'end'>;

/** A supplier's API key is in secure storage, not in this record. */
export interface Tariff {
  id: string;
  kind: 'supplier' | 'custom';
  supplierCode?: string;
  regionCode?: string;
  accountNumber?: string;
  bands: Band[];
}

/** An extra cheap slot that the supplier announced or the owner added. */
export interface DispatchSlot extends TimeRange {
  id: string;
  /** `bump` comes from the supplier, and `scheduled` from the owner. */
  source: 'scheduled' | 'bump';
  importP: number;
}

/** A named supplier tariff that the feed offers. */
export interface SupplierTariff {
  code: string;
  supplierName: string;
  name: string;
  priceDate: CalendarDate;
  isRegional: boolean;
  /** True when extra cheap slots need the owner's supplier account. */
  needsAccount: boolean;
}

export interface TariffRegion {
  code: string;
  name: string;
}

export interface SupplierAccount {
  supplierCode: string;
  apiKey: string;
  accountNumber: string;
}

export interface HalfHourPrice {
  start: ClockTime;
  importP: number;
  exportP: number;
}

export interface BandFieldIssue {
  cause: 'required' | 'notHalfHour' | 'outOfRange';
  bandIndex: number;
  field: 'start' | 'end' | 'importP' | 'exportP';
}

/** Equal `start` and `end` cover the whole day. */
export interface BandCoverageIssue {
  cause: 'gap' | 'overlap';
  /** The bands that overlap, or those on either side of the gap. */
  bandIndices: number[];
  start: ClockTime;
  end: ClockTime;
}

export type BandIssue =
  | BandFieldIssue
  | BandCoverageIssue
  | { cause: 'noBands' | 'tooManyBands' | 'mixedTimeBasis' };
