import type { Entitlement } from '@/types/entitlement';

import { createAppRepository } from './createRepository';

export const entitlementRepository =
  createAppRepository<Entitlement>('entitlement');
