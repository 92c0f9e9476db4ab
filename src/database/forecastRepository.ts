import type { SolarForecast } from '@/types/energy';

import { createPlantRepository } from './createRepository';

/** The latest forecast, which stands in while the source fails. */
export const forecastRepository =
  createPlantRepository<SolarForecast[]>('forecast');
