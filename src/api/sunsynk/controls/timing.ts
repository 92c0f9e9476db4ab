import type { Timestamp } from '@/types/time';
import { DAY_MS, SECOND_MS } from '@/utils/duration';

export const CONFIRMATION_TIMEOUT_MS = 90 * SECOND_MS;

/** Far beyond any reported delay: a write applied later has no baseline. */
const WRITE_RETENTION_MS = DAY_MS;

export function canStillBeApplied(sentAt: Timestamp, now: Timestamp): boolean {
  return now - sentAt < WRITE_RETENTION_MS;
}
