import type { PlanExpiry } from '@/types/automation';
import type { ExpiryCause, PlanProposal } from '@/types/plan';
import type { Timestamp } from '@/types/time';
import { HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';
import { toPlantMoment } from '@/utils/plantTime';

const REMINDER_LEAD_MS = 2 * HOUR_MS;
/**
 * For these causes only a plan made after the expiry corrects the table, so the
 * reminder follows it. The delay lets a periodic check replan first, and puts the
 * reminder of a clock change in the morning.
 */
const REMINDER_DELAYS_MS: Partial<Record<ExpiryCause, number>> = {
  solarExportBlock: HALF_HOUR_MS,
  clockChange: 8 * HOUR_MS,
};
const FIRST_REMINDER_HOUR = 8;
const LAST_REMINDER_HOUR = 21;

export function getPlanExpiry({
  validUntil,
  expiryCause,
}: PlanProposal): PlanExpiry | undefined {
  return validUntil === undefined || !expiryCause
    ? undefined
    : { at: validUntil, cause: expiryCause };
}

/** Moves a time in the night back to the evening before it. */
function clampToReminderHours(at: Timestamp, timeZone: string): Timestamp {
  const time = toPlantMoment(at, timeZone);
  if (time.hour() < FIRST_REMINDER_HOUR) {
    time.subtract(1, 'day');
  } else if (time.hour() < LAST_REMINDER_HOUR) {
    return at;
  }
  return time.hour(LAST_REMINDER_HOUR).startOf('hour').valueOf();
}

/** Returns a time after `now` at which opening the app corrects the table. */
export function getExpiryReminderTime(
  { at, cause }: PlanExpiry,
  now: Timestamp,
  timeZone: string,
): Timestamp {
  const delayMs = REMINDER_DELAYS_MS[cause];
  if (delayMs !== undefined) {
    return at + delayMs;
  }
  const leadTime = at - REMINDER_LEAD_MS;
  const times = [clampToReminderHours(leadTime, timeZone), leadTime];
  return times.find(time => time > now) ?? at;
}
