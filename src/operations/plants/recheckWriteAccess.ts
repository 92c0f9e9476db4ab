import {
  refreshControls,
  updateControls,
} from '@/operations/control/refreshControls';
import type { Services } from '@/types/services';

/** The cloud reveals a missing permission only by refusing the next write. */
export async function recheckWriteAccess(
  services: Services,
  plantId: string,
): Promise<void> {
  await refreshControls(services, plantId);
  await updateControls(services, plantId, controls => ({
    ...controls,
    isWriteDenied: false,
  }));
}
