import { entitlementRepository } from '@/database/entitlementRepository';
import type { Entitlement } from '@/types/entitlement';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';

import { ENTITLEMENT_LOCK } from './refreshEntitlement';
import { hasPro } from './requirePro';

/** Resolves to whether `entitlement` gives Pro. */
async function saveEntitlement(
  services: Services,
  entitlement: Entitlement,
): Promise<boolean> {
  await services.runExclusive(ENTITLEMENT_LOCK, () =>
    entitlementRepository.set(services.database, entitlement),
  );
  return hasPro(services);
}

export async function purchasePro(services: Services): Promise<void> {
  const entitlement = await services.billing.purchasePro();
  if (!(await saveEntitlement(services, entitlement))) {
    throw new AppError('purchaseFailed', 'The purchase did not grant Pro');
  }
}

/** Resolves to false when the store has no active subscription to restore. */
export async function restorePro(services: Services): Promise<boolean> {
  return saveEntitlement(services, await services.billing.restore());
}
