/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** `HH:MM` on the plant's clock, from `00:00` to `23:59`. */
export type ClockTime = string;

/** `YYYY-MM-DD` in the plant's time zone. */
export type CalendarDate = string;

/** `YYYY-MM` in the plant's time zone. */
export type CalendarMonth = string;

/** `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}
