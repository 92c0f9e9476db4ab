export const MINUTES_PER_HALF_HOUR = 30;
export const HALF_HOURS_PER_DAY = 48;

export function toHalfHourIndex(minuteOfDay: number): number {
  return Math.floor(minuteOfDay / MINUTES_PER_HALF_HOUR);
}

/** Wraps any index, including a negative one, into 0 to 47. */
export function wrapHalfHour(index: number): number {
  return (
    ((index % HALF_HOURS_PER_DAY) + HALF_HOURS_PER_DAY) % HALF_HOURS_PER_DAY
  );
}
