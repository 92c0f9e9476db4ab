import type { Timestamp } from '@/types/time';

import { createAppRepository } from './createRepository';

/** When a check last read the plant list and the profiles. */
export const plantRefreshRepository =
  createAppRepository<Timestamp>('plantRefresh');
