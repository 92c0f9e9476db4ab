import { listPlants, PLANT_RECORD_TYPE } from '@/database/plantRepository';
import type { Plant } from '@/types/plant';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Undefined while loading. */
export function usePlants(): Plant[] | undefined {
  return (
    useDatabaseQuery({
      key: [PLANT_RECORD_TYPE],
      recordTypes: [PLANT_RECORD_TYPE],
      read: ({ database }) => listPlants(database),
    }).data ?? undefined
  );
}
