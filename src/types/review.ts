import type { CalendarDate, Timestamp } from './time';

/** What decides when the app asks for a store review. */
export interface ReviewProgress {
  /** The latest distinct days with a successful save. */
  saveDates: CalendarDate[];
  lastErrorAt?: Timestamp;
  hasAsked: boolean;
}
