import type { InferType } from 'yup';
import { object, string } from 'yup';

import type { PlantStatus } from '@/types/plant';

import type { Api } from '../http/createApi';
import { readAllPages } from '../http/createApi';
import { optionalNumber, optionalText } from '../http/schemas';

const GRID_TIED_TYPE = 1;
const OFFLINE_STATUS = 0;
const FAULT_STATUS = 3;
const ALL_INVERTERS_QUERY = { status: -1, type: -2 };

const inverterSchema = object({
  sn: string().required(),
  alias: optionalText(),
  status: optionalNumber(),
  type: optionalNumber(),
  equipMode: optionalText(),
  updateAt: optionalText(),
  plant: object({ id: optionalText() }).nullable(),
});

export type ListedInverter = InferType<typeof inverterSchema>;

/** A warning, an upgrade and an unknown status all count as online. */
export function toPlantStatus(status: number | undefined): PlantStatus {
  if (status === OFFLINE_STATUS) {
    return 'offline';
  }
  return status === FAULT_STATUS ? 'fault' : 'online';
}

export function isHybrid(inverter: ListedInverter): boolean {
  return inverter.type !== GRID_TIED_TYPE;
}

export function listAccountInverters(api: Api): Promise<ListedInverter[]> {
  return readAllPages(
    api,
    '/inverters',
    ALL_INVERTERS_QUERY,
    inverterSchema,
    inverter => inverter.sn,
  );
}

/** Sorted by serial, because the order of the cloud's list can change. */
export async function listPlantInverters(
  api: Api,
  plantId: string,
): Promise<ListedInverter[]> {
  const inverters = await readAllPages(
    api,
    `/plant/${encodeURIComponent(plantId)}/inverters`,
    { ...ALL_INVERTERS_QUERY, sn: '', id: plantId },
    inverterSchema,
    inverter => inverter.sn,
  );
  return inverters.sort((first, second) => (first.sn < second.sn ? -1 : 1));
}
