import { dispatchSlotRepository } from '@/database/dispatchSlotRepository';
import { tariffRepository } from '@/database/tariffRepository';
import { startReplan } from '@/operations/automation/replan';
import { requirePro } from '@/operations/pro/requirePro';
import { deleteSecret, getSupplierKeyName } from '@/operations/session/secrets';
import type { Services } from '@/types/services';

/**
 * Also deletes the supplier's API key and the extra slots. It does not wait for
 * the new plan.
 */
export async function removeTariff(
  services: Services,
  plantId: string,
): Promise<void> {
  await requirePro(services);
  await deleteSecret(services, getSupplierKeyName(plantId));
  await tariffRepository.remove(services.database, plantId);
  await dispatchSlotRepository.remove(services.database, plantId);
  startReplan(services, plantId, 'ratesChanged');
}
