import type { CalendarDate, Timestamp } from './time';

/** An absent value is unknown, not zero. */
export interface EnergyTotals {
  genKwh?: number;
  loadKwh?: number;
  importKwh?: number;
  exportKwh?: number;
  chargeKwh?: number;
  dischargeKwh?: number;
}

export interface DailyStat extends EnergyTotals {
  date: CalendarDate;
}

/** The half hour that begins at `start`. */
export interface EnergyInterval extends EnergyTotals {
  start: Timestamp;
}

export interface SolarForecast {
  /** The start of the hour. */
  hour: Timestamp;
  radiationWm2: number;
  predictedKwh: number;
}
