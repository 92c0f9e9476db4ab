import { listPlants } from '@/database/plantRepository';
import { reviewRepository } from '@/database/reviewRepository';
import {
  addSaveDate,
  INITIAL_REVIEW_PROGRESS,
  isReviewDue,
} from '@/domain/pro/reviewProgress';
import type { Services } from '@/types/services';
import { ignoreRejection } from '@/utils/ignoreRejection';
import { getCalendarDate } from '@/utils/plantTime';

/** Counts a save to the active plant, and asks for a review when one is due. */
export function recordSuccessfulSave(services: Services): Promise<void> {
  const { database, clock, reviewPrompt } = services;
  return services.runExclusive('review', async () => {
    const { activePlantId } = services.getPreferences();
    const plants = await listPlants(database);
    const plant = plants.find(({ id }) => id === activePlantId);
    const now = clock.now();
    const date = getCalendarDate(now, plant?.timeZone ?? 'UTC');
    const progress = await reviewRepository.update(database, previous =>
      addSaveDate(previous ?? INITIAL_REVIEW_PROGRESS, date),
    );
    if (isReviewDue(progress, now)) {
      await reviewRepository.set(database, { ...progress, hasAsked: true });
      // A failed prompt must not make the save look failed.
      await ignoreRejection(reviewPrompt.requestReview());
    }
  });
}
