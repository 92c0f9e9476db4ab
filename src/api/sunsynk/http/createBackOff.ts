import type { Clock } from '@/types/adapters';
import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

const FIRST_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 15 * MINUTE_MS;

interface BackOff {
  isActive(): boolean;
  /** `retryAfter` is the response header. Without it, each delay doubles. */
  start(retryAfter: string | null): void;
  reset(): void;
}

/** Responses to requests that were already in flight do not change the delay. */
export function createBackOff(clock: Clock): BackOff {
  let endsAt = 0;
  let nextDelayMs = FIRST_DELAY_MS;
  const isActive = (): boolean => clock.now() < endsAt;

  return {
    isActive,
    start: retryAfter => {
      if (!isActive()) {
        const delayMs = Number(retryAfter) * SECOND_MS || nextDelayMs;
        endsAt = clock.now() + Math.min(delayMs, MAX_DELAY_MS);
        nextDelayMs *= 2;
      }
    },
    reset: () => {
      if (!isActive()) {
        nextDelayMs = FIRST_DELAY_MS;
      }
    },
  };
}
