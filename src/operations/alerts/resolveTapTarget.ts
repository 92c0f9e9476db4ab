import { listPlants } from '@/database/plantRepository';
import { hasInverters } from '@/domain/plant/hasInverters';
import { hasActiveSession } from '@/operations/session/hasActiveSession';
import type { NotificationTarget } from '@/types/notification';
import type { Services } from '@/types/services';

/**
 * Fills in the active plant where `target` names none. Resolves to undefined
 * when the session has ended or the plant cannot be opened.
 */
export async function resolveTapTarget(
  services: Services,
  target: NotificationTarget,
): Promise<Required<NotificationTarget> | undefined> {
  if (!(await hasActiveSession(services))) {
    return undefined;
  }
  const plantId = target.plantId ?? services.getPreferences().activePlantId;
  const plants = await listPlants(services.database);
  const plant = plants.filter(hasInverters).find(({ id }) => id === plantId);
  return plant && { plantId: plant.id, screen: target.screen };
}
