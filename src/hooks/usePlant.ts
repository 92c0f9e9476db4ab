import { createContext, use } from 'react';

import type { Plant } from '@/types/plant';

export const ActivePlantContext = createContext<Plant | undefined>(undefined);

/** The active plant. Every screen after the plant picker has one. */
export function usePlant(): Plant {
  const plant = use(ActivePlantContext);
  if (!plant) {
    throw new Error('usePlant requires an active plant');
  }
  return plant;
}
