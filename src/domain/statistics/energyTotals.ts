import type { EnergyTotals } from '@/types/energy';
import type { EnergyKey } from '@/types/statistics';
import { sum } from '@/utils/math';

export function createEnergyTotals(
  getValue: (key: EnergyKey) => number | undefined,
): EnergyTotals {
  return {
    genKwh: getValue('genKwh'),
    loadKwh: getValue('loadKwh'),
    importKwh: getValue('importKwh'),
    exportKwh: getValue('exportKwh'),
    chargeKwh: getValue('chargeKwh'),
    dischargeKwh: getValue('dischargeKwh'),
  };
}

/** A total is unknown only when every one of its parts is. */
export function sumEnergyTotals(parts: EnergyTotals[]): EnergyTotals {
  return createEnergyTotals(key => {
    const values = parts.flatMap(part => part[key] ?? []);
    return values.length > 0 ? sum(values) : undefined;
  });
}

export function hasEnergyData(totals: EnergyTotals): boolean {
  return Object.values(totals).some(value => value !== undefined);
}
