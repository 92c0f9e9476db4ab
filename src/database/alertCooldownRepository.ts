import type { AlertCooldown } from '@/types/alert';

import { createAppRepository } from './createRepository';

/** Keyed by alert type and plant. Clearing the history leaves it as it is. */
export const alertCooldownRepository =
  createAppRepository<Record<string, AlertCooldown>>('alertCooldowns');
