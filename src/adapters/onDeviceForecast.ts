import { createConservativeForecast } from '@/domain/forecast/createForecast';
import type { ForecastSource } from '@/types/adapters';

/** Estimates from the sun's position and the plant's history, offline. */
export const onDeviceForecast: ForecastSource = {
  readForecast: async request => createConservativeForecast(request),
};
