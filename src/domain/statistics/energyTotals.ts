import type { EnergyTotals } from '@/types/energy';

export type EnergyKey = keyof EnergyTotals;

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
