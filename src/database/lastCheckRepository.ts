import type { Timestamp } from '@/types/time';

import { createAppRepository } from './createRepository';

/** When a periodic check last read at least one plant. */
export const lastCheckRepository = createAppRepository<Timestamp>('lastCheck');
