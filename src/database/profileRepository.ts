import type { PlantProfile } from '@/types/plant';

import { createPlantRepository } from './createRepository';

export const profileRepository = createPlantRepository<PlantProfile>('profile');
