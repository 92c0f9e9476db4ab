import { reviewRepository } from '@/database/reviewRepository';
import { INITIAL_REVIEW_PROGRESS } from '@/domain/pro/reviewProgress';
import type { Services } from '@/types/services';

/** Postpones the review prompt. */
export async function recordError({
  database,
  clock,
}: Services): Promise<void> {
  await reviewRepository.update(database, progress => ({
    ...(progress ?? INITIAL_REVIEW_PROGRESS),
    lastErrorAt: clock.now(),
  }));
}
