import { createBandLookup } from '@/domain/tariff/prices';
import type { EnergyInterval } from '@/types/energy';
import type { CostEstimate } from '@/types/report';
import type { Band } from '@/types/tariff';
import type { TimeRange } from '@/types/time';
import { HALF_HOUR_MS } from '@/utils/duration';
import { sum } from '@/utils/math';

/**
 * Prices the half hours of `range`, in whole pence so that the figures add up.
 * A half hour that lacks its load, import or export is left out of every figure.
 * Returns `undefined` when none can be priced.
 */
export function estimateCosts(
  intervals: EnergyInterval[],
  range: TimeRange,
  bands: Band[],
  timeZone: string,
): CostEstimate | undefined {
  const getBand = createBandLookup(bands, timeZone);
  const priced = intervals.flatMap(
    ({ start, loadKwh, importKwh, exportKwh }) => {
      const band = getBand(start);
      if (
        !band ||
        loadKwh === undefined ||
        importKwh === undefined ||
        exportKwh === undefined
      ) {
        return [];
      }
      return {
        importCostP: importKwh * band.importP,
        exportIncomeP: exportKwh * band.exportP,
        gridOnlyCostP: loadKwh * band.importP,
      };
    },
  );
  if (priced.length === 0) {
    return undefined;
  }
  const sumPence = (key: keyof (typeof priced)[number]): number =>
    Math.round(sum(priced.map(halfHour => halfHour[key])));
  const importCostP = sumPence('importCostP');
  const exportIncomeP = sumPence('exportIncomeP');
  const gridOnlyCostP = sumPence('gridOnlyCostP');
  const netCostP = importCostP - exportIncomeP;
  const halfHourCount = Math.floor((range.end - range.start) / HALF_HOUR_MS);
  return {
    importCostP,
    exportIncomeP,
    netCostP,
    gridOnlyCostP,
    savingP: gridOnlyCostP - netCostP,
    coveragePercent: Math.min(
      100,
      Math.round((100 * priced.length) / halfHourCount),
    ),
  };
}
