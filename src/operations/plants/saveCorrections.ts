import { correctionRepository } from '@/database/correctionRepository';
import type { PlantDetails } from '@/types/plant';
import type { Services } from '@/types/services';

export async function saveCorrections(
  { database }: Services,
  plantId: string,
  corrections: PlantDetails,
): Promise<void> {
  await correctionRepository.set(database, plantId, corrections);
}
