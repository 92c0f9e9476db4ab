import { entitlementRepository } from '@/database/entitlementRepository';
import { isProActive } from '@/domain/pro/isProActive';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';

export async function hasPro({ database, clock }: Services): Promise<boolean> {
  return isProActive(await entitlementRepository.get(database), clock.now());
}

export async function requirePro(services: Services): Promise<void> {
  if (!(await hasPro(services))) {
    throw new AppError('proRequired', 'The entitlement does not include Pro');
  }
}
