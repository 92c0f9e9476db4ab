import type { EnergyTotals } from '@/types/energy';

/**
 * Returns the whole percentage of the energy kept on site that did not come
 * from the grid, or `undefined` when it is unknown. Imports count as grid energy
 * even when they pass through the battery. Unlike `1 - import / load`, this
 * stays within 0 to 100 when the battery is charged from the grid.
 */
export function getSelfPoweredPercent({
  genKwh,
  importKwh,
  exportKwh,
  chargeKwh,
  dischargeKwh,
}: EnergyTotals): number | undefined {
  if (
    genKwh === undefined ||
    importKwh === undefined ||
    exportKwh === undefined
  ) {
    return undefined;
  }
  const storedEarlierKwh =
    chargeKwh === undefined || dischargeKwh === undefined
      ? 0
      : Math.max(0, dischargeKwh - chargeKwh);
  const ownKwh = Math.max(0, genKwh + storedEarlierKwh - exportKwh);
  const suppliedKwh = ownKwh + Math.max(0, importKwh);
  return suppliedKwh > 0 ? Math.round(100 * (ownKwh / suppliedKwh)) : undefined;
}
