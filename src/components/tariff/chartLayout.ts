import type { HalfHourPrice } from '@/types/tariff';
import { toMinuteOfDay } from '@/utils/clockTime';
import { toHalfHourIndex } from '@/utils/halfHours';

export const PRICE_FIELDS = ['importP', 'exportP'] as const;

export type PriceField = (typeof PRICE_FIELDS)[number];

/** Consecutive half hours at one price. */
export interface PriceRun {
  startIndex: number;
  halfHourCount: number;
  priceP: number;
}

/** One row of bars. Both rows of a chart share a scale. */
export interface PriceSeries {
  runs: PriceRun[];
  baselineY: number;
  pointsPerPenny: number;
}

/** The space above each row, for its price labels. */
const LABEL_HEIGHT = 22;

export function listPriceRuns(
  prices: HalfHourPrice[],
  field: PriceField,
): PriceRun[] {
  const runs: PriceRun[] = [];
  for (const price of prices) {
    const startIndex = toHalfHourIndex(toMinuteOfDay(price.start));
    const run = runs.at(-1);
    if (
      run?.priceP === price[field] &&
      run.startIndex + run.halfHourCount === startIndex
    ) {
      run.halfHourCount += 1;
    } else {
      runs.push({ startIndex, halfHourCount: 1, priceP: price[field] });
    }
  }
  return runs;
}

function getExtent(runs: PriceRun[]): { maxP: number; spanP: number } {
  const pricesP = runs.map(run => run.priceP);
  const maxP = Math.max(0, ...pricesP);
  return { maxP, spanP: maxP - Math.min(0, ...pricesP) };
}

/** Stacks the import row above the export row, in `height` points. */
export function layOutPrices(
  prices: HalfHourPrice[],
  height: number,
): Record<PriceField, PriceSeries> {
  const importRuns = listPriceRuns(prices, 'importP');
  const exportRuns = listPriceRuns(prices, 'exportP');
  const importExtent = getExtent(importRuns);
  const exportExtent = getExtent(exportRuns);
  const pointsPerPenny =
    (height - 2 * LABEL_HEIGHT) /
    (importExtent.spanP + exportExtent.spanP || 1);
  const exportTopY = height - exportExtent.spanP * pointsPerPenny;
  const importBottomY = exportTopY - LABEL_HEIGHT;
  return {
    importP: {
      runs: importRuns,
      baselineY:
        importBottomY -
        (importExtent.spanP - importExtent.maxP) * pointsPerPenny,
      pointsPerPenny,
    },
    exportP: {
      runs: exportRuns,
      baselineY: exportTopY + exportExtent.maxP * pointsPerPenny,
      pointsPerPenny,
    },
  };
}
