import type { Plant } from '@/types/plant';

export function hasInverters(plant: Plant): boolean {
  return plant.inverterSerials.length > 0;
}
