import { getPlant } from '@/database/plantRepository';
import { profileRepository } from '@/database/profileRepository';
import { hasInverters } from '@/domain/plant/hasInverters';
import { callCloud } from '@/operations/session/callCloud';
import type { PlantProfile } from '@/types/plant';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';

export async function refreshProfile(
  services: Services,
  plantId: string,
): Promise<PlantProfile> {
  const plant = await getPlant(services.database, plantId);
  if (!hasInverters(plant)) {
    throw new AppError('noInverters', `Plant ${plantId} has no inverters`);
  }
  const profile = await callCloud(services, session =>
    services.cloud.readProfile(session, plant),
  );
  return profileRepository.set(services.database, plantId, profile);
}
