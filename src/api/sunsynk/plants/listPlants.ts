import { Semaphore } from 'async-mutex';
import { object, string } from 'yup';

import type { Plant } from '@/types/plant';
import { isKnownTimeZone } from '@/utils/plantTime';

import type { Api } from '../http/createApi';
import { readAllPages } from '../http/createApi';
import { optionalNumber, optionalText } from '../http/schemas';
import { listAccountInverters, toPlantStatus } from './listInverters';
import type { PlantDetail } from './readPlantDetail';
import { readPlantDetail } from './readPlantDetail';

/** The list has no capacity or time zone, so each plant needs one more request. */
const MAX_CONCURRENT_REQUEST_COUNT = 10;
const DEFAULT_TIME_ZONE = 'Europe/London';

const plantSchema = object({
  id: string().required(),
  name: optionalText(),
  status: optionalNumber(),
});

function getTimeZone({ timezone }: PlantDetail): string {
  const name = timezone?.code;
  return name && isKnownTimeZone(name) ? name : DEFAULT_TIME_ZONE;
}

export async function listPlants(api: Api): Promise<Plant[]> {
  const query = { name: '', status: '' };
  const [plants, inverters] = await Promise.all([
    readAllPages(api, '/plants', query, plantSchema, plant => plant.id),
    listAccountInverters(api),
  ]);

  const semaphore = new Semaphore(MAX_CONCURRENT_REQUEST_COUNT);
  return Promise.all(
    plants.map(async ({ id, name, status }) => {
      const detail = await semaphore.runExclusive(() =>
        readPlantDetail(api, id),
      );
      return {
        id,
        name: name?.trim() || id,
        capacityKw: detail.totalPower ?? 0,
        status: toPlantStatus(status),
        inverterSerials: inverters
          .filter(inverter => inverter.plant?.id === id)
          .map(inverter => inverter.sn)
          .sort(),
        timeZone: getTimeZone(detail),
      };
    }),
  );
}
