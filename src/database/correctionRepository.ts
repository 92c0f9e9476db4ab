import type { PlantDetails } from '@/types/plant';

import { createPlantRepository } from './createRepository';

/** The owner's corrections to the details that the cloud reports. */
export const correctionRepository =
  createPlantRepository<PlantDetails>('correction');
