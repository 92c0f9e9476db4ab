import { hasInverters } from '@/domain/plant/hasInverters';
import type { Plant } from '@/types/plant';

import { usePlants } from './usePlants';
import { usePreference } from './usePreference';

/** Undefined while the owner has to choose a plant that has inverters. */
export function useActivePlant(): Plant | undefined {
  const activePlantId = usePreference('activePlantId');
  return usePlants()?.find(
    plant => plant.id === activePlantId && hasInverters(plant),
  );
}
