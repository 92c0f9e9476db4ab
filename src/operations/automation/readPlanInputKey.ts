import { controlsRepository } from '@/database/controlsRepository';
import { correctionRepository } from '@/database/correctionRepository';
import { hasPro } from '@/operations/pro/requirePro';
import type { Services } from '@/types/services';

/** Serialises the planner's inputs that change outside automation's screens. */
export async function readPlanInputKey(
  services: Services,
  plantId: string,
): Promise<string | undefined> {
  const { database } = services;
  const isPro = await hasPro(services);
  const controls = await controlsRepository.get(database, plantId);
  const corrections = await correctionRepository.get(database, plantId);
  return (
    controls &&
    JSON.stringify([controls.state, controls.isWriteDenied, corrections, isPro])
  );
}
