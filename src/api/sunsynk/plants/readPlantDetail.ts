import type { InferType } from 'yup';
import { mixed, object } from 'yup';

import type { Api } from '../http/createApi';
import { optionalNumber, optionalText } from '../http/schemas';

const detailSchema = object({
  totalPower: optionalNumber(),
  lat: optionalNumber(),
  lon: optionalNumber(),
  timezone: object({ code: optionalText() }).nullable(),
  products: mixed().nullable(),
  fluxProducts: mixed().nullable(),
  epexProduct: mixed().nullable(),
}).required();

export type PlantDetail = InferType<typeof detailSchema>;

export function readPlantDetail(
  api: Api,
  plantId: string,
): Promise<PlantDetail> {
  const path = `/plant/${encodeURIComponent(plantId)}`;
  return api.get(path, { lan: 'en', id: plantId }, detailSchema);
}
