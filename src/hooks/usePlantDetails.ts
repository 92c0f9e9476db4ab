import { correctionRepository } from '@/database/correctionRepository';
import { profileRepository } from '@/database/profileRepository';
import { getPlantDetails } from '@/operations/plants/getPlantDetails';
import type { PlantDetails } from '@/types/plant';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePlant } from './usePlant';

/** Undefined while loading. */
export function usePlantDetails(): PlantDetails | undefined {
  const plantId = usePlant().id;
  return (
    useDatabaseQuery({
      key: ['plantDetails', plantId],
      recordTypes: [
        profileRepository.recordType,
        correctionRepository.recordType,
      ],
      read: ({ database }) => getPlantDetails(database, plantId),
    }).data ?? undefined
  );
}
