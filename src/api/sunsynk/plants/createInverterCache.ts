import { object } from 'yup';

import type { Api } from '../http/createApi';
import { optionalNumber } from '../http/schemas';
import type { ListedInverter } from './listInverters';
import type { ParallelRole } from './readParallelRole';
import { readParallelRole } from './readParallelRole';

const ratingSchema = object({
  ratePower: optionalNumber().positive().required(),
}).required();

/** Facts that only an installer changes. Each is read once per process. */
export interface InverterCache {
  getRatedPowerW(api: Api, serial: string): Promise<number>;
  getParallelRole(api: Api, inverter: ListedInverter): Promise<ParallelRole>;
}

async function readRatedPowerW(api: Api, serial: string): Promise<number> {
  const path = `/inverter/${encodeURIComponent(serial)}`;
  return (await api.get(path, {}, ratingSchema)).ratePower;
}

async function readThrough<Value>(
  cache: Map<string, Value>,
  serial: string,
  read: () => Promise<Value>,
): Promise<Value> {
  const value = cache.get(serial) ?? (await read());
  cache.set(serial, value);
  return value;
}

export function createInverterCache(): InverterCache {
  const ratings = new Map<string, number>();
  const roles = new Map<string, ParallelRole>();
  return {
    getRatedPowerW: (api, serial) =>
      readThrough(ratings, serial, () => readRatedPowerW(api, serial)),
    getParallelRole: (api, inverter) =>
      readThrough(roles, inverter.sn, () => readParallelRole(api, inverter)),
  };
}
