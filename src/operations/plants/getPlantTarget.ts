import { getPlant } from '@/database/plantRepository';
import { profileRepository } from '@/database/profileRepository';
import type { PlantTarget } from '@/types/inverterCloud';
import type { Services } from '@/types/services';

import { refreshProfile } from './refreshProfile';

/** Reads the profile from the cloud unless a stored one fits the plant. */
export function getPlantTarget(
  services: Services,
  plantId: string,
): Promise<PlantTarget> {
  return services.runExclusive(`profile:${plantId}`, async () => {
    const plant = await getPlant(services.database, plantId);
    const profile = await profileRepository.get(services.database, plantId);
    if (profile && plant.inverterSerials.includes(profile.controlledSerial)) {
      return { plant, profile };
    }
    return { plant, profile: await refreshProfile(services, plantId) };
  });
}
