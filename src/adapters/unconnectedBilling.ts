import type { Billing } from '@/types/adapters';
import { AppError } from '@/utils/AppError';

function rejectStoreRequest(): Promise<never> {
  return Promise.reject(
    new AppError('storeUnavailable', 'This build is connected to no store'),
  );
}

/** Billing for a build with no store: the owner stays on the free tier. */
export const unconnectedBilling: Billing = {
  getEntitlement: () => Promise.resolve({ pro: false }),
  purchasePro: rejectStoreRequest,
  restore: rejectStoreRequest,
};
