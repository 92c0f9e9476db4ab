import type { ReviewProgress } from '@/types/review';
import type { CalendarDate, Timestamp } from '@/types/time';
import { DAY_MS } from '@/utils/duration';

const REQUIRED_DAY_COUNT = 3;

/** No review is requested this soon after an error. */
const ERROR_COOLDOWN_MS = DAY_MS;

export const INITIAL_REVIEW_PROGRESS: ReviewProgress = {
  saveDates: [],
  hasAsked: false,
};

export function addSaveDate(
  progress: ReviewProgress,
  date: CalendarDate,
): ReviewProgress {
  const saveDates = [...new Set([...progress.saveDates, date])];
  return { ...progress, saveDates: saveDates.slice(-REQUIRED_DAY_COUNT) };
}

export function isReviewDue(
  { saveDates, lastErrorAt = -Infinity, hasAsked }: ReviewProgress,
  now: Timestamp,
): boolean {
  return (
    !hasAsked &&
    saveDates.length >= REQUIRED_DAY_COUNT &&
    now - lastErrorAt >= ERROR_COOLDOWN_MS
  );
}
