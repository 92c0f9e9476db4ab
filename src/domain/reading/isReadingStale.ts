import type { Timestamp } from '@/types/time';
import { MINUTE_MS } from '@/utils/duration';

const STALE_AFTER_MS = 5 * MINUTE_MS;

export function isReadingStale(readingAt: Timestamp, now: Timestamp): boolean {
  return now - readingAt > STALE_AFTER_MS;
}
