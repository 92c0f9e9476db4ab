import type { ActivityEntry } from '@/types/control';

import { createPlantRepository } from './createRepository';

/** The plant's latest writes, newest first. */
export const activityRepository =
  createPlantRepository<ActivityEntry[]>('activity');
