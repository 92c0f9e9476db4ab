import { entitlementRepository } from '@/database/entitlementRepository';
import { isProActive } from '@/domain/pro/isProActive';

import { useNow } from './useNow';
import { useAppRecord } from './useRecord';

/** Undefined until the cached entitlement is read, which every screen waits for. */
export function useHasPro(): boolean | undefined {
  const entitlement = useAppRecord(entitlementRepository);
  const now = useNow();
  return entitlement === undefined
    ? undefined
    : isProActive(entitlement ?? undefined, now);
}
