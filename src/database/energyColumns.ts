import { createEnergyTotals } from '@/domain/statistics/energyTotals';
import type { EnergyTotals } from '@/types/energy';

/** The energy columns that `daily_stats` and `energy_intervals` share. */
export type EnergyRow = Record<keyof EnergyTotals, number | null>;

export const ENERGY_COLUMNS = `gen_kwh AS genKwh, load_kwh AS loadKwh,
  import_kwh AS importKwh, export_kwh AS exportKwh,
  charge_kwh AS chargeKwh, discharge_kwh AS dischargeKwh`;

/** Selects the same columns, in table order, from a row of `json_each`. */
export const ENERGY_JSON_VALUES = `value ->> 'genKwh', value ->> 'loadKwh',
  value ->> 'importKwh', value ->> 'exportKwh',
  value ->> 'chargeKwh', value ->> 'dischargeKwh'`;

export function toEnergyTotals(row: EnergyRow): EnergyTotals {
  return createEnergyTotals(key => row[key] ?? undefined);
}
