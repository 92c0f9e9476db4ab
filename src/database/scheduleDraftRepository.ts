import type { ScheduleDraft } from '@/types/schedule';

import { createPlantRepository } from './createRepository';

/** `null` when there are no edits, so that `update` can also end a draft. */
export const scheduleDraftRepository =
  createPlantRepository<ScheduleDraft | null>('scheduleDraft');
