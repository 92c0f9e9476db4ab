import { correctionRepository } from '@/database/correctionRepository';
import { profileRepository } from '@/database/profileRepository';
import type { Database } from '@/types/database';
import type { PlantDetails } from '@/types/plant';

/** Returns the cloud's details with the owner's corrections on top. */
export async function getPlantDetails(
  database: Database,
  plantId: string,
): Promise<PlantDetails> {
  const profile = await profileRepository.get(database, plantId);
  const corrections = await correctionRepository.get(database, plantId);
  return { ...profile?.details, ...corrections };
}
