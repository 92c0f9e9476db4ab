import type { Tariff } from '@/types/tariff';

import { createPlantRepository } from './createRepository';

export const tariffRepository = createPlantRepository<Tariff>('tariff');
