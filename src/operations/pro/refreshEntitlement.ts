import { entitlementRepository } from '@/database/entitlementRepository';
import { runCloudRequest } from '@/operations/session/runCloudRequest';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';

/** Keeps a refresh that began before a purchase from overwriting its result. */
export const ENTITLEMENT_LOCK = 'entitlement';

/** Keeps the cached entitlement when the store cannot answer. */
export function refreshEntitlement(services: Services): Promise<void> {
  return services.runExclusive(ENTITLEMENT_LOCK, async () => {
    try {
      const entitlement = await runCloudRequest(services, () =>
        services.billing.getEntitlement(),
      );
      await entitlementRepository.set(services.database, entitlement);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  });
}
