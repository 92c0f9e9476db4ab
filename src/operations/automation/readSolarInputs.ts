import { listEnergyIntervals } from '@/database/energyIntervalRepository';
import { forecastRepository } from '@/database/forecastRepository';
import { getLocation } from '@/domain/automation/blockers';
import { HISTORY_DAY_COUNT } from '@/domain/forecast/getClearSkyIndex';
import { syncEnergyIntervals } from '@/operations/history/syncEnergyIntervals';
import { getPlantDetails } from '@/operations/plants/getPlantDetails';
import type { SourceFailure } from '@/types/automation';
import type { EnergyInterval, SolarForecast } from '@/types/energy';
import type { Plant } from '@/types/plant';
import type { Services } from '@/types/services';
import { DAY_MS, SECOND_MS } from '@/utils/duration';
import { ignoreRejection } from '@/utils/ignoreRejection';
import { addDays, getCalendarDate, getDayRange } from '@/utils/plantTime';

const HISTORY_WAIT_MS = 3 * SECOND_MS;
const FORECAST_DURATION_MS = 2 * DAY_MS;

export interface SolarInputs {
  history: EnergyInterval[];
  forecast: SolarForecast[];
  failure?: SourceFailure;
}

/** Resolves when `task` settles or after `timeoutMs`. `task` is not cancelled. */
function waitUntilSettled(
  task: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    void ignoreRejection(task).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Returns whole days only. Days stored after the timeout are used by the next plan. */
async function readHistory(
  services: Services,
  { id, timeZone }: Plant,
): Promise<EnergyInterval[]> {
  const today = getCalendarDate(services.clock.now(), timeZone);
  const firstDate = addDays(today, -HISTORY_DAY_COUNT);
  await waitUntilSettled(
    syncEnergyIntervals(services, id, firstDate, addDays(today, -1)),
    HISTORY_WAIT_MS,
  );
  return listEnergyIntervals(services.database, id, {
    start: getDayRange(firstDate, timeZone).start,
    end: getDayRange(today, timeZone).start,
  });
}

/**
 * While the source fails, the stored forecast is the fallback. An hour without
 * a forecast has no solar, which biases the plan towards a full battery.
 */
export async function readSolarInputs(
  services: Services,
  plant: Plant,
): Promise<SolarInputs> {
  const { database, forecastSource, clock } = services;
  const history = await readHistory(services, plant);
  const location = getLocation(await getPlantDetails(database, plant.id));
  if (!location) {
    return { history, forecast: [] };
  }
  const range = { start: clock.now(), end: clock.now() + FORECAST_DURATION_MS };
  try {
    const forecast = await forecastSource.readForecast({
      location,
      range,
      history,
    });
    await forecastRepository.set(database, plant.id, forecast);
    return { history, forecast };
  } catch {
    const forecast = (await forecastRepository.get(database, plant.id)) ?? [];
    return { history, forecast, failure: 'forecastUnavailable' };
  }
}
