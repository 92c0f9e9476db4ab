import type { EnergyInterval } from '@/types/energy';
import type { PlantLocation } from '@/types/plant';
import type { Timestamp } from '@/types/time';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';
import { sum } from '@/utils/math';

import { getClearSkyRadiation, getPredictedKwh } from './clearSky';

/** The days of history that the forecast and the load profile use. */
export const HISTORY_DAY_COUNT = 28;

const DEFAULT_INDEX = 0.63;
const LAST_DAY_WEIGHT = 1 / 3;
/** Fewer daylight half hours than this give no usable ratio. */
const MIN_SAMPLE_COUNT = 8;

interface DaylightSample {
  start: Timestamp;
  genKwh: number;
  clearSkyKwh: number;
}

function listDaylightSamples(
  history: EnergyInterval[],
  location: PlantLocation,
): DaylightSample[] {
  return history.flatMap(({ start, genKwh }) => {
    const radiationWm2 = getClearSkyRadiation(
      start + HALF_HOUR_MS / 2,
      location,
    );
    const clearSkyKwh =
      getPredictedKwh(radiationWm2, location.arrayKwp) *
      (HALF_HOUR_MS / HOUR_MS);
    return genKwh !== undefined && clearSkyKwh > 0
      ? [{ start, genKwh, clearSkyKwh }]
      : [];
  });
}

function getGenerationRatio(samples: DaylightSample[]): number | undefined {
  if (samples.length < MIN_SAMPLE_COUNT) {
    return undefined;
  }
  return (
    sum(samples.map(sample => sample.genKwh)) /
    sum(samples.map(sample => sample.clearSkyKwh))
  );
}

/**
 * Returns measured over clear-sky generation: one third that of the last 24
 * hours of `history`, two thirds that of its last 28 days. A tilted array can
 * exceed 1 in winter.
 */
export function getClearSkyIndex(
  history: EnergyInterval[],
  location: PlantLocation,
): number {
  const lastStart = history.at(-1)?.start ?? 0;
  const samples = listDaylightSamples(history, location);
  const getRecentRatio = (dayCount: number): number | undefined =>
    getGenerationRatio(
      samples.filter(({ start }) => start > lastStart - dayCount * DAY_MS),
    );
  const longTermIndex = getRecentRatio(HISTORY_DAY_COUNT) ?? DEFAULT_INDEX;
  const lastDayIndex = getRecentRatio(1) ?? longTermIndex;
  return LAST_DAY_WEIGHT * lastDayIndex + (1 - LAST_DAY_WEIGHT) * longTermIndex;
}
