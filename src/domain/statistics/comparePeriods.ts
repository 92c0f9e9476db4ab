import type { EnergyTotals } from '@/types/energy';
import type {
  Bucket,
  PeriodComparison,
  PeriodEnergy,
} from '@/types/statistics';

import { createEnergyTotals, sumEnergyTotals } from './energyTotals';

/** No percentage change is computed from a smaller previous value. */
const MIN_BASE_KWH = 0.1;

function isComplete(bucket: Bucket | undefined): boolean {
  return bucket?.status === 'complete';
}

function getChangePercents(
  current: EnergyTotals,
  previous: EnergyTotals,
): PeriodComparison['changePercents'] {
  return createEnergyTotals(key => {
    const currentKwh = current[key];
    const previousKwh = previous[key] ?? 0;
    return currentKwh === undefined || previousKwh < MIN_BASE_KWH
      ? undefined
      : Math.round((100 * currentKwh) / previousKwh) - 100;
  });
}

function sumSharedBuckets(
  buckets: Bucket[],
  otherBuckets: Bucket[],
): { totals: EnergyTotals; bucketCount: number } {
  const shared = buckets.filter(
    (bucket, index) => isComplete(bucket) && isComplete(otherBuckets[index]),
  );
  return {
    totals: sumEnergyTotals(shared.map(bucket => bucket.totals)),
    bucketCount: shared.length,
  };
}

/**
 * Compares two complete periods whole. When either is unfinished or has a gap,
 * compares only the hours or days that are complete in both.
 */
export function comparePeriods(
  current: PeriodEnergy,
  previous: PeriodEnergy,
): PeriodComparison | undefined {
  if ([...current.buckets, ...previous.buckets].every(isComplete)) {
    return {
      changePercents: getChangePercents(current.totals, previous.totals),
    };
  }
  const { totals, bucketCount } = sumSharedBuckets(
    current.buckets,
    previous.buckets,
  );
  const previousTotals = sumSharedBuckets(
    previous.buckets,
    current.buckets,
  ).totals;
  return bucketCount > 0
    ? { bucketCount, changePercents: getChangePercents(totals, previousTotals) }
    : undefined;
}
