import { getPosition } from 'suncalc';

import type { PlantLocation } from '@/types/plant';
import type { Timestamp } from '@/types/time';

const RADIANS_PER_DEGREE = Math.PI / 180;
const HAURWITZ_SCALE_WM2 = 1098;
const HAURWITZ_EXTINCTION = 0.059;
const RATED_RADIATION_WM2 = 1000;
const PERFORMANCE_RATIO = 0.8;

/** Returns horizontal radiation in W/m² from the Haurwitz clear-sky model. */
export function getClearSkyRadiation(
  at: Timestamp,
  { lat, lon }: Pick<PlantLocation, 'lat' | 'lon'>,
): number {
  const altitudeDegrees = getPosition(new Date(at), lat, lon).altitude;
  const cosZenith = Math.sin(altitudeDegrees * RADIANS_PER_DEGREE);
  if (cosZenith <= 0) {
    return 0;
  }
  return (
    HAURWITZ_SCALE_WM2 * cosZenith * Math.exp(-HAURWITZ_EXTINCTION / cosZenith)
  );
}

/** Returns the generation of one hour at `radiationWm2`. */
export function getPredictedKwh(
  radiationWm2: number,
  arrayKwp: number,
): number {
  return (radiationWm2 / RATED_RADIATION_WM2) * arrayKwp * PERFORMANCE_RATIO;
}
