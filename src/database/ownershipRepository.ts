import type { Ownership } from '@/types/automation';

import { createPlantRepository } from './createRepository';

export const INITIAL_OWNERSHIP: Ownership = { tables: [] };

export const ownershipRepository =
  createPlantRepository<Ownership>('ownership');
