import type { SolarForecast } from '@/types/energy';

import { createPlantRepository } from './createRepository';

/** The latest forecast, which is the fallback while the source fails. */
export const forecastRepository =
  createPlantRepository<SolarForecast[]>('forecast');
