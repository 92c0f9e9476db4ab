import type { PlantSnapshot } from '@/types/reading';

import { createPlantRepository } from './createRepository';

export const snapshotRepository =
  createPlantRepository<PlantSnapshot>('snapshot');
