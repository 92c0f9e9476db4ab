import type { DispatchSlot } from '@/types/tariff';

import { createPlantRepository } from './createRepository';

/** The supplier's and the owner's extra cheap slots, earliest first. */
export const dispatchSlotRepository =
  createPlantRepository<DispatchSlot[]>('dispatchSlot');
