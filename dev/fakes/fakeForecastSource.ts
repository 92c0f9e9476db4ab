import { createForecast } from '@/domain/forecast/createForecast';
import type { ForecastSource } from '@/types/adapters';
import type { SolarForecast } from '@/types/energy';
import { AppError } from '@/utils/AppError';

import { getWeatherIndex } from './cloud/household';
import type { FakeStore } from './createFakeStore';
import { createFakeStore } from './createFakeStore';

interface FakeForecastState {
  /** The share of clear-sky radiation. `null` predicts the simulated weather. */
  clearSkyIndex: number | null;
  /** When set, it is returned as it is. */
  forecast: SolarForecast[] | null;
  isFailing: boolean;
}

export type FakeForecastSource = ForecastSource & FakeStore<FakeForecastState>;

export function createFakeForecastSource(): FakeForecastSource {
  const store = createFakeStore<FakeForecastState>({
    clearSkyIndex: null,
    forecast: null,
    isFailing: false,
  });
  return {
    ...store,
    readForecast: async ({ location, range }) => {
      const { clearSkyIndex, forecast, isFailing } = store.getState();
      if (isFailing) {
        throw new AppError('forecastUnavailable', 'isFailing is true');
      }
      return (
        forecast ??
        createForecast(location, range, 1).map(clearSky => {
          const index = clearSkyIndex ?? getWeatherIndex(clearSky.hour);
          return {
            hour: clearSky.hour,
            radiationWm2: index * clearSky.radiationWm2,
            predictedKwh: index * clearSky.predictedKwh,
          };
        })
      );
    },
  };
}
