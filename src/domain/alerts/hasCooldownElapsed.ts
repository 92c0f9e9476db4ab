import type { AlertCooldown } from '@/types/alert';
import type { Timestamp } from '@/types/time';
import { HOUR_MS } from '@/utils/duration';

const CLEARED_COOLDOWN_MS = HOUR_MS;
const ONGOING_COOLDOWN_MS = 12 * HOUR_MS;

export function hasCooldownElapsed(
  cooldown: AlertCooldown | undefined,
  now: Timestamp,
): boolean {
  if (!cooldown) {
    return true;
  }
  // The absolute value limits the silence after the phone's clock is set back.
  const elapsedMs = Math.abs(now - cooldown.firedAt);
  return (
    elapsedMs >=
    (cooldown.hasCleared ? CLEARED_COOLDOWN_MS : ONGOING_COOLDOWN_MS)
  );
}
