import type { PlantControls } from '@/types/control';

import { createPlantRepository } from './createRepository';

export const controlsRepository =
  createPlantRepository<PlantControls>('controls');
