import type { PlantStatus } from './plant';
import type { Timestamp } from './time';

export interface PowerFlow {
  pvW: number;
  /** Positive while charging. */
  batteryW: number;
  /** Positive while importing. */
  gridW: number;
  loadW: number;
  /** From 0 to 100. */
  soc: number;
}

/**
 * One inverter's share of the plant. A shared battery and the site's grid
 * meter are reported by one inverter only, so that the watts can be summed.
 */
export interface InverterReading extends PowerFlow {
  at: Timestamp;
  /** The weight of `soc` in the plant's SOC: 0 without a battery of its own. */
  batteryKwh: number;
}

export interface InverterSnapshot {
  serial: string;
  name: string;
  status: PlantStatus;
  /** Absent when the inverter reported no values. */
  reading?: InverterReading;
}

export interface LiveReading extends PowerFlow {
  plantId: string;
  at: Timestamp;
  /** True when at least one inverter reported no values. */
  isPartial: boolean;
}

/** The result of one poll of a plant. */
export interface PlantSnapshot {
  status: PlantStatus;
  fetchedAt: Timestamp;
  inverters: InverterSnapshot[];
  /** The latest combined reading. Absent until an inverter reports values. */
  reading?: LiveReading;
}
