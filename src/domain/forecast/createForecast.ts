import type { ForecastRequest } from '@/types/adapters';
import type { SolarForecast } from '@/types/energy';
import type { PlantLocation } from '@/types/plant';
import type { TimeRange } from '@/types/time';
import { HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';

import { getClearSkyRadiation, getPredictedKwh } from './clearSky';
import { getClearSkyIndex } from './getClearSkyIndex';

/** Buying too little costs more than buying too much, so estimates run low. */
const CONSERVATIVE_FACTOR = 2 / 3;

/** Returns each UTC hour that overlaps `range`, at a fraction of clear sky. */
export function createForecast(
  location: PlantLocation,
  range: TimeRange,
  clearSkyIndex: number,
): SolarForecast[] {
  const forecast: SolarForecast[] = [];
  const firstHour = Math.floor(range.start / HOUR_MS) * HOUR_MS;
  for (let hour = firstHour; hour < range.end; hour += HOUR_MS) {
    const radiationWm2 =
      clearSkyIndex * getClearSkyRadiation(hour + HALF_HOUR_MS, location);
    const predictedKwh = getPredictedKwh(radiationWm2, location.arrayKwp);
    forecast.push({ hour, radiationWm2, predictedKwh });
  }
  return forecast;
}

export function createConservativeForecast({
  location,
  range,
  history,
}: ForecastRequest): SolarForecast[] {
  const clearSkyIndex = getClearSkyIndex(history, location);
  return createForecast(location, range, CONSERVATIVE_FACTOR * clearSkyIndex);
}
