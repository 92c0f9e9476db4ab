import type { Entitlement } from '@/types/entitlement';
import type { Timestamp } from '@/types/time';
import { DAY_MS } from '@/utils/duration';

/** How long Pro outlasts `renewsAt` while the store cannot confirm a renewal. */
export const GRACE_DAY_COUNT = 7;

export function getGraceEnd(renewsAt: Timestamp): Timestamp {
  return renewsAt + GRACE_DAY_COUNT * DAY_MS;
}

export function isProActive(
  entitlement: Entitlement | undefined,
  now: Timestamp,
): boolean {
  if (!entitlement?.pro) {
    return false;
  }
  const { renewsAt } = entitlement;
  return renewsAt === undefined || now < getGraceEnd(renewsAt);
}
